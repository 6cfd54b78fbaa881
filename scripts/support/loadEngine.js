// Loads engine modules in a fraction of the time that Node's own loader takes, which is much of a
// conversion. It can, because engine/ is plain: it has no import cycle, and its named exports are
// functions if they are in camelCase. So a module need not be read until one of those is called.

// An `import` of these would load all that they otherwise load on demand.
const { readFileSync } = process.getBuiltinModule('node:fs');
const { createRequire } = process.getBuiltinModule('node:module');
const { dirname, join } = process.getBuiltinModule('node:path');
const { runInThisContext } = process.getBuiltinModule('node:vm');

const ENGINE = join(import.meta.dirname, '../../engine');

const IMPORT = /^import (\w+|\{[^}]*\}) from '([^']+)';/gm;
const BINDING = /(\w+)(?: as (\w+))?/g;
const EXPORT = /^export ((?:const|class|(?:async )?function\*?) (\w+|\[[^\]]*\]))/gm;

// Most conversions want only these of fflate, which is slow to load.
const TEXT_CODECS = {
    strToU8: (text) => new TextEncoder().encode(text),
    strFromU8: (bytes, isLatin1) =>
        isLatin1 ? Buffer.from(bytes).toString('latin1') : new TextDecoder().decode(bytes),
};

const loaded = new Map();

export const namesFunction = (name) => /^[a-z]/.test(name);

function declareImports(names, file) {
    const take = (name) => `load(${JSON.stringify(file)}, '${name}')`;
    if (!names.startsWith('{')) return `const ${names} = ${take('default')};`;
    const declare = (_, name, local = name) =>
        namesFunction(name) && !loaded.has(file)
            ? `let ${local} = (...values) => (${local} = ${take(name)})(...values);`
            : `const ${local} = ${take(name)};`;
    return names.slice(1, -1).replaceAll(',', '').replace(BINDING, declare);
}

/** A module's source as a function of `load` and `exports`, line for line. */
function asFunction(file) {
    const exported = [];
    const body = readFileSync(file, 'utf8')
        .replace(IMPORT, (_, names, path) =>
            declareImports(names, path === 'fflate' ? path : join(dirname(file), path)),
        )
        .replace(EXPORT, (_, declaration, names) => {
            exported.push(...names.match(/\w+/g));
            return declaration;
        })
        .replace(/^export default /m, 'exports.default = ');
    return `(function (load, exports) { 'use strict';${body}\nObject.assign(exports, { ${exported} }); })`;
}

function load(file, name) {
    if (file !== 'fflate') return loadFile(file)[name];
    // Its browser build is the app's, and starts no worker threads.
    return TEXT_CODECS[name] ?? createRequire(import.meta.url)('fflate/browser')[name];
}

function loadFile(file) {
    if (!loaded.has(file)) {
        const exports = {};
        runInThisContext(asFunction(file), file)(load, exports);
        loaded.set(file, exports);
    }
    return loaded.get(file);
}

/** The exports of the module at this path in engine/. */
export const loadEngine = (path) => loadFile(join(ENGINE, path));
