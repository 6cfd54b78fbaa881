import { transformOf } from '../../../engine/project/transform.js';
import { eraseBlocks } from '../../../engine/sculpt/erase.js';
import { RED } from './highlight.js';
import { highlightCell, rectangleGesture } from './rectangle.js';
import { buildableObjects } from './buildableObjects.js';

export default {
    id: 'erase',
    name: 'editor.tools.erase',
    icon: 'erase',
    hint: 'editor.hints.erase',
    targets: buildableObjects,
    hover(stage, pointer, hit) {
        if (hit) highlightCell(stage, hit, RED);
    },
    gesture(stage, pointer, hit) {
        if (hit === null) return null;
        const { objectId, cell, face, local } = hit;
        const transform = transformOf(stage.document.project.objects.get(objectId));
        const start = { objectId, transform, cell, axis: face >> 1, level: local[face >> 1] };
        return rectangleGesture(stage, start, RED, (box) =>
            stage.document.run('erase', (edit) => eraseBlocks(edit, objectId, box)),
        );
    },
};
