import { cutSignature, hasCuts, rowsAfterCuts } from '../../engine/cuts/cuts.js';
import {
    boundsOfRows,
    boxCentre,
    boxToWorld,
    chunkBounds,
    joinBoxes,
    volumeSummary,
} from '../../engine/project/bounds.js';
import { offsetAlong, STEPS } from '../../engine/project/lattice.js';
import { renderedObjects, volumeOf } from '../../engine/project/project.js';
import { transformOf } from '../../engine/project/transform.js';
import { subtract } from '../../engine/vector.js';
import { footprint } from '../../viewport/renderer/shadowProjection.js';
import { sunDirection } from '../../viewport/sun.js';

const TIERS = 8;

function roughness({ effects }) {
    const enabled = effects.filter((effect) => effect.enabled);
    return enabled.reduce((sum, { params }) => sum + (params.amplitude ?? 0), 0);
}

function boundsAfterCuts(project, id, volume) {
    if (!hasCuts(project, id)) return volumeSummary(volume).bounds;
    let bounds = null;
    for (const chunk of volume.chunks.values()) {
        if (chunk.count === 0) continue;
        const rows =
            cutSignature(project, id, chunk) === '' ? null : rowsAfterCuts(project, id, chunk);
        if (rows === null) bounds = joinBoxes(bounds, chunkBounds(chunk));
        else if (rows.some(Boolean)) bounds = joinBoxes(bounds, boundsOfRows(chunk.origin, rows));
    }
    return bounds;
}

function objectBox(project, object) {
    const volume = volumeOf(project, object.id);
    const bounds = boundsAfterCuts(project, object.id, volume);
    if (bounds === null) return null;
    const min = [...bounds.min];
    const max = [...bounds.max];
    for (const { origin, offsets } of volume.chunks.values()) {
        offsets.forEach((offset, index) => {
            for (let axis = 0; axis < 3; axis++) {
                const corner = origin[axis] + ((index >> (5 * axis)) & 31);
                // That of a block which is cut away.
                if (corner < bounds.min[axis] || corner > bounds.max[axis]) continue;
                const pushed = corner + offsetAlong(offset, axis) / STEPS;
                if (pushed < min[axis]) min[axis] = pushed;
                if (pushed > max[axis]) max[axis] = pushed;
            }
        });
    }
    const margin = roughness(project.layers.get(object.layerId));
    return boxToWorld(transformOf(object), {
        min: min.map((value) => value - margin),
        max: max.map((value) => value + margin),
    });
}

/**
 * Where all that a picture shows lies, with pushes and roughening and less cuts, or null for nothing.
 * Its `tiers` are a stack of boxes about `centre`, which hug a house on a lawn as one box cannot.
 */
export function subjectOf(project) {
    const boxes = renderedObjects(project)
        .map((object) => objectBox(project, object))
        .filter((box) => box !== null);
    if (boxes.length === 0) return null;
    const whole = boxes.reduce(joinBoxes);
    const centre = boxCentre(whole);
    const level = (tier) => whole.min[1] + ((whole.max[1] - whole.min[1]) * tier) / TIERS;
    const tiers = [];
    for (let tier = 0; tier < TIERS; tier++) {
        const inside = boxes.filter(
            ({ min, max }) => min[1] < level(tier + 1) && max[1] > level(tier),
        );
        if (inside.length === 0) continue;
        const { min, max } = inside.reduce(joinBoxes);
        tiers.push({
            min: subtract([min[0], level(tier), min[2]], centre),
            max: subtract([max[0], level(tier + 1), max[2]], centre),
        });
    }
    return { centre, tiers, groundHeight: whole.min[1] };
}

/** The subject with its shadow on the ground, which looks wrong cut off on a clear background. */
export function withShadow(subject, sunTurn) {
    const sun = sunDirection(sunTurn);
    const floor = subject.groundHeight - subject.centre[1];
    const shadows = subject.tiers.map((tier) => {
        const [min, max] = [tier.min, tier.max].map((corner) => subtract(corner, [0, floor, 0]));
        const { min: low, max: high } = footprint(sun, { min, max }, 0);
        return { min: [low[0], floor, low[1]], max: [high[0], floor, high[1]] };
    });
    return { ...subject, tiers: [...subject.tiers, ...shadows] };
}
