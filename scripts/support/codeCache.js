// V8's compiled bytecode, kept between runs. Node does this itself only from version 22.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import { Script } from 'node:vm';

const FOLDER = fileURLToPath(new URL('../../node_modules/.cache/', import.meta.url));
const FILE = `${FOLDER}engine-bytecode`;

function readCache() {
    try {
        return deserialize(readFileSync(FILE));
    } catch {
        return new Map();
    }
}

const stored = readCache();
const compiled = new Map();
let isStale = false;

export function compile(filename, source) {
    const known = stored.get(filename);
    // V8 checks its own version and flags, but only the length of the source.
    const cachedData = known?.source === source ? known.bytecode : undefined;
    const script = new Script(source, { filename, cachedData });
    isStale ||= cachedData === undefined || script.cachedDataRejected;
    compiled.set(filename, { source, script });
    return script;
}

/** Call it after a run, so that the functions which were compiled on first use are kept too. */
export function saveCodeCache() {
    if (!isStale) return;
    const entries = [...compiled].map(([filename, { source, script }]) => [
        filename,
        { source, bytecode: script.createCachedData() },
    ]);
    try {
        mkdirSync(FOLDER, { recursive: true });
        // Whole or not at all, since conversions often run side by side.
        writeFileSync(`${FILE}-${process.pid}`, serialize(new Map(entries)));
        renameSync(`${FILE}-${process.pid}`, FILE);
    } catch {
        // In a read-only install, each run compiles afresh.
    }
}
