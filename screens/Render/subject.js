import { boxBetween, joinBoxes, volumeSummary } from '../../engine/project/bounds.js';
import { offsetAlong, STEPS } from '../../engine/project/lattice.js';
import { shownObjects, volumeOf } from '../../engine/project/project.js';
import { toWorld, transformOf } from '../../engine/project/transform.js';

function roughness({ effects }) {
    const enabled = effects.filter((effect) => effect.enabled);
    return enabled.reduce((sum, { params }) => sum + (params.amplitude ?? 0), 0);
}

function objectBox(project, object) {
    const volume = volumeOf(project, object.id);
    const { bounds } = volumeSummary(volume);
    if (bounds === null) return null;
    const min = [...bounds.min];
    const max = [...bounds.max];
    for (const { origin, offsets } of volume.chunks.values()) {
        offsets.forEach((offset, index) => {
            for (let axis = 0; axis < 3; axis++) {
                const corner = origin[axis] + ((index >> (5 * axis)) & 31);
                const pushed = corner + offsetAlong(offset, axis) / STEPS;
                if (pushed < min[axis]) min[axis] = pushed;
                if (pushed > max[axis]) max[axis] = pushed;
            }
        });
    }
    const margin = roughness(project.layers.get(object.layerId));
    const widened = (point, by) =>
        toWorld(
            transformOf(object),
            point.map((value) => value + by),
        );
    return boxBetween(widened(min, -margin), widened(max, margin));
}

/** The world box round all that a picture shows, pushes and roughening included, or null. */
export const subjectBox = (project) =>
    shownObjects(project)
        .filter(({ isCutter }) => !isCutter)
        .reduce((box, object) => joinBoxes(box, objectBox(project, object)), null);
