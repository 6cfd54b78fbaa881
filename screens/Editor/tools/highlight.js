import { NO_FEEDBACK, useFeedbackStore } from '../../../data/store/feedbackStore.js';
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

/** Shows what the tool is about to act on. */
export const highlight = (stage, overlay) =>
    stage.scene.setOverlay('tool', { colour: YELLOW, width: 2, ...overlay });

export function clearHighlight(stage) {
    stage.scene.setOverlay('tool', null);
    useFeedbackStore.setState(NO_FEEDBACK);
}
