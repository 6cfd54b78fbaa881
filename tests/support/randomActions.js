// Every kind of edit, chosen at random. It imports nothing of Node's, so it also runs on Hermes.
import { MATERIALS } from '../../engine/project/palette.js';
import { objectsInOrder } from '../../engine/project/project.js';
import { Refusal } from '../../engine/Refusal.js';
import { storedCells } from './projects.js';
import { ARRANGING } from './randomActions/arranging.js';
import { PAINTING } from './randomActions/painting.js';
import { SHAPING } from './randomActions/shaping.js';
import { finish } from './treeEdits.js';

/**
 * What an action works on. It makes at most one step.
 *
 * @typedef {object} RandomModel
 * @property {object} document
 * @property {object} project
 * @property {string} objectId
 * @property {object} random
 * @property {number[][]} cells - The object's.
 * @property {number[]} axes - Mirror's.
 * @property {() => number[]} someCell - One of `cells`, or if there are none, one where chunks meet.
 * @property {() => object} someColour
 * @property {(kind: string, command: Function) => *} run - Makes a step of a command or a job.
 */

const ACTIONS = {
    ...SHAPING,
    ...PAINTING,
    ...ARRANGING,
    undo: ({ document }) => document.undo(),
    redo: ({ document }) => document.redo(),
};

export const ACTION_KINDS = Object.keys(ACTIONS);

const COMMON_KINDS = 'place place place nudge nudge blocks blocks tree tree tree undo undo';
const WEIGHTED_KINDS = [...ACTION_KINDS, ...COMMON_KINDS.split(' ')];

function randomModel(document, random) {
    const { project } = document;
    const objectId = random.pick(objectsInOrder(project))?.id;
    // Sorted, since the order of chunks depends on how far a cancelled job had got.
    const cells = objectId === undefined ? [] : storedCells({ project, objectId }).sort();
    return {
        document,
        project,
        objectId,
        random,
        cells,
        axes: random.pick([[], [], [], [], [0], [1], [2], [0, 2], [0, 1, 2]]),
        someCell: () => random.pick(cells) ?? [0, 1, 2].map(() => random.between(-2, 0)),
        someColour: () => ({
            rgb: random.between(0, 40) * 0x051703,
            material: random.pick(MATERIALS),
            emissiveStrength: random.between(1, 3) / 2,
        }),
        run: (kind, command) => document.run(kind, (edit) => finish(command(edit))),
    };
}

/**
 * Tries one action, of the `wanted` kind or any. Gives its kind if it made, undid or redid a step or
 * set an extra, and otherwise null.
 */
export function randomAction(document, random, wanted = random.pick(WEIGHTED_KINDS)) {
    const model = randomModel(document, random);
    const kind = model.objectId === undefined ? 'tree' : wanted;
    let hasChanged = false;
    const unsubscribers = [
        document.subscribe(({ type }) => (hasChanged ||= type !== 'cancel' && type !== 'draft')),
        document.subscribeExtras(() => (hasChanged = true)),
    ];
    try {
        ACTIONS[kind](model);
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
    }
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    return hasChanged ? kind : null;
}
