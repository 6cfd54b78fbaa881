import { loggedChange } from '../history/chunkLog.js';
import { savepoint } from '../history/savepoint.js';
import { asPart } from '../jobs.js';
import { chunkOrigin } from '../project/lattice.js';
import { Refusal } from '../Refusal.js';
import { checkImages } from './checkImages.js';
import { mirrorSpans, pinPlanes } from './planes.js';
import { reflectCells, reflectCorners, reflectTiles } from './reflectChanges.js';

// Mirror knows no tool. A command does its work on one side, and then whatever it changed is copied
// across each plane in turn. So a symmetric model stays exactly symmetric under any command.

/** The most blocks and corners that an edit may have changed when it is copied across a plane. */
export const MIRRORED_CHANGE_LIMIT = 2 ** 19;

const sizeOf = ({ cells, offsets, tiles }) => (cells.length + offsets.length) / 3 + tiles.length;

function* netChanges(edit, objectId) {
    const changes = [];
    for (const log of edit.claim(objectId).values()) {
        const change = loggedChange(log);
        if (sizeOf(change) > 0) changes.push(change);
        yield 1;
    }
    return changes;
}

/** The side of a plane, 1 or -1, that has more of the changes: the one that the user is working on. */
function* busierSide(changes, axis, span) {
    let balance = 0;
    for (const { key, cells, offsets } of changes) {
        const gap = 2 * chunkOrigin(key)[axis] - span;
        for (const [triples, middle] of [
            [cells, gap + 1],
            [offsets, gap],
        ]) {
            for (let at = 0; at < triples.length; at += 3) {
                const distance = middle + 2 * ((triples[at] >> (5 * axis)) & 31);
                balance += distance > 0 ? 1 : distance < 0 ? -1 : 0;
            }
        }
        yield 1;
    }
    return balance < 0 ? -1 : 1;
}

/** A job that copies changes across one plane, and gives whether they found somewhere to land. */
function* reflectAcross(edit, objectId, axis, span, changes) {
    if (changes.reduce((sum, change) => sum + sizeOf(change), 0) > MIRRORED_CHANGE_LIMIT) {
        throw new Refusal('mirror.tooLarge', { limit: MIRRORED_CHANGE_LIMIT });
    }
    const rewind = savepoint(edit, objectId);
    const first = yield* busierSide(changes, axis, span);
    const pass = {
        edit,
        objectId,
        axis,
        span,
        changes,
        landed: 0,
        missed: 0,
        isPartial: false,
        born: new Map(),
        moved: new Map(),
    };
    for (const reflect of [reflectCells, reflectCorners, reflectTiles]) {
        yield* reflect(pass, first);
        yield* reflect(pass, -first);
    }
    if (yield* checkImages(pass)) return !pass.isPartial && (pass.landed > 0 || pass.missed === 0);
    yield* rewind();
    return false;
}

/**
 * A job that runs the job `command(edit)`, which reshapes one object, and mirrors it in that object's
 * planes along `axes`. It gives null, or the key of a message that says why the images fell short.
 */
export function* mirrorEdit(edit, objectId, axes, command) {
    if (axes.length === 0) {
        yield* command(edit);
        return null;
    }
    const spans = mirrorSpans(edit.project, objectId);
    yield* asPart(command(edit), 0, 0.5);
    let changes = yield* asPart(netChanges(edit, objectId), 0.5, 0.5);
    if (changes.length === 0) return null;
    let notice = null;
    for (const [done, axis] of axes.entries()) {
        const progress = 0.5 + done / axes.length / 2;
        const hasLanded = yield* asPart(
            reflectAcross(edit, objectId, axis, spans[axis], changes),
            progress,
            progress,
        );
        if (!hasLanded) notice = 'mirror.missed';
        changes = yield* asPart(netChanges(edit, objectId), progress, progress);
    }
    if (changes.length === 0) return 'mirror.heldByPlane';
    pinPlanes(edit, objectId, axes, spans);
    return notice;
}

/**
 * The same for one `step` of a drag that began at `start`. As a push stops where it would spoil a
 * block, a drag stops where it would run into its image. It gives the `step` reached and the `notice`.
 */
export function* mirrorStep(edit, objectId, axes, command, { step, start }) {
    for (; ; step += Math.sign(start - step)) {
        const rewind = savepoint(edit, objectId);
        try {
            const notice = yield* mirrorEdit(edit, objectId, axes, () => command(edit, step));
            return { step, notice };
        } catch (error) {
            if (error.code !== 'mirror.clash' || step === start) throw error;
            yield* rewind();
        }
    }
}
