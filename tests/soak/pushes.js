// Many more seeded sequences of pushes in every mode, places and erases than the tests run.
//   node tests/soak/pushes.js [SEQUENCES] [FIRST_SEED]
import { checkReshapeSequence } from '../support/reshapeSequence.js';
import { checkSculptSequence } from '../support/sculptSequence.js';
import { scaled } from '../support/soakSize.js';

const EDITS = 30;
const DRAGS = 8;
const [sequences = scaled(1000), first = 0] = process.argv.slice(2).map(Number);

for (let seed = first; seed < first + sequences; seed++) {
    checkSculptSequence(seed, EDITS);
    if (seed % 4 === 0) checkReshapeSequence(seed / 4, DRAGS);
}
console.log(`${sequences} sequences of edits kept the surface closed and undid exactly.`);
