import { chunkArrays, snapshotChunk } from '../../engine/serialise/chunkCodec.js';
import { captureEntry } from './format/entries.js';
import { encodeFile } from './format/storedFile.js';
import { outdate, retirePacks } from './packIndex.js';
import { createPackWriter } from './packWriter.js';
import { runPaced } from './pacing.js';
import {
    historySteps,
    markNewColoursDirty,
    markChangedDirty,
    releaseDeleted,
} from './saveContext.js';

// A checkpoint is captured and then written, both in slices, so edits can go on throughout. What
// one changes during the capture is dirty again, and is captured again.

export const detailsOf = ({ name, createdAt, updatedAt, voxelSizeM }) => ({
    name,
    createdAt,
    updatedAt,
    voxelSizeM,
});

/** Gives false if it had to stop for an open edit, whose work no checkpoint may hold. */
async function captureDirty(context, pacer, isEditOpen) {
    const { dirty, captured, packIndex } = context;
    await runPaced(markChangedDirty(context), pacer);
    for (const key of dirty) {
        if (isEditOpen()) return false;
        dirty.delete(key);
        outdate(packIndex, key);
        captured.set(key, captureEntry(context, key));
        if (pacer.isDue()) await pacer.rest(captured.size / (captured.size + dirty.size) / 2);
    }
    return true;
}

/** Gives what to write, or null if an edit was opened. The next call carries on from there. */
export async function captureCheckpoint(context, pacer, isEditOpen = () => false) {
    const { dirty, shared, history } = context;
    await runPaced(releaseDeleted(context), pacer);
    markNewColoursDirty(context);
    if (!(await captureDirty(context, pacer, isEditOpen))) return null;
    for (const key of await runPaced(retirePacks(context.packIndex), pacer)) {
        if (shared.withKey(key)) context.displaced.push(key);
        else dirty.add(key);
    }
    const hasMore = () => dirty.size + context.changed.length > 0;
    for (markNewColoursDirty(context); hasMore(); markNewColoursDirty(context)) {
        if (!(await captureDirty(context, pacer, isEditOpen))) return null;
    }
    const { captured, displaced } = context;
    Object.assign(context, { captured: new Map(), displaced: [] });
    const manifest = {
        step: context.step,
        details: detailsOf(context.project),
        loggedColours: context.loggedColours,
        history: historySteps(context),
        undoCursor: history.cursor,
    };
    return { captured, displaced, manifest };
}

/** Adds a chunk under `key`, with those of its tiles that are not stored yet. */
function* addChunk(shared, packs, key, snapshot) {
    const used = [];
    const arrays = yield* chunkArrays(snapshot, (texels) => {
        let tile = shared.findTile(texels);
        if (tile === undefined) {
            tile = shared.addTile(texels);
            packs.add(tile.key, true, [texels]);
        }
        used.push(tile);
        return tile.id;
    });
    packs.add(key, snapshot.value, arrays);
    yield* shared.assign(key, used);
}

function* addShared(shared, packs, { key, texels, chunk }) {
    if (texels) packs.add(key, true, [texels]);
    else yield* addChunk(shared, packs, key, snapshotChunk(chunk));
}

function* addCaptured({ shared, packIndex }, packs, key, entry) {
    const { value, arrays = [], snapshot, sharedChunk } = entry;
    if (snapshot) {
        yield* addChunk(shared, packs, key, snapshot);
    } else if (sharedChunk) {
        let target = shared.findChunk(sharedChunk);
        if (!target) yield* addShared(shared, packs, (target = shared.addChunk(sharedChunk)));
        packs.add(key, target.key, []);
        yield* shared.assign(key, [target]);
    } else {
        // A tombstone is needed only while some pack still has the key.
        if (value !== null || packIndex.locations.has(key)) packs.add(key, value, arrays);
        yield* shared.assign(key, []);
    }
}

/** Writes the packs, then the manifest that commits them. Its steps must be written already. */
export async function writeCheckpoint(context, { captured, displaced, manifest }, write, pacer) {
    const { packIndex, shared } = context;
    const packs = createPackWriter(packIndex, write, pacer);
    let done = 0;
    async function add(job) {
        await runPaced(job, pacer);
        if (packs.isFull()) await packs.flush();
        done++;
        if (pacer.isDue()) await pacer.rest((1 + done / (captured.size + displaced.length)) / 2);
    }
    for (const [key, entry] of captured) await add(addCaptured(context, packs, key, entry));
    for (const key of displaced) {
        if (shared.withKey(key)) await add(addShared(shared, packs, shared.withKey(key)));
    }
    await packs.flush();

    const listed = [...packIndex.packs].map(({ number, checksum }) => [number, checksum]);
    const whole = { ...manifest, packs: listed, savedAt: Date.now() };
    await write('manifest', whole.step, (await runPaced(encodeFile(whole), pacer)).bytes);
    // The write may have been retried for a long time.
    context.manifests.unshift({ ...whole, savedAt: Date.now() });
}
