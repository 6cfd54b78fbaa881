import {
    activateObject,
    selectActiveObject,
    useEditorStore,
} from '../../../data/store/editorStore.js';
import { showToast } from '../../../data/store/toastStore.js';
import { currentColour, noteColourUsed } from '../../../data/store/toolStore.js';
import { countCutCells } from '../../../engine/cuts/cuts.js';
import { boxSize } from '../../../engine/project/bounds.js';
import { isShown } from '../../../engine/project/project.js';
import { Refusal } from '../../../engine/Refusal.js';
import { placing } from '../../../engine/sculpt/place.js';
import MaterialReminder from '../Colour/MaterialReminder.js';
import SwatchBar from '../Colour/SwatchBar.js';
import PlaceOverlay from '../Stage/PlaceOverlay.js';
import { addNumberedObject } from '../treeEdits.js';
import { boxGesture } from './boxGesture.js';
import { placeOrOffer } from './keepSquare.js';
import { placeStart } from './placeStart.js';
import { YELLOW } from './highlight.js';
import { highlightCell } from './rectangle.js';
import { buildableObjects } from './buildableObjects.js';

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

function objectFor(edit) {
    const object = edit.project.objects.get(objectToBuild(edit));
    if (!isShown(edit.project, object)) throw new Refusal('editor.hidden', { name: object.name });
    return object.id;
}

function* command(edit, objectId, box) {
    yield* placeOrOffer(edit, objectId, (own, id) =>
        placing(own, id, box, own.colourIndex(currentColour())),
    );
    checkCuts(edit.project, objectId, box);
}

function onDone(objectId) {
    activateObject(objectId);
    noteColourUsed();
}

const RULES = { kind: 'place', colour: YELLOW, objectFor, command, onDone };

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
    mirrors: true,
    hover(stage, pointer, hit) {
        const start = placeStart(stage, pointer, hit);
        if (start) highlightCell(stage, start, YELLOW);
    },
    gesture: (stage, pointer, hit) =>
        boxGesture(stage, pointer, placeStart(stage, pointer, hit), RULES),
    Options: SwatchBar,
    Reminders: MaterialReminder,
    Overlay: PlaceOverlay,
};
