// Loads engine modules in half the time that Node's own loader takes, which is much of a
// conversion. It can, because engine/ is plain: named imports and exports, and no import cycle.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';

const ENGINE = fileURLToPath(new URL('../../engine', import.meta.url));

const IMPORT = /^import (\w+|\{[^}]*\}) from ('[^']+');/gm;
const EXPORT = /^export ((?:const|class|(?:async )?function\*?) (\w+|\[[^\]]*\]))/gm;

const require = createRequire(import.meta.url);
const loaded = new Map();

/** A module's source as the body of a function of `load` and `exports`, line for line. */
function asFunctionBody(source) {
    const exported = [];
    const body = source
        .replace(IMPORT, (_, names, path) => {
            const pattern = names.startsWith('{')
                ? names.replaceAll(' as ', ': ')
                : `{ default: ${names} }`;
            return `const ${pattern} = load(${path});`;
        })
        .replace(EXPORT, (_, declaration, names) => {
            exported.push(...names.match(/\w+/g));
            return declaration;
        })
        .replace(/^export default /m, 'exports.default = ');
    return `'use strict';${body}\nObject.assign(exports, { ${exported} });`;
}

function loadFile(filename) {
    if (!loaded.has(filename)) {
        const exports = {};
        const load = (path) =>
            path.startsWith('.') ? loadFile(join(dirname(filename), path)) : require(path);
        const body = asFunctionBody(readFileSync(filename, 'utf8'));
        compileFunction(body, ['load', 'exports'], { filename })(load, exports);
        loaded.set(filename, exports);
    }
    return loaded.get(filename);
}

/** The exports of the module at this path in engine/. */
export const loadEngine = (path) => loadFile(join(ENGINE, path));
