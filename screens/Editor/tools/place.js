import {
    activateObject,
    selectActiveObject,
    useEditorStore,
} from '../../../data/store/editorStore.js';
import { showToast } from '../../../data/store/toastStore.js';
import { currentColour, noteColourUsed } from '../../../data/store/toolStore.js';
import { countCutCells } from '../../../engine/cuts/cuts.js';
import { boxSize } from '../../../engine/project/bounds.js';
import { FACE_NORMALS } from '../../../engine/project/lattice.js';
import { createObject, isShown } from '../../../engine/project/project.js';
import {
    directionToLocal,
    directionToWorld,
    toLocal,
    toWorld,
    transformOf,
} from '../../../engine/project/transform.js';
import { Refusal } from '../../../engine/Refusal.js';
import { placeBlocks } from '../../../engine/sculpt/place.js';
import { add, clamp, length, subtract, times } from '../../../engine/vector.js';
import MaterialReminder from '../Colour/MaterialReminder.js';
import SwatchBar from '../Colour/SwatchBar.js';
import ActiveOutline from '../Stage/ActiveOutline.js';
import { addNumberedObject } from '../treeEdits.js';
import { YELLOW } from './highlight.js';
import { highlightCell, meetPlane, rectangleGesture } from './rectangle.js';
import { buildableObjects } from './buildableObjects.js';

const NUDGE = 1e-3;
// In camera distances: further off, the ground has faded out and a tap would lose the block.
const GROUND_REACH = 4;

/** The touched point on the face as it would be unpushed, so that a slope takes a block too. */
function faceSpot(project, { objectId, cell, face, local }) {
    const transform = transformOf(project.objects.get(objectId));
    const point = local.map((value, axis) =>
        axis === face >> 1
            ? cell[axis] + 1 - (face & 1)
            : clamp(value, cell[axis] + NUDGE, cell[axis] + 1 - NUDGE),
    );
    return {
        point: toWorld(transform, point),
        normal: directionToWorld(transform, FACE_NORMALS[face]),
    };
}

function groundSpot(stage, pointer) {
    const ray = stage.ray(pointer);
    const point = meetPlane(ray, 1, 0);
    const reach = Math.max(stage.camera().distance, Math.abs(ray.origin[1])) * GROUND_REACH;
    if (point === null) return null;
    if (!stage.camera().orthographic && length(subtract(point, ray.origin)) > reach) return null;
    return { point: [point[0], 0, point[2]], normal: [0, 1, 0] };
}

/** The active object's cell that lies against whatever was touched. */
function startCell(stage, pointer, hit) {
    const { project } = stage.document;
    const spot = hit ? faceSpot(project, hit) : groundSpot(stage, pointer);
    if (spot === null) return null;
    const object = project.objects.get(useEditorStore.getState().activeObjectId);
    const transform = transformOf(object ?? createObject('', null));
    const point = toLocal(transform, spot.point);
    const normal = directionToLocal(transform, spot.normal);
    const axis = normal.findIndex((value) => value !== 0);
    const cell = add(point, times(normal, NUDGE)).map(Math.floor);
    return { objectId: object?.id, transform, cell, axis, level: point[axis] };
}

/** With every object or layer deleted, Place starts a new one. */
function objectToBuild(edit) {
    const { activeLayerId, activeObjectId } = useEditorStore.getState();
    return activeObjectId ?? addNumberedObject(edit, activeLayerId);
}

/** Blocks in a cut would not show. Some may go there, so that a wall is whole if the cutter moves. */
function checkCuts(project, objectId, box) {
    const hidden = countCutCells(project, objectId, box);
    if (hidden === boxSize(box).reduce((cells, side) => cells * side))
        throw new Refusal('select.insideCut');
    if (hidden > 0) showToast('select.partlyInsideCut');
}

function place(edit, box) {
    const { project } = edit;
    const object = project.objects.get(objectToBuild(edit));
    if (!isShown(project, object)) throw new Refusal('editor.hidden', { name: object.name });
    placeBlocks(edit, object.id, box, edit.colourIndex(currentColour()));
    checkCuts(project, object.id, box);
    return object.id;
}

export default {
    id: 'place',
    name: 'editor.tools.place',
    icon: 'place',
    hint({ objects }) {
        const active = objects.get(useEditorStore.getState().activeObjectId);
        if (objects.size <= 1 || active === undefined) return ['editor.hints.place'];
        return ['editor.hints.placeInto', { name: active.name }];
    },
    enter: selectActiveObject,
    targets: buildableObjects,
    hover(stage, pointer, hit) {
        const start = startCell(stage, pointer, hit);
        if (start) highlightCell(stage, start, YELLOW);
    },
    gesture(stage, pointer, hit) {
        const start = startCell(stage, pointer, hit);
        if (start === null) return null;
        return rectangleGesture(stage, start, YELLOW, (box) => {
            activateObject(stage.document.run('place', (edit) => place(edit, box)));
            noteColourUsed();
        });
    },
    Options: SwatchBar,
    Reminders: MaterialReminder,
    Overlay: ActiveOutline,
};
