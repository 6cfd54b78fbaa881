// Loads engine modules in a fraction of the time that Node's own loader takes, which is much of a
// conversion. It can, because engine/ is plain: named imports and exports, and no import cycle.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { compile } from './codeCache.js';

const ENGINE = fileURLToPath(new URL('../../engine', import.meta.url));

const IMPORT = /^import (\w+|\{[^}]*\}) from ('[^']+');/gm;
const EXPORT = /^export ((?:const|class|(?:async )?function\*?) (\w+|\[[^\]]*\]))/gm;

// The build that the app has, which starts no worker threads.
const PACKAGES = { fflate: 'fflate/browser' };

const require = createRequire(import.meta.url);
const loaded = new Map();

/** A module's source as a function of `load` and `exports`, line for line. */
function asFunction(source) {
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
    return `(function (load, exports) { 'use strict';${body}\nObject.assign(exports, { ${exported} }); })`;
}

function loadFile(filename) {
    if (!loaded.has(filename)) {
        const exports = {};
        const load = (path) =>
            path.startsWith('.')
                ? loadFile(join(dirname(filename), path))
                : require(PACKAGES[path]);
        const source = asFunction(readFileSync(filename, 'utf8'));
        compile(filename, source).runInThisContext()(load, exports);
        loaded.set(filename, exports);
    }
    return loaded.get(filename);
}

/** The exports of the module at this path in engine/. */
export const loadEngine = (path) => loadFile(join(ENGINE, path));
