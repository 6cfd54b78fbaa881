import * as selected from '../../../engine/blocks/blockSelection.js';
import { joinedMask } from '../../../engine/blocks/joinedMask.js';
import { BLOCK_LIMIT, boxMask, colourMask } from '../../../engine/blocks/mask.js';
import { flipInPlace, translation, turnInPlace } from '../../../engine/geometry/orientation.js';
import { runToEnd } from '../../../engine/jobs.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { volumeOf } from '../../../engine/project/project.js';
import { storedShape } from '../../../engine/project/shape.js';
import { addObjectsFrom } from '../../../engine/tree/addFrom.js';
import { duplicateObjects } from '../../../engine/tree/duplicate.js';
import { flipObjects } from '../../../engine/tree/flip.js';
import { mergeObjects } from '../../../engine/tree/merge.js';
import { deleteObjects } from '../../../engine/tree/objects.js';
import { turnObjects } from '../../../engine/tree/placement.js';
import { openSpans } from '../projects.js';
import { push } from '../pushes.js';
import { randomTreeEdit } from '../treeEdits.js';

// Past this nothing large is copied, so that the checks stay quick.
const MOST_BLOCKS = 200;

// By document, the selection that its last step left, which may be floating.
const lastSelections = new WeakMap();

const someOffset = (random) => [0, 1, 2].map(() => random.between(-2, 2));

function someBlocks({ document, project, objectId, random, cells, someCell }) {
    const last = lastSelections.get(document);
    const holds = last?.blocks?.mask && project.objects.has(last.blocks.objectId);
    if (holds && volumeOf(project, last.blocks.objectId).revision === last.revision)
        return last.blocks;
    if (cells.length === 0) return null;
    const [volume, cell] = [volumeOf(project, objectId), someCell()];
    const search = random.pick([
        boxMask(volume, { min: cell, max: cell.map((low) => low + random.between(1, 3)) }),
        colourMask(volume, storedShape(project, objectId).colour(...cell)),
        joinedMask(project, objectId, cell, { limit: BLOCK_LIMIT }),
    ]);
    const mask = runToEnd(search);
    return mask && runToEnd(selected.selectBlocks(objectId, mask));
}

/** Does a few things to some selected blocks in one edit, showing each as a drag does. */
function arrangeBlocks(model) {
    const { document, project, random, someColour } = model;
    let blocks = someBlocks(model);
    const handle = document.begin('blocks');
    try {
        for (let count = random.between(1, 3); count > 0 && blocks?.mask; count--) {
            const [command, argument] = random.pick([
                [selected.moveBlocks, translation(someOffset(random))],
                [selected.moveBlocks, flipInPlace(blocks.bounds, random.between(0, 2))],
                [selected.moveBlocks, turnInPlace(blocks.bounds, random.between(0, 2))],
                [selected.duplicateBlocks, translation(someOffset(random))],
                [selected.recolourBlocks, someColour()],
                random.pick([[selected.splitOffBlocks, 'Part'], [selected.removeSelectedBlocks]]),
            ]);
            blocks = runToEnd(command(handle.edit, blocks, argument));
            handle.show();
        }
        if (random.next() < 0.15 || !handle.finish() || !blocks?.mask) return;
        const { revision } = volumeOf(project, blocks.objectId);
        lastSelections.set(document, { blocks, revision });
    } finally {
        handle.cancel();
    }
}

function arrangeObjects({ project, objectId, random, run }) {
    const others = [...project.objects.keys()].filter(
        (id) => id !== objectId && random.next() < 0.4,
    );
    const ids = [objectId, ...others];
    const [command, ...args] = random.pick([
        [
            blockCount(project) > MOST_BLOCKS ? deleteObjects : duplicateObjects,
            ids,
            someOffset(random),
        ],
        [flipObjects, ids, random.between(0, 2)],
        [turnObjects, ids, 1],
        ...(others.length > 0 ? [[mergeObjects, objectId, others]] : []),
    ]);
    run('objects', (edit) => command(edit, ...args));
}

/** Another project: a painted ramp, with a palette of its own. */
function openRamp({ someColour }) {
    const ramp = openSpans([-1, -1, -1, 1, 0, 0]);
    push(ramp, [0, -1, -1], '+x+y y8');
    ramp.document.run('paint', (edit) =>
        edit.draftTile(ramp.objectId, 0, -1, -1, 2).texels.fill(edit.colourIndex(someColour()), 99),
    );
    return ramp.project;
}

function addFrom(model) {
    const { project, objectId, run } = model;
    const source = openRamp(model);
    run('addFrom', (edit) => addObjectsFrom(edit, source, project.objects.get(objectId).layerId));
}

export const ARRANGING = {
    blocks: arrangeBlocks,
    objects: arrangeObjects,
    addFrom,
    // Layers, objects, cuts and effects.
    tree: ({ random, run }) => run('tree', (edit) => randomTreeEdit(edit, random)),
};
