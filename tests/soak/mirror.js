// Many more of the random mirrored edits that tests/engine/mirror/random.test.js makes.
import { checkMirroredSequence } from '../support/randomMirrored.js';
import { scaled } from '../support/soakSize.js';

const [first = 0, count = scaled(200)] = process.argv.slice(2).map(Number);
let changes = 0;
for (let seed = first; seed < first + count; seed++) changes += checkMirroredSequence(seed, 20);
console.log(`${changes} mirrored edits in ${count} sequences kept every rule.`);
