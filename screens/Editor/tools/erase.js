import { erasing } from '../../../engine/sculpt/erase.js';
import HeightArrow from '../Stage/HeightArrow.js';
import { boxGesture } from './boxGesture.js';
import { buildableObjects } from './buildableObjects.js';
import { RED } from './highlight.js';
import { highlightCell, startOnFace } from './rectangle.js';

const RULES = { kind: 'erase', colour: RED, command: erasing };

export default {
    id: 'erase',
    name: 'editor.tools.erase',
    icon: 'erase',
    hint: 'editor.hints.erase',
    targets: buildableObjects,
    mirrors: true,
    hover(stage, pointer, hit) {
        if (hit) highlightCell(stage, hit, RED);
    },
    gesture: (stage, pointer, hit) =>
        boxGesture(stage, pointer, hit && startOnFace(stage.document.project, hit), RULES),
    Overlay: HeightArrow,
};
