// Every kind of edit, chosen at random. It imports nothing of Node's, so it also runs on Hermes.
import { runToEnd } from '../../engine/jobs.js';
import * as paint from '../../engine/paint/index.js';
import { MATERIALS, paletteIndex } from '../../engine/project/palette.js';
import { objectsInOrder } from '../../engine/project/project.js';
import { directionToWorld, toWorld, transformOf } from '../../engine/project/transform.js';
import { Refusal } from '../../engine/Refusal.js';
import { add, normalise, times } from '../../engine/vector.js';
import { erase, place, randomSculpt } from './pushes.js';
import { randomTreeEdit } from './treeEdits.js';
import { setBlock } from './projects.js';

// Eight chunks meet inside this box, and most of it is at negative coordinates.
const BOX = { min: [-2, -2, -2], max: [1, 1, 1] };
const LETTER = { width: 3, height: 3, bits: [1, 1, 1, 0, 1, 0, 0, 1, 0] };

const randomColour = (random) => ({
    rgb: random.between(0, 40) * 0x051703,
    material: random.pick(MATERIALS),
    emissiveStrength: random.between(1, 3) / 2,
});

const randomCell = (random) => BOX.min.map((low, axis) => random.between(low, BOX.max[axis] - 1));

function randomBox(random) {
    const min = randomCell(random);
    return { min, max: min.map((low) => low + random.between(1, 2)) };
}

const randomPoint = (random) => ({ x: random.between(-20, 20), y: random.between(-20, 20) });

/** Looks at the object from a random slant, at 16 points a block. */
function randomView({ project, objectId, random }) {
    const transform = transformOf(project.objects.get(objectId));
    const slant = normalise([0.5, 0.6, 1].map((part) => part * random.pick([-1, 1])));
    const rayAt = ({ x, y }) => ({
        origin: toWorld(transform, add([x / 16 - 0.5, -y / 16 - 0.5, -0.5], times(slant, -9))),
        direction: directionToWorld(transform, slant),
    });
    return paint.viewportView(project, rayAt, [0, 1, 0]);
}

const randomSettings = (random) => ({
    colour: random.next() < 0.15 ? null : randomColour(random),
    size: random.between(1, 16),
    hardness: random.pick([1, 1, 0.5]),
    stencil: random.pick([
        null,
        null,
        { kind: 'speckle', density: 0.4, grain: paint.SPECKLE_GRAINS[0] },
    ]),
    mirror: random.pick([[], [], [0], [1, 2]]),
    opacity: random.pick([1, 1, 0.4]),
    shade: random.pick([null, null, ...paint.SHADES]),
    snap: random.next() < 0.5,
    wrap: random.next() < 0.5,
    fillMode: random.pick(paint.FILL_MODES),
});

function drag(begin, edit, model) {
    const { random } = model;
    const tool = begin(edit, randomView(model), randomSettings(random), randomPoint(random));
    tool.move(randomPoint(random));
    tool.end();
}

function letter(edit, model) {
    const { random } = model;
    const anchor = paint.anchorAt(randomView(model), randomPoint(random));
    if (anchor === null) return;
    paint
        .beginText(edit, { colour: randomColour(random) })
        .show(LETTER, anchor, random.between(0, 3));
}

function flood(edit, model) {
    const { random } = model;
    runToEnd(paint.fill(edit, randomView(model), randomSettings(random), randomPoint(random)));
}

function abandon(model) {
    const handle = model.document.begin('paint');
    try {
        drag(paint.beginStroke, handle.edit, model);
        setBlock(handle.edit, model.objectId, ...randomCell(model.random), model.grey);
    } finally {
        handle.cancel();
    }
}

const asStep = (kind, command) => (model) =>
    model.document.run(kind, (edit) => command(edit, model));

const ACTIONS = {
    place: (model) => place(model, randomBox(model.random)),
    erase: (model) => erase(model, randomBox(model.random)),
    push: (model) => randomSculpt(model, model.random, BOX),
    stroke: asStep('paint', (edit, model) => drag(paint.beginStroke, edit, model)),
    line: asStep('paint', (edit, model) => drag(paint.beginLine, edit, model)),
    oval: asStep('paint', (edit, model) => drag(paint.beginOval, edit, model)),
    fill: asStep('paint', flood),
    text: asStep('paint', letter),
    // Layers, objects, cuts and effects.
    tree: asStep('tree', (edit, { random }) => randomTreeEdit(edit, random)),
    abandon,
    undo: ({ document }) => document.undo(),
    redo: ({ document }) => document.redo(),
};

export const ACTION_KINDS = Object.keys(ACTIONS);

const WEIGHTED_KINDS = [...ACTION_KINDS, 'place', 'place', 'push', 'push', 'tree', 'tree', 'tree'];

/** Tries one action. Gives its kind if it made, undid or redid a step, and otherwise null. */
export function randomAction(document, random) {
    const { project } = document;
    const objectId = random.pick(objectsInOrder(project))?.id;
    const grey = paletteIndex(project.palette, randomColour(random));
    const kind = objectId === undefined ? 'tree' : random.pick(WEIGHTED_KINDS);
    let hasStepped = false;
    const unsubscribe = document.subscribe(({ type }) => (hasStepped ||= type !== 'cancel'));
    try {
        ACTIONS[kind]({ document, project, objectId, grey, random });
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
    }
    unsubscribe();
    return hasStepped ? kind : null;
}
