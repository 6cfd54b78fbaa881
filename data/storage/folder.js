import { Refusal } from '../../engine/Refusal.js';
import { checksumsOf, wordsOf } from '../../engine/serialise/container.js';
import { decodeFile, decodeRemains } from './format/storedFile.js';
import { runPaced } from './pacing.js';

export const PROJECTS_FOLDER = 'projects';
export const QUARANTINE_FOLDER = 'damaged';
export const FILE_KINDS = ['manifest', 'pack', 'step'];

const NUMBERED_NAME = /^(manifest|pack|step)-(\d+)$/;

export const projectPath = (id) => `${PROJECTS_FOLDER}/${id}`;

// Failing to read says nothing about the files, so it must not pass for damage.
function refuseToRead() {
    throw new Refusal('projects.unreadable');
}

/** One project's numbered files. It follows which exist, and which were found damaged. */
export async function openFolder(files, id) {
    const pathOf = (kind, number) => `${projectPath(id)}/${kind}-${number}`;
    const readBytes = (kind, number) => files.read(pathOf(kind, number)).catch(refuseToRead);
    const toQuarantine = new Set();
    let existing;

    async function refresh() {
        const found = { manifest: new Set(), pack: new Set(), step: new Set() };
        for (const name of await files.list(projectPath(id)).catch(refuseToRead)) {
            const match = NUMBERED_NAME.exec(name);
            if (match) found[match[1]].add(Number(match[2]));
        }
        existing = found;
    }

    /** Has a copy of a file kept for good, at the next `quarantine()`. */
    const markDamaged = (kind, number) => toQuarantine.add(`${kind}-${number}`);

    await refresh();
    return {
        id,
        refresh,
        markDamaged,
        has: (kind, number) => existing[kind].has(number),
        /** Lowest first. */
        numbers: (kind) => [...existing[kind]].sort((a, b) => a - b),
        newest: (kind) => [...existing[kind]].reduce((a, b) => Math.max(a, b), 0),
        /** Gives a StoredFile (format/storedFile.js), or null if it is missing or damaged. */
        async read(kind, number, pacer) {
            const bytes = await readBytes(kind, number);
            const file = bytes && (await runPaced(decodeFile(bytes, kind, number), pacer));
            if (bytes && (file === null || file.wasCorrected)) markDamaged(kind, number);
            return file;
        },
        readRemains: (kind, number) =>
            readBytes(kind, number).then((at) => at && decodeRemains(at)),
        async write(kind, number, bytes, pacer) {
            try {
                await files.write(pathOf(kind, number), bytes, pacer);
            } finally {
                existing[kind].add(number);
            }
        },
        async remove(kind, number) {
            await files.remove(pathOf(kind, number));
            existing[kind].delete(number);
        },
        /** Copies are named by their contents, as a number can be used again and damaged again. */
        async quarantine(pacer) {
            for (const name of toQuarantine) {
                const bytes = await files.read(`${projectPath(id)}/${name}`);
                if (bytes !== null) {
                    const words = wordsOf(new Uint8Array(bytes));
                    const tag = ((await runPaced(checksumsOf(words), pacer)).mix >>> 0).toString(
                        36,
                    );
                    await files.write(
                        `${projectPath(id)}/${QUARANTINE_FOLDER}/${name}-${tag}`,
                        bytes,
                    );
                }
                toQuarantine.delete(name);
                if (pacer.isDue()) await pacer.rest();
            }
        },
    };
}
