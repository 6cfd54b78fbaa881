import { NO_FEEDBACK, useFeedbackStore } from '../../../data/store/feedbackStore.js';
import { mirrorAxes, useMirrorStore } from '../../../data/store/mirrorStore.js';
import { mirrorSpans, reflectionsOf, reflectPoints } from '../../../engine/mirror/planes.js';
import { boxCorners } from '../../../engine/project/bounds.js';

export const YELLOW = [1, 0.92, 0.1, 1];
export const RED = [1, 0.3, 0.25, 1];
export const WHITE = [1, 1, 1, 0.9];

/** The twelve edges of a box, as a flat list of line ends. */
export function boxLines(box) {
    const corners = boxCorners(box);
    const lines = [];
    for (let index = 0; index < 8; index++) {
        for (const bit of [1, 2, 4]) {
            if (!(index & bit)) lines.push(...corners[index], ...corners[index | bit]);
        }
    }
    return lines;
}

/** A flat list of points moved by `offset`, which may be null. */
export const shiftPoints = (points, offset) =>
    offset === null ? points : points.map((value, at) => value + offset[at % 3]);

/** An overlay's lines and points, with their images under Mirror. */
function withImages(project, { objectId, lines = [], points = [] }) {
    const reflections = useMirrorStore.getState().isObeyed ? reflectionsOf(mirrorAxes()) : [];
    if (reflections.length === 0 || !project.objects.has(objectId)) return null;
    const spans = mirrorSpans(project, objectId);
    const all = (own) => own.concat(...reflections.map((axes) => reflectPoints(own, axes, spans)));
    return { lines: all(lines), points: all(points) };
}

/** Shows what the tool is about to act on. */
export const highlight = ({ scene, document }, overlay) =>
    scene.setOverlay('tool', {
        colour: YELLOW,
        width: 2,
        ...overlay,
        ...withImages(document.project, overlay),
    });

export function clearHighlight(stage) {
    stage.scene.setOverlay('tool', null);
    useFeedbackStore.setState(NO_FEEDBACK);
}
