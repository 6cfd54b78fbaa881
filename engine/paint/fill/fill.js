import { asPart, atOnce, runToEnd } from '../../jobs.js';
import { TILE_TEXELS } from '../../project/lattice.js';
import { sameTile, shareTile } from '../../project/tiles.js';
import { Refusal } from '../../Refusal.js';
import { remembered } from '../../remembered.js';
import { createDraftSet, paintTexels } from '../ink/drafts.js';
import { gradientOf } from '../ink/gradient.js';
import { createInk } from '../ink/ink.js';
import { createMirror } from '../ink/mirror.js';
import { createMixer, mixes } from '../ink/mixer.js';
import { withDefaults } from '../settings.js';
import { texelAt } from '../surface/rows.js';
import { blockColourOf, shownAt, tileOf } from '../surface/surface.js';
import { hasColour, objectsInReach, regionShowing } from './everywhere.js';
import { fillBlocks } from './fillBlocks.js';
import { addMirrorImage, FACES_A_TURN, regionAt } from './region.js';
import { replaceColour } from './replaceColour.js';

/** The most faces that one fill floods, and the most different tiles that it makes. */
const FILL_FACE_LIMIT = 200000;
const FILL_TILE_LIMIT = 32768;
/** A gradient over more faces than this shows only once the drag has ended. */
const PREVIEW_FACE_LIMIT = 600;

const newMap = () => new Map();

const tooManyFaces = () => new Refusal('painting.tooManyFaces', { limit: FILL_FACE_LIMIT });

/**
 * Gives `tileFor(face, rows, before)`, a face's filled tile. Faces with the same tile, rows and ink
 * share the work, and `onMade(tile)` hears whenever it is done.
 */
function tileMaker(settings, inkOn, mix, onMade) {
    const rowKeys = new Map();
    const byRows = new Map();
    const isMixed = mixes(settings);

    function paint(before, rows, ink, block) {
        const texels = new Uint16Array(before ?? TILE_TEXELS);
        paintTexels(texels, rows, ink, block, mix);
        const tile = shareTile(texels);
        onMade?.(tile);
        return tile;
    }

    return (face, rows, before) => {
        const ink = inkOn(face);
        const block = isMixed ? blockColourOf(face) : 0;
        const rowKey = remembered(rowKeys, rows, () => String.fromCharCode(...rows));
        const byInk = remembered(byRows, isMixed ? rowKey + block : rowKey, newMap);
        return remembered(remembered(byInk, ink, newMap), before, () =>
            paint(before, rows, ink, block),
        );
    };
}

/** A job that gives `{ faces, tiles }`: the faces that change, and their new tiles. */
function* changesIn(region, settings, inkOn, mix) {
    const made = new Set();
    const changes = { faces: [], tiles: [] };
    let [done, work] = [0, 0];
    const tileFor = tileMaker(settings, inkOn, mix, (tile) => {
        if (made.add(tile).size > FILL_TILE_LIMIT) throw new Refusal('painting.tooManyTiles');
        work += FACES_A_TURN / 8;
    });
    for (const [face, rows] of region) {
        const before = tileOf(face);
        const tile = tileFor(face, rows, before);
        if (!sameTile(tile, before)) {
            changes.faces.push(face);
            changes.tiles.push(tile);
        }
        done++;
        if (++work < FACES_A_TURN) continue;
        work = 0;
        yield done / region.size;
    }
    return changes;
}

/** A job that paints a region, and gives whether that changed anything. */
function* paintRegion(edit, region, settings, inkOn, mix) {
    const { faces, tiles } = yield* asPart(changesIn(region, settings, inkOn, mix), 0, 0.5);
    for (let at = 0; at < faces.length; at++) {
        const { surface, x, y, z, direction } = faces[at];
        edit.setTile(surface.objectId, x, y, z, direction, tiles[at]);
        if (at % (4 * FACES_A_TURN) === 4 * FACES_A_TURN - 1) yield 0.5 + (0.5 * at) / faces.length;
    }
    return faces.length > 0;
}

/**
 * A job that replaces the colour at a surface point in every object within reach. Through a stencil
 * it paints what shows that colour, or shades every colour, and leaves the blocks. Both halves of a
 * model are reached anyway, so Mirror only folds the stencil's pattern.
 */
function* fillEverywhere(edit, { faceChart: { face }, u, v }, settings, mirror, screenUp) {
    const { project } = edit;
    const { colour, stencil, warn } = settings;
    const mix = createMixer(edit, settings);
    const ink = colour === null ? 0 : edit.colourIndex(colour);
    // Only now, since making room for the ink may have merged rare colours.
    const tapped = shownAt(face, texelAt(u, v));
    yield 0;
    const { reached, spared } = yield* objectsInReach(project);
    const sought = stencil && settings.shade !== null ? null : tapped;

    function* paintThroughStencil() {
        const search = regionShowing(project, reached, sought, FILL_FACE_LIMIT);
        const region = yield* asPart(search, 0, 0.5);
        if (region === null) throw tooManyFaces();
        const inkOn = createInk(edit, settings, mirror, screenUp);
        return yield* asPart(paintRegion(edit, region, settings, inkOn, mix), 0.5, 1);
    }

    const job = stencil
        ? paintThroughStencil()
        : replaceColour(edit, reached, tapped, mix(tapped, tapped, ink, 0));
    if (!(yield* asPart(job, 0, 0.9))) warn('painting.nothingToFill');
    else if (sought !== null && (yield* asPart(hasColour(project, spared, tapped), 0.9, 1)))
        warn('colours.spared');
}

/**
 * A job that fills from a point of a view, within an open edit, and gives whether the point was on
 * the model. With an `endPoint` it lays a gradient from the one to the other. A fill that is too
 * large is refused before it writes anything.
 */
export function* fill(edit, view, chosenSettings, point, endPoint) {
    const start = view.locate(point);
    if (start === null) return false;
    const gradient = endPoint && gradientOf(view, start, endPoint);
    if (gradient === null) throw new Refusal('painting.gradientNeedsDrag');
    const settings = withDefaults(chosenSettings, {
        hardness: 1,
        ...(gradient && { gradient, shade: null }),
    });
    const { face } = start.faceChart;
    const { objectId } = face.surface;
    edit.claim(objectId);
    const mirror = createMirror(edit, settings);
    if (settings.fillMode === 'blocks') {
        yield* fillBlocks(edit, face, settings, mirror);
        return true;
    }
    if (settings.fillMode === 'everywhere') {
        yield* fillEverywhere(edit, start, settings, mirror, view.up);
        return true;
    }
    const region = yield* asPart(regionAt(start, settings, FILL_FACE_LIMIT), 0, 0.5);
    if (region === null) throw tooManyFaces();
    if (mirror !== null) yield* asPart(addMirrorImage(region, mirror), 0.5, 0.6);
    const mix = createMixer(edit, settings);
    const inkOn = createInk(edit, settings, mirror, view.up);
    const hasChanged = yield* asPart(paintRegion(edit, region, settings, inkOn, mix), 0.6, 1);
    if (hasChanged) mirror?.end([objectId]);
    else settings.warn('painting.nothingToFill');
    return true;
}

/**
 * Starts a gradient that shows as it is dragged, within an open edit, with the same result as
 * `fill`. It gives null where the area is too large for that.
 */
export function beginGradient(edit, view, chosenSettings, firstSample) {
    const settings = withDefaults(chosenSettings, { hardness: 1, shade: null, gradient: null });
    const start = view.locate(firstSample);
    if (start === null) return { *moving() {}, move() {}, end() {} };
    edit.claim(start.faceChart.face.surface.objectId);
    const region = runToEnd(regionAt(start, settings, PREVIEW_FACE_LIMIT));
    if (region === null) return null;
    const mirror = createMirror(edit, settings);
    const mix = createMixer(edit, settings);
    const drafts = createDraftSet(edit);
    let shown = null;
    let lacksImages = mirror !== null;

    function* moving(sample) {
        const gradient = gradientOf(view, start, sample);
        if (JSON.stringify(gradient) === JSON.stringify(shown)) return;
        shown = gradient;
        if (lacksImages) yield* addMirrorImage(region, mirror);
        lacksImages = false;
        const tileFor = tileMaker(
            settings,
            createInk(edit, { ...settings, gradient }, mirror),
            mix,
        );
        yield* drafts.redraw(gradient === null ? [] : region.keys(), (face, texels, before) => {
            const tile = tileFor(face, region.get(face), before);
            if (tile !== null) texels.set(tile);
        });
    }

    function end() {
        if (shown === null) throw new Refusal('painting.gradientNeedsDrag');
        mirror?.end(drafts.changedObjects());
    }

    return { moving, move: atOnce(moving), end };
}
