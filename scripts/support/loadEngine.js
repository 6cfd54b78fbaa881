// Loads engine modules in a fraction of the time that Node's own loader takes, which is much of a
// conversion. It can, because engine/ is plain: it has no import cycle, and its named exports are
// functions if they are in camelCase. So a module need not be read until one of those is called.

// An `import` of these would load all that they otherwise load on demand.
const { readFileSync } = process.getBuiltinModule('node:fs');
const { createRequire } = process.getBuiltinModule('node:module');
const { dirname, join } = process.getBuiltinModule('node:path');
const { runInThisContext } = process.getBuiltinModule('node:vm');

const ENGINE = join(import.meta.dirname, '../../engine');

const IMPORT = /^import (\w+|\{[^}]*\}) from ('[^']+');/gm;
const BINDING = /(\w+)(?: as (\w+))?/g;
const EXPORT = /^export ((?:const|class|(?:async )?function\*?) (\w+|\[[^\]]*\]))/gm;

// Most conversions want only these of fflate, which is slow to load.
const TEXT_CODECS = {
    strToU8: (text) => new TextEncoder().encode(text),
    strFromU8: (bytes, isLatin1) =>
        isLatin1 ? Buffer.from(bytes).toString('latin1') : new TextDecoder().decode(bytes),
};

// Its browser build is the app's, and starts no worker threads.
const fromFflate = (name) =>
    TEXT_CODECS[name] ?? createRequire(import.meta.url)('fflate/browser')[name];

const loaded = new Map();

export const namesFunction = (name) => /^[a-z]/.test(name);

function declareImports(_, names, path) {
    if (!names.startsWith('{')) return `const ${names} = load(${path}, 'default');`;
    return names
        .slice(1, -1)
        .replaceAll(',', '')
        .replace(BINDING, (_, name, local = name) =>
            namesFunction(name)
                ? `let ${local} = (...values) => (${local} = load(${path}, '${name}'))(...values);`
                : `const ${local} = load(${path}, '${name}');`,
        );
}

/** A module's source as a function of `load` and `exports`, line for line. */
function asFunction(source) {
    const exported = [];
    const body = source
        .replace(IMPORT, declareImports)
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
        const load = (path, name) =>
            path === 'fflate' ? fromFflate(name) : loadFile(join(dirname(filename), path))[name];
        runInThisContext(asFunction(readFileSync(filename, 'utf8')), filename)(load, exports);
        loaded.set(filename, exports);
    }
    return loaded.get(filename);
}

/** The exports of the module at this path in engine/. */
export const loadEngine = (path) => loadFile(join(ENGINE, path));
