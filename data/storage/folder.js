import { Refusal } from '../../engine/Refusal.js';
import { decodeContainer } from './format/container.js';

export const PROJECTS_FOLDER = 'projects';

const NUMBERED_NAME = /^(manifest|pack|step)-(\d+)$/;

export const projectPath = (id) => `${PROJECTS_FOLDER}/${id}`;

// Failing to read says nothing about the files, so it must not pass for damage.
function refuseToRead() {
    throw new Refusal('projects.unreadable');
}

/** One project's numbered files. `numbers` follows which of each kind exist. */
export async function openFolder(files, id) {
    const pathOf = (kind, number) => `${projectPath(id)}/${kind}-${number}`;
    const numbers = { manifest: new Set(), pack: new Set(), step: new Set() };
    for (const name of await files.list(projectPath(id)).catch(refuseToRead)) {
        const match = NUMBERED_NAME.exec(name);
        if (match) numbers[match[1]].add(Number(match[2]));
    }
    return {
        id,
        numbers,
        newestFirst: (kind) => [...numbers[kind]].sort((a, b) => b - a),
        /** The decoded file, or null if it is missing or unfinished. */
        async read(kind, number) {
            const bytes = await files.read(pathOf(kind, number)).catch(refuseToRead);
            return bytes && decodeContainer(bytes);
        },
        write(kind, number, bytes) {
            numbers[kind].add(number);
            return files.write(pathOf(kind, number), bytes);
        },
        async remove(kind, number) {
            await files.remove(pathOf(kind, number));
            numbers[kind].delete(number);
        },
    };
}
