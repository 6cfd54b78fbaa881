import { overEntries } from '../jobs.js';
import { chunkBounds } from '../project/bounds.js';
import { chunkRuns, packChunk } from '../project/chunk.js';
import { volumeOf } from '../project/project.js';

/** A job that gives an object the chunks of `volume`, replacing only those that are not its own. */
export function* commitVolume(edit, objectId, volume) {
    edit.claim(objectId);
    const { chunks } = volumeOf(edit.project, objectId);
    const keys = new Set([...chunks.keys(), ...volume.chunks.keys()]);
    keys.forEach((key) => chunks.get(key) === volume.chunks.get(key) && keys.delete(key));
    yield* overEntries(keys, (key) => {
        const [old, chunk = null] = [chunks.get(key), volume.chunks.get(key)];
        // Saving needs both packed, and here that can be sliced. Only undo will hold the old one.
        if (chunk !== null && chunkBounds(chunk)) chunkRuns(chunk);
        edit.replaceChunk(objectId, key, chunk);
        if (old === undefined) return;
        chunkBounds(old);
        packChunk(old);
    });
}
