import { asPart } from '../../jobs.js';
import { TILE_TEXELS } from '../../project/lattice.js';
import { shareTile } from '../../project/tiles.js';
import { Refusal } from '../../Refusal.js';
import { remembered } from '../../remembered.js';
import { createInk, MASKED } from '../ink/ink.js';
import { createMirror, reflectRows } from '../ink/mirror.js';
import { withDefaults } from '../settings.js';
import { forEachTexel, noRows } from '../surface/rows.js';
import { tileOf } from '../surface/surface.js';
import { fillBlocks } from './fillBlocks.js';
import { addToRegion, flood, inPlaneOf } from './flood.js';
import { leastFaces } from './leastFaces.js';

/** The most faces that one fill floods, and the most different tiles that it makes. */
const FILL_FACE_LIMIT = 200000;
const FILL_TILE_LIMIT = 32768;

const FACES_A_TURN = 64;

const newMap = () => new Map();

function* regionAt(project, surfacePoint, { fillMode, keepToFace }) {
    const { face } = surfacePoint.faceChart;
    if (fillMode === 'face') return new Map([[face, face.geometry.visible]]);
    const inMode = fillMode === 'plane' ? inPlaneOf(surfacePoint.faceChart) : () => true;
    const admits = keepToFace
        ? (faceChart) => faceChart.face === face && inMode(faceChart)
        : inMode;
    const least = keepToFace
        ? 1
        : yield* leastFaces(project, face, fillMode === 'surface', FILL_FACE_LIMIT);
    const region =
        least > FILL_FACE_LIMIT ? null : yield* flood(surfacePoint, admits, FILL_FACE_LIMIT);
    if (region === null) throw new Refusal('painting.tooManyFaces', { limit: FILL_FACE_LIMIT });
    return region;
}

function* addMirrorImage(region, mirror) {
    const reflections = new Map();
    const faces = [...region.keys()];
    const sources = [...region.values()];
    for (let at = 0; at < faces.length; at++) {
        if (at % FACES_A_TURN === 0) yield at / faces.length;
        for (const { face, images } of mirror.facesOpposite(faces[at])) {
            const reflect = () => reflectRows(images, sources[at], noRows());
            const known = remembered(reflections, images, newMap);
            addToRegion(region, face, remembered(known, sources[at], reflect));
        }
    }
}

/** A job that gives each face's new tile. Faces with the same tile, rows and ink share the work. */
function* tilesFor(region, inkOn) {
    const rowKeys = new Map();
    const byRows = new Map();
    const made = new Set();
    const tiles = [];
    let work = 0;

    function paint(before, rows, ink) {
        const texels = new Uint16Array(before ?? TILE_TEXELS);
        forEachTexel(rows, (texel) => {
            if (ink[texel] !== MASKED) texels[texel] = ink[texel];
        });
        const tile = shareTile(texels);
        if (made.add(tile).size > FILL_TILE_LIMIT) throw new Refusal('painting.tooManyTiles');
        work += FACES_A_TURN / 8;
        return tile;
    }

    for (const [face, rows] of region) {
        const before = tileOf(face);
        const ink = inkOn(face);
        const rowKey = remembered(rowKeys, rows, () => String.fromCharCode(...rows));
        const byTile = remembered(remembered(byRows, rowKey, newMap), ink, newMap);
        tiles.push(remembered(byTile, before, () => paint(before, rows, ink)));
        if (++work < FACES_A_TURN) continue;
        work = 0;
        yield tiles.length / region.size;
    }
    return tiles;
}

/**
 * A job that fills from a point of a view, within an open edit, and gives whether the point was on
 * the model. A fill that is too large is refused before it writes anything.
 */
export function* fill(edit, view, chosenSettings, point) {
    const settings = withDefaults(chosenSettings);
    const surfacePoint = view.locate(point);
    if (surfacePoint === null) return false;
    const { objectId } = surfacePoint.faceChart.face.surface;
    edit.claim(objectId);
    const mirror = settings.mirror === null ? null : createMirror(edit.project, settings.mirror);
    if (settings.fillMode === 'blocks') {
        yield* fillBlocks(edit, surfacePoint.faceChart.face, settings, mirror);
        return true;
    }
    const region = yield* asPart(regionAt(edit.project, surfacePoint, settings), 0, 0.5);
    if (mirror !== null) yield* asPart(addMirrorImage(region, mirror), 0.5, 0.6);
    const inkOn = createInk(edit, settings, mirror);
    const tiles = yield* asPart(tilesFor(region, inkOn), 0.6, 0.8);
    let done = 0;
    for (const { x, y, z, direction } of region.keys()) {
        edit.setTile(objectId, x, y, z, direction, tiles[done++]);
        if (done % (4 * FACES_A_TURN) === 0) yield 0.8 + (0.2 * done) / tiles.length;
    }
    return true;
}
