import { outdate, retirePacks } from './packIndex.js';
import { captureEntry, chunkNamed, paletteKeys, prepareChunk } from './format/entries.js';
import { encodeContainer } from './format/container.js';
import { releaseLostSteps } from './saveContext.js';
import { createPackWriter } from './packWriter.js';

// A checkpoint is prepared in slices, captured in one go, and written in slices from the capture.
// So edits can go on throughout, and none of them reaches it.

export async function prepareCheckpoint({ project, dirty }, pacer) {
    let done = 0;
    for (const key of dirty) {
        const chunk = chunkNamed(project, key);
        if (chunk) prepareChunk(chunk);
        done++;
        if (pacer.isDue()) await pacer.rest(done / dirty.size / 2);
    }
}

/** Lists what to write. It is read as it is written, so this alone suits only a closed project. */
export function planCheckpoint(context) {
    const { project, history, packIndex, dirty, tiles } = context;
    releaseLostSteps(context);
    const colours = project.palette.entries.length;
    paletteKeys(context.packedColours, colours).forEach((key) => dirty.add(key));
    context.packedColours = colours;

    dirty.forEach((key) => outdate(packIndex, key));
    const movedTiles = [];
    for (const key of retirePacks(packIndex)) {
        if (tiles.withKey(key)) movedTiles.push(key);
        else dirty.add(key);
    }
    const keys = [...dirty];
    dirty.clear();

    const { name, createdAt, updatedAt, voxelSizeM } = project;
    const manifest = {
        step: context.step,
        details: { name, createdAt, updatedAt, voxelSizeM },
        loggedColours: context.loggedColours,
        history: history.patches.map((patch) => context.stepOf.get(patch)),
        undoCursor: history.cursor,
    };
    return { keys, entryAt: (at) => captureEntry(project, keys[at]), movedTiles, manifest };
}

/** A plan that holds its own copy of all that has changed. No edit may be open. */
export function captureCheckpoint(context) {
    const plan = planCheckpoint(context);
    const entries = plan.keys.map((key, at) => plan.entryAt(at));
    return { ...plan, entryAt: (at) => entries[at] };
}

/** Gives a chunk's tiles as pairs of tile key and tile id, and adds the new ones to the pack. */
function storeTiles(store, packs, chunkKey, { keys, texels }) {
    const pairs = new Int32Array(keys.length * 2);
    const tiles = texels.map((face, at) => {
        let tile = store.find(face);
        if (tile === undefined) {
            tile = store.add(face);
            packs.add(tile.key, true, [face]);
        }
        pairs[at * 2] = keys[at];
        pairs[at * 2 + 1] = tile.id;
        return tile;
    });
    store.assign(chunkKey, tiles);
    return pairs;
}

/** Writes the packs, then the manifest that commits them. Its steps must be written already. */
export async function writeCheckpoint(context, plan, write, pacer) {
    const { keys, entryAt, movedTiles, manifest } = plan;
    const { packIndex, tiles } = context;
    const packs = createPackWriter(packIndex, write);
    for (let at = 0; at < keys.length; at++) {
        const key = keys[at];
        const { value, arrays, tiles: faces } = entryAt(at);
        if (faces) arrays.push(storeTiles(tiles, packs, key, faces));
        else tiles.assign(key, []);
        // A deletion needs recording only while some pack still has the key.
        if (value !== null || packIndex.locations.has(key)) packs.add(key, value, arrays);
        if (packs.isFull()) await packs.flush();
        if (pacer.isDue()) await pacer.rest((1 + at / keys.length) / 2);
    }
    for (const key of movedTiles) {
        const tile = tiles.withKey(key);
        if (tile) packs.add(key, true, [tile.texels]);
        if (packs.isFull()) await packs.flush();
        if (pacer.isDue()) await pacer.rest();
    }
    await packs.flush();

    const listed = [...packIndex.packs].map(({ number, checksum }) => [number, checksum]);
    const whole = { ...manifest, packs: listed };
    await write('manifest', whole.step, encodeContainer(whole).bytes);
    context.manifests = [whole, ...context.manifests].slice(0, 2);
}

/** Deletes what neither of the last two manifests needs. */
export async function collectGarbage({ folder, manifests }, pacer) {
    const newest = manifests[0];
    const oldest = manifests[manifests.length - 1];
    const packs = new Set(newest.packs.concat(oldest.packs).map((pack) => pack[0]));
    // The newer history adds only steps that come after the older manifest.
    const history = new Set(oldest.history);
    const isNeeded = {
        manifest: (number) => number >= newest.step || number === oldest.step,
        pack: (number) => packs.has(number),
        step: (number) => number > oldest.step || history.has(number),
    };
    for (const kind of ['manifest', 'pack', 'step']) {
        for (const number of [...folder.numbers[kind]].filter((at) => !isNeeded[kind](at))) {
            // A file that will not go does no harm, and is tried again at the next collection.
            await folder.remove(kind, number).catch(() => null);
            if (pacer.isDue()) await pacer.rest();
        }
    }
}
