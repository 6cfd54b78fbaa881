'worklet';

import { emptyBox, growBox } from '../../engine/growBox.js';
import { clamp } from '../../engine/vector.js';
import { pageListsOf } from './chunkGroups.js';
import { beginOpaque, drawCasters } from './drawSurfaces.js';
import { uploadPageLists } from './pageList.js';
import {
    fitScene,
    fitSquare,
    lookUp,
    onGround,
    shadowView,
    sideOf,
    texelsUnder,
} from './shadowProjection.js';
import { drawInto, readFrom, targetOf } from './target.js';
import { inView } from './view.js';

// Two cascades: one over the whole scene, and in a large scene a finer one round the camera's
// target. An edit draws again only the texels under it, and an orbit draws none.

const CASTER_BUDGET = 700000;
const LEAST_FOCUS_SIDE = [64, 256];
const NO_MAP = { scale: [0, 0, 0, 0], shift: [0, 0, 0] };

const createCascade = (name) => ({ name, fit: null, level: 0, standOut: 0, stale: emptyBox() });

/** `name` starts the names of its targets. */
export const createShadowMaps = (name) => ({
    whole: createCascade(`${name}WholeMap`),
    focus: createCascade(`${name}FocusMap`),
    solo: null,
    camera: null,
});

/** Tells every set of maps what has changed since it was last done. */
export function ageShadowMaps({ groups, shadowMaps, capture }) {
    for (const maps of capture === null ? [shadowMaps] : [shadowMaps, capture.shadowMaps]) {
        growBox(maps.whole.stale, groups.changed);
        growBox(maps.focus.stale, groups.changed);
    }
    groups.changed = emptyBox();
}

/** The finest LOD within the budget, and how far its cells may stand out from the true surface. */
function chooseDetail(casters) {
    const trianglesAt = (level) => casters.reduce((sum, group) => sum + group.triangles[level], 0);
    let level = 0;
    while (level < 3 && trianglesAt(level) > CASTER_BUDGET) level++;
    const standOutOf = ({ incomplete, scale }) =>
        Math.max(2 ** level - 1, incomplete.length > 0 ? 1 : 0) * scale;
    return {
        level,
        standOut: casters.reduce((most, group) => Math.max(most, standOutOf(group)), 0),
    };
}

function bindMap(renderer, { name, fit }, sampler) {
    const { gl } = renderer;
    const target = targetOf(renderer, name, fit?.texels ?? 1, fit?.texels ?? 1);
    const isNew = target.textures.mapDepth === undefined;
    readFrom(renderer, target, 'mapDepth', sampler);
    if (isNew) {
        gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_COMPARE_MODE, gl.COMPARE_REF_TO_TEXTURE);
        gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
        gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, gl.LINEAR);
    }
    return target;
}

function refresh(renderer, cascade, fit, sampler, solids) {
    const { gl } = renderer;
    const { stale } = cascade;
    const isRefitted = fit !== cascade.fit;
    Object.assign(cascade, { fit, stale: emptyBox() });
    const target = bindMap(renderer, cascade, sampler);
    if (fit === null || (!isRefitted && stale.min[0] === Infinity)) return;
    const all = [0, 0, fit.texels, fit.texels];
    const casters = inView(shadowView(fit, all), solids);
    const detail = chooseDetail(casters);
    const texels = isRefitted || detail.level !== cascade.level ? all : texelsUnder(fit, stale);
    Object.assign(cascade, detail);
    if (texels === null) return;
    const view = shadowView(fit, texels);
    const batches = inView(view, casters).map((group) => pageListsOf(group, detail.level));
    const ranges = uploadPageLists(renderer, batches);
    drawInto(renderer, target, null, 'mapDepth');
    gl.enable(gl.SCISSOR_TEST);
    gl.scissor(texels[0], texels[1], texels[2], texels[3]);
    beginOpaque(renderer, true);
    drawCasters(renderer, ranges, view.uniforms);
    gl.disable(gl.SCISSOR_TEST);
    renderer.shadowTexels += texels[2] * texels[3];
}

/** An orbit moves the target too, about the point touched, but is no reason to move the focus. */
const isPanOrZoom = (from, to) =>
    from.distance !== to.distance ||
    (from.yaw === to.yaw &&
        from.pitch === to.pitch &&
        from.target.some((value, axis) => value !== to.target[axis]));

function fitFocus(last, whole, { target, distance }) {
    const least = clamp(sideOf(whole) / 8, LEAST_FOCUS_SIDE[0], LEAST_FOCUS_SIDE[1]);
    const side = 2 ** Math.ceil(Math.log2(Math.max(least, 2 * distance)));
    if (2 * side > sideOf(whole)) return null;
    const middle = onGround(whole.sun, target);
    const isNear = last?.middle.every((at, axis) => Math.abs(at - middle[axis]) < side / 6);
    return isNear && sideOf(last) === side ? last : fitSquare(whole.sun, middle, side, whole);
}

/**
 * Brings a set of maps up to date for a `selection` of groups, binds them, and gives their uniforms
 * for a view. With a null `sun` nothing is drawn.
 */
export function castShadows(renderer, maps, selection, sun, { camera, eye }) {
    const { solo, solids, solidBounds, margin } = selection;
    let [whole, focus] = [null, null];
    if (sun !== null && solidBounds !== null) {
        whole = fitScene(solo === maps.solo ? maps.whole.fit : null, sun, solidBounds, margin);
        focus = maps.focus.fit;
        if (whole !== maps.whole.fit) focus = fitFocus(null, whole, camera);
        else if (isPanOrZoom(maps.camera, camera)) focus = fitFocus(focus, whole, camera);
    }
    Object.assign(maps, { solo, camera });
    refresh(renderer, maps.whole, whole, 'uWholeMap', solids);
    refresh(renderer, maps.focus, focus, 'uFocusMap', solids);
    const [wide, near] = [maps.whole, maps.focus].map(({ fit, standOut }) =>
        fit === null ? NO_MAP : lookUp(fit, standOut, eye),
    );
    return {
        uWholeScale: wide.scale,
        uWholeShift: wide.shift,
        uFocusScale: near.scale,
        uFocusShift: near.shift,
    };
}
