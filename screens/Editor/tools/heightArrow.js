import { create } from 'zustand';

import { i18n } from '../../../constants/index.js';
import { boxCentre } from '../../../engine/project/bounds.js';
import { directionToWorld, toWorld, transformOf } from '../../../engine/project/transform.js';
import { alongAxis } from '../../../engine/vector.js';
import { armAt, distanceToArm, GRAB_RADIUS } from './arms.js';
import {
    CLEAR_DRAG,
    constrain,
    MOST_BLOCKS_DRAGGED,
    pointsPerBlockStep,
} from './dragConstraint.js';
import { dragEdit } from './dragEdit.js';
import { boxLines, highlight } from './highlight.js';

// Place and Erase leave an arrow on the rectangle just made. Dragging it makes that a box.

const ALONG_ARROW = Math.cos(Math.PI / 6);

/** The `arrow`, or null, and whether it `isDragged`. */
export const useHeightArrow = create(() => ({ arrow: null, isDragged: false }));

export const hideArrow = () => useHeightArrow.setState({ arrow: null, isDragged: false });

/** The rectangle made `height` blocks thick, less its first `from` blocks. */
function layersOf({ box, axis, sign }, height, from = 0) {
    const [min, max] = [[...box.min], [...box.max]];
    min[axis] = sign > 0 ? box.min[axis] + from : box.max[axis] - height;
    max[axis] = min[axis] + height - from;
    return { min, max };
}

export function sizeText(arrow, height) {
    const { min, max } = layersOf(arrow, height);
    const sides = max.map((high, axis) => high - min[axis]);
    const inWorld = directionToWorld(arrow.transform, sides).map(Math.abs);
    return i18n.t('push.boxSize', { sides: inWorld });
}

/**
 * Puts the arrow on a `box` of cells, one thick along `axis`, to grow it the way of `sign`. The job
 * `command(edit, objectId, box)` fills or empties the further layers, as an edit of that `kind`.
 */
export function showArrow(project, arrow) {
    const { objectId, box, axis, sign } = arrow;
    const transform = transformOf(project.objects.get(objectId));
    const foot = toWorld(transform, boxCentre(box));
    const step = directionToWorld(transform, alongAxis(axis, sign * transform.scale));
    useHeightArrow.setState({ arrow: { ...arrow, transform, foot, step }, isDragged: false });
}

function beginDrag(stage, arrow, origin, direction) {
    const { kind, objectId, colour } = arrow;
    useHeightArrow.setState({ isDragged: true });
    const drag = {
        kind,
        objectId,
        command: (edit, height) => arrow.command(edit, objectId, layersOf(arrow, height, 1)),
        readout: (height) => sizeText(arrow, height),
        onStep(height) {
            const lines = boxLines(layersOf(arrow, height));
            highlight(stage, { objectId, lines, colour, width: 3, onTop: true });
        },
    };
    const range = { start: 1, least: 1, most: MOST_BLOCKS_DRAGGED };
    return dragEdit(
        stage,
        drag,
        constrain(origin, direction, pointsPerBlockStep(direction.points), range),
    );
}

/**
 * A gesture that drags the arrow, if the press is on it. A tap is still the tool's `own`, and so is
 * a held drag, unless it goes the way that the arrow points.
 */
export function withHeightArrow(stage, origin, own) {
    const { arrow } = useHeightArrow.getState();
    const arm = arrow && armAt(stage.camera(), stage.size(), arrow.foot, arrow.step);
    if (!arm || distanceToArm(arm, origin) > GRAB_RADIUS) return own;
    let isHeld = false;
    let rest = null;

    function choose(dx, dy) {
        const cosine = (dx * arm.direction.x + dy * arm.direction.y) / Math.hypot(dx, dy);
        if (isHeld && cosine < ALONG_ARROW) return own;
        own?.cancel();
        return beginDrag(stage, arrow, origin, arm.direction);
    }

    function move(pointer) {
        const [dx, dy] = [pointer.x - origin.x, pointer.y - origin.y];
        if (rest === null && Math.hypot(dx, dy) >= CLEAR_DRAG) rest = choose(dx, dy);
        rest?.move(pointer);
    }

    function end(finish) {
        useHeightArrow.setState({ isDragged: false });
        if (rest ?? own) finish(rest ?? own);
    }

    return {
        drags: 'now',
        hold() {
            isHeld = rest === null && own !== null;
            if (isHeld) own.hold();
        },
        move,
        release(pointer) {
            move(pointer);
            end((gesture) => gesture.release(pointer));
        },
        cancel: () => end((gesture) => gesture.cancel()),
    };
}
