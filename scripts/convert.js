// Converts a .vox file with the app's own engine and export defaults.
//   node scripts/convert.js IN.vox OUT.glb   (or OUT.zip, OUT.vox, OUT.schem)
import { readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, extname, join, parse } from 'node:path';

import { FORMATS } from '../engine/formats/exportSettings.js';
import { exportWith } from '../engine/formats/exportWith.js';
import { readVox, VOX_FILE_LIMIT } from '../engine/formats/vox/readVox.js';
import { runToEnd } from '../engine/jobs.js';
import { Refusal } from '../engine/Refusal.js';

const USAGE = 'Usage: node scripts/convert.js IN.vox OUT.glb (or .zip, .vox, .schem)';

const REASONS = {
    ENOENT: 'no such file or folder',
    ENOTDIR: 'no such file or folder',
    EISDIR: 'it is a folder',
    EACCES: 'permission denied',
    ENOSPC: 'the disk is full',
};

// Start-up is much of a conversion's time, so only the writer and the words it needs are loaded.
const LOAD_WRITER = {
    glb: async () => (await import('../engine/formats/glb/writeGlb.js')).writeGlb,
    obj: async () => (await import('../engine/formats/obj/writeObj.js')).writeObj,
    vox: async () => (await import('../engine/formats/vox/writeVox.js')).writeVox,
    schem: async () => (await import('../engine/formats/schem/writeSchem.js')).writeSchem,
};

async function inEnglish({ code, values }) {
    const { i18n } = await import('../constants/i18n.js');
    return i18n.t(code, values);
}

function onFile(verb, path, action) {
    try {
        return action();
    } catch (error) {
        if (error instanceof Refusal) throw error;
        throw new Error(`Could not ${verb} ${path}: ${REASONS[error.code] ?? error.message}`);
    }
}

function readInput(path) {
    if (statSync(path).size > VOX_FILE_LIMIT) {
        throw new Refusal('vox.fileTooLarge', { limit: VOX_FILE_LIMIT / 2 ** 20 });
    }
    return readFileSync(path);
}

/** A failed write leaves no part of a file, and any older file as it was. */
function writeWhole(path, bytes) {
    const draft = join(dirname(path), `.convert-${process.pid}`);
    try {
        writeFileSync(draft, bytes);
        renameSync(draft, path);
    } finally {
        rmSync(draft, { force: true });
    }
}

/** Gives the warnings. */
async function convert([input, output, ...rest]) {
    if (output === undefined || rest.length > 0) throw new Error(USAGE);
    const extension = extname(output).slice(1).toLowerCase();
    const format = Object.keys(FORMATS).find((key) => FORMATS[key].extension === extension);
    if (format === undefined) {
        throw new Error(`Cannot write ${basename(output)}: use .glb, .zip, .vox or .schem`);
    }
    const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
    const names = { name: parse(input).name, layerName: 'Layer', objectName: 'Object' };
    const writers = { [format]: await LOAD_WRITER[format]() };
    const bytes = onFile('read', input, () => readInput(input));
    const { project, warnings } = runToEnd(readVox(bytes, names));
    const file = runToEnd(exportWith(writers, project, { format, version }));
    onFile('write', output, () => writeWhole(output, file.bytes));
    return [...warnings, ...file.warnings];
}

try {
    for (const warning of await convert(process.argv.slice(2))) {
        console.warn(`Warning: ${await inEnglish(warning)}`);
    }
} catch (error) {
    console.error(error instanceof Refusal ? await inEnglish(error) : error.message);
    process.exitCode = 1;
}
