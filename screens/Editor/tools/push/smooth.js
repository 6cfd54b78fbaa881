import { mirrorAxes, useMirrorStore } from '../../../../data/store/mirrorStore.js';
import { explain, showToast } from '../../../../data/store/toastStore.js';
import { beginLiveEdit } from '../../../../engine/history/liveEdit.js';
import { checkBlocksLock } from '../../../../engine/history/locks.js';
import { directionToLocal, transformOf } from '../../../../engine/project/transform.js';
import {
    createBrushStroke,
    LEAST_RADIUS,
    MOST_RADIUS,
    smoothingBrush,
    squaringBrush,
} from '../../../../engine/smooth/brush.js';
import { add, clamp, length, subtract, times } from '../../../../engine/vector.js';
import { cameraBasis, pointsPerBlock, toScreen } from '../../../../viewport/camera.js';
import { clearHighlight, highlight } from '../highlight.js';
import { usePushSettings } from './settings.js';
import SmoothOptions from './SmoothOptions.js';

// The brush keeps its size on screen, so zooming in makes it finer.
const RADIUS_POINTS = 48;
// The gap between dabs, in radii, and between the points at which a drag is sampled.
const DAB_SPACING = 1 / 3;
const SAMPLE_POINTS = 12;
const RING_SIDES = 24;

const SMOOTH = { kind: 'smooth', createBrush: smoothingBrush, nothing: 'smooth.nothingHere' };
const SQUARE_UP = { kind: 'squareUp', createBrush: squaringBrush, nothing: 'smooth.nothingPushed' };

/** Outlines the brush where it touches, and gives its radius in the object's blocks. */
function showBrush(stage, { objectId, local, world }) {
    const transform = transformOf(stage.document.project.objects.get(objectId));
    const { depth } = toScreen(stage.camera(), stage.size(), world);
    const blocks = RADIUS_POINTS / pointsPerBlock(stage.size(), depth) / transform.scale;
    const radius = clamp(blocks, LEAST_RADIUS, MOST_RADIUS);
    const { right, up } = cameraBasis(stage.camera());
    const lines = Array.from({ length: 2 * RING_SIDES }, (_, end) => {
        const angle = (((end + 1) >> 1) * 2 * Math.PI) / RING_SIDES;
        const outward = add(times(right, Math.cos(angle)), times(up, Math.sin(angle)));
        return add(local, times(directionToLocal(transform, outward), radius));
    }).flat();
    highlight(stage, { objectId, lines, onTop: true });
    return radius;
}

function gesture(stage, origin, hit) {
    if (hit === null) return null;
    const { document } = stage;
    const { project } = document;
    const object = project.objects.get(hit.objectId);
    checkBlocksLock(project, object);
    useMirrorStore.setState({ objectId: object.id });
    const { kind, createBrush, nothing } = usePushSettings.getState().squaresUp
        ? SQUARE_UP
        : SMOOTH;
    const stroke = createBrushStroke(project, object.id, createBrush, mirrorAxes());
    const live = beginLiveEdit(document, kind, stroke.apply, { start: 0, onRefusal: explain });
    let lastPointer = origin;
    let lastCentre = null;

    function touch(at) {
        const radius = showBrush(stage, at);
        if (lastCentre && length(subtract(at.local, lastCentre)) < radius * DAB_SPACING) return;
        lastCentre = at.local;
        live.show(stroke.add(at.local, radius));
    }

    function move(pointer) {
        const from = lastPointer;
        const count = Math.ceil(Math.hypot(pointer.x - from.x, pointer.y - from.y) / SAMPLE_POINTS);
        for (let step = 1; step <= count; step++) {
            const along = (side) => from[side] + ((pointer[side] - from[side]) * step) / count;
            const at = stage.pick({ x: along('x'), y: along('y') }, [object]);
            if (at !== null) touch(at);
        }
        lastPointer = pointer;
    }

    function tellOutcome(hasChanged) {
        if (stroke.hasMissedImage()) showToast('mirror.missed');
        else if (hasChanged) return;
        else if (createBrush === squaringBrush && stroke.hasMetAny())
            showToast('smooth.cannotSquare');
        else showToast(nothing);
    }

    touch(hit);
    return {
        drags: 'now',
        move,
        release(pointer) {
            move(pointer);
            clearHighlight(stage);
            live.commit().then(tellOutcome, explain);
        },
        cancel() {
            clearHighlight(stage);
            live.cancel();
        },
    };
}

export default {
    id: 'smooth',
    name: 'smooth.name',
    hint: () => [usePushSettings.getState().squaresUp ? 'smooth.squareUpHint' : 'smooth.hint'],
    enter: () => usePushSettings.setState({ squaresUp: false }),
    gesture,
    hover(stage, pointer, hit) {
        if (hit) showBrush(stage, hit);
    },
    Options: SmoothOptions,
};
