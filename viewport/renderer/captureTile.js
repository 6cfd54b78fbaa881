'worklet';

import { breakTies } from './breakTies.js';
import { pageListsOf } from './chunkGroups.js';
import { affordablePeels, ALL_PEELS, drawGlass, peelGlass } from './drawGlass.js';
import { beginBlending, drawFullScreen, drawOpaque } from './drawSurfaces.js';
import { release } from './heap.js';
import { chooseLevels, TRIANGLE_BUDGET } from './levelOfDetail.js';
import { bloomCell, drawLight, lightReach } from './lightPasses.js';
import { meshesAt, upload } from './meshMemory.js';
import { drawOrderOf, hasGlassPages, inDrawOrder, listPages, uploadPageLists } from './pageList.js';
import { withoutPreview } from './previews.js';
import { createShadowMaps } from './shadowMaps.js';
import { bindSurfaces, createShot, lightShot } from './shot.js';
import { backgroundUniform, drawInto, dropTargets, readFrom, targetOf } from './target.js';
import { inView } from './view.js';
import { MOST_TEXELS } from './wordTexture.js';

// Draws one tile of a picture, in steps. The first draws the meshes that are held, and names the
// render chunks that are not held in full. Further steps bring those a few at a time, each drawn and
// let go, so a picture has every detail however little memory there is. The last step lights it.

const DENSITY = 2;
const QUALITY = { cell: 2, taps: 24 };
const DRAFT_QUALITY = { cell: 4, taps: 8 };
// A tile with more meshes than this has blocks smaller than its pixels, so its ties do not show.
const MOST_TIED_TEXELS = 0.85 * MOST_TEXELS;

/** The tile with an apron of all that its light depends on, on the grid of the bloom's texels. */
function withApron({ x, y, width, height }, size) {
    const cell = bloomCell(size.height);
    const reach = lightReach(size.height);
    const before = (start) => cell * Math.floor(Math.max(0, start - reach) / cell);
    const after = (end, last) => cell * Math.ceil(Math.min(last, end + reach) / cell);
    return {
        x: before(x),
        y: before(y),
        width: after(x + width, size.width) - before(x),
        height: after(y + height, size.height) - before(y),
    };
}

function releaseMeshes(renderer) {
    for (const span of renderer.capture.spans.splice(0)) release(renderer.heap, span);
}

/** Gives back all that captures hold. */
export function endCapture(renderer) {
    if (renderer.capture === null) return;
    releaseMeshes(renderer);
    dropTargets(renderer, 'capture');
    renderer.capture = null;
}

function wholeMembersOf({ members, incomplete, order }) {
    const left = new Set(incomplete);
    const whole = Array.from(members).filter((member) => !left.has(member));
    return listPages(
        whole.map(({ slot, levels }) => ({ slot, mesh: levels[0] })),
        order,
        false,
    );
}

/** Gives the slots of the render chunks that are still to be drawn. */
function beginTile(renderer, { camera, size, part, display, isDraft }) {
    renderer.capture ??= { shadowMaps: createShadowMaps('capture'), spans: [] };
    releaseMeshes(renderer);
    const padded = withApron(part, size);
    const quality = isDraft ? DRAFT_QUALITY : QUALITY;
    const shot = createShot(renderer, 'capture', {
        camera,
        size,
        part: padded,
        density: DENSITY,
        display,
        quality,
    });
    const seen = inView(shot.view, shot.selection.solids);
    if (isDraft) chooseLevels(shot.view, seen, TRIANGLE_BUDGET, 0);
    const batches = seen.map((group) => {
        if (isDraft) return pageListsOf(group, group.level);
        return group.incomplete.length === 0 ? pageListsOf(group, 0) : wholeMembersOf(group);
    });
    Object.assign(renderer.capture, { shot, part, padded, display, batches, isDraft });
    lightShot(renderer, shot, renderer.capture.shadowMaps);
    const ranges = uploadPageLists(renderer, batches);
    bindSurfaces(renderer, shot, true);
    drawOpaque(renderer, ranges, shot.uniforms);
    if (isDraft) return [];
    return seen.flatMap(({ incomplete }) => inView(shot.view, incomplete).map(({ slot }) => slot));
}

/** Draws `{ slot, lod0 }` meshes, keeping those with glass or ties. Gives whether there was room. */
function addMeshes(renderer, meshes) {
    const { shot, shadowMaps, batches, spans } = renderer.capture;
    const items = meshes.map(({ slot, lod0 }) => {
        const span = upload(renderer, lod0);
        return { slot, span, mesh: meshesAt(span, lod0)[0] };
    });
    const held = items.filter(({ span }) => span !== null);
    lightShot(renderer, shot, shadowMaps);
    const ranges = uploadPageLists(renderer, [listPages(held, 0, false)]);
    bindSurfaces(renderer, shot, false);
    drawOpaque(renderer, ranges, shot.uniforms);
    for (const item of held) {
        const { slot, span, mesh } = item;
        // An edit may have dropped its chunk since.
        const object = renderer.renderChunks[slot]?.object;
        const order = object ? drawOrderOf(object, mesh) : 0;
        if (hasGlassPages(mesh) || (order > 0 && span.start < MOST_TIED_TEXELS)) {
            batches.push(listPages([item], order, false));
            spans.push(span);
        } else release(renderer.heap, span);
    }
    return held.length === items.length;
}

function finishTile(renderer) {
    const { gl, capture } = renderer;
    const { shot, shadowMaps, part, padded, display, batches, isDraft } = capture;
    const left = part.x - padded.x;
    const bottom = padded.y + padded.height - part.y - part.height;
    const within = [left, bottom, left + part.width, bottom + part.height].map(
        (at) => at * DENSITY,
    );
    // A frame on screen may have bound its own maps and pages since the last step.
    lightShot(renderer, shot, shadowMaps);
    const ranges = uploadPageLists(renderer, inDrawOrder(batches));
    breakTies(renderer, shot, ranges);
    if (shot.light !== null) drawLight(renderer, shot, within);
    peelGlass(renderer, shot, ranges, isDraft ? affordablePeels(ranges) : ALL_PEELS);
    beginBlending(renderer, shot.target);
    drawGlass(renderer, shot, ranges);
    releaseMeshes(renderer);

    drawInto(renderer, targetOf(renderer, 'captureTile', part.width, part.height), 'pixels', null);
    gl.disable(gl.DEPTH_TEST);
    gl.disable(gl.BLEND);
    readFrom(renderer, shot.target, 'picture', 'uFrame');
    drawFullScreen(renderer, 'capture', {
        uBackground: backgroundUniform(display.background),
        uHardAlpha: display.hardAlpha,
        uCrop: [
            left / padded.width,
            bottom / padded.height,
            part.width / padded.width,
            part.height / padded.height,
        ],
    });
    return { type: 'tile', unread: part };
}

/**
 * Takes one step: a `tile` begins, or else `meshes` are added, of which these may be `isLast`.
 * A finished tile is left bound, as `unread`, for readTile.js.
 */
export function captureStep(renderer, { tile, meshes, isLast }) {
    if (tile !== undefined) {
        const missing = withoutPreview(renderer, () => beginTile(renderer, tile));
        return missing.length > 0 ? { type: 'tile', missing } : finishTile(renderer);
    }
    if (renderer.capture === null || !addMeshes(renderer, meshes))
        return { type: 'tile', hasFailed: true };
    return isLast ? finishTile(renderer) : { type: 'tile' };
}
