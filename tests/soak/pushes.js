// Many more seeded sequences of pushes, places and erases than the tests run.
//   node tests/soak/pushes.js [SEQUENCES] [FIRST_SEED]
import { checkSculptSequence } from '../support/sculptSequence.js';

const EDITS = 30;
const [sequences = 5000, first = 0] = process.argv.slice(2).map(Number);

for (let seed = first; seed < first + sequences; seed++) checkSculptSequence(seed, EDITS);
console.log(`${sequences} sequences of ${EDITS} edits kept the surface closed and undid exactly.`);
