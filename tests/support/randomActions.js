// Every kind of edit, chosen at random. It imports nothing of Node's, so it also runs on Hermes.
import { TILE_TEXELS } from '../../engine/project/lattice.js';
import { MATERIALS, paletteIndex } from '../../engine/project/palette.js';
import { storedShape } from '../../engine/project/shape.js';
import { Refusal } from '../../engine/Refusal.js';
import { setCutter, toggleCutTarget } from '../../engine/tree/cutters.js';
import * as effects from '../../engine/tree/effects.js';
import * as layers from '../../engine/tree/layers.js';
import * as objects from '../../engine/tree/objects.js';
import { moveObjects, setScale, turnObject } from '../../engine/tree/placement.js';
import { changeLayer, changeObject } from '../../engine/tree/records.js';
import { erase, place, randomSculpt } from './pushes.js';

// Eight chunks meet inside this box, and most of it is at negative coordinates.
const BOX = { min: [-2, -2, -2], max: [1, 1, 1] };
const NAMES = ['Wall', 'Café "Ünï"', 'a/b\\c', '屋根 🏠', '{{name}}'];

const randomColour = (project, random) =>
    paletteIndex(project.palette, {
        rgb: random.between(0, 40) * 0x051703,
        material: random.pick(MATERIALS),
        emissiveStrength: random.between(1, 3) / 2,
    });

const randomCell = (random) => BOX.min.map((low, axis) => random.between(low, BOX.max[axis] - 1));

function randomBox(random) {
    const min = randomCell(random);
    return { min, max: min.map((low) => low + random.between(1, 2)) };
}

function paintFaces(edit, { project, objectId, random }) {
    const { has } = storedShape(project, objectId);
    const pattern = new Uint16Array(TILE_TEXELS).fill(randomColour(project, random), 0, 48);
    for (let count = 0; count < 6; count++) {
        const face = [...randomCell(random), random.between(0, 5)];
        if (!has(...face)) continue;
        if (count % 2 === 0) edit.setTile(objectId, ...face, pattern);
        else edit.draftTile(objectId, ...face).texels[random.between(0, 255)] = pattern[0];
    }
}

function changeEffect(edit, { project, layerId, random }) {
    const effect = random.pick(project.layers.get(layerId).effects);
    if (effect === undefined) return;
    const param = effect.type === 'bevel' ? 'radius' : 'amplitude';
    random.pick([
        () => effects.setEffectParam(edit, layerId, effect.id, param, random.between(0, 25) / 100),
        () => effects.setEffectEnabled(edit, layerId, effect.id, !effect.enabled),
        () => effects.reorderEffect(edit, layerId, effect.id, random.pick([-1, 1])),
        () => effects.removeEffect(edit, layerId, effect.id),
    ])();
}

// Mostly shown and unlocked, or little else would get done.
const randomFlags = ({ next }) => ({ visible: next() < 0.8, locked: next() < 0.2 });

const COMMANDS = {
    paintFaces,
    addLayer: (edit, { name }) => layers.addLayer(edit, name),
    renameLayer: (edit, { layerId, name }) => layers.renameLayer(edit, layerId, name),
    reorderLayer: (edit, { layerId, steps }) => layers.reorderLayer(edit, layerId, steps),
    deleteLayer: (edit, { layerId }) => layers.deleteLayer(edit, layerId),
    flagLayer: (edit, { layerId, random }) => changeLayer(edit, layerId, randomFlags(random)),
    addObject: (edit, { layerId, name }) => objects.addObject(edit, layerId, name),
    renameObject: (edit, { objectId, name }) => objects.renameObject(edit, objectId, name),
    reorderObject: (edit, { objectId, steps }) => objects.reorderObject(edit, objectId, steps),
    changeLayer: (edit, { objectId, layerId }) =>
        objects.moveObjectToLayer(edit, objectId, layerId),
    deleteObject: (edit, { objectId }) => objects.deleteObject(edit, objectId),
    flagObject: (edit, { objectId, random }) => changeObject(edit, objectId, randomFlags(random)),
    move: (edit, { objectId, random }) => moveObjects(edit, [objectId], randomCell(random)),
    turn: (edit, { objectId, random }) => turnObject(edit, objectId, random.between(0, 2)),
    scale: (edit, { objectId, random }) => setScale(edit, objectId, random.pick([0.5, 1, 2])),
    cut: (edit, { objectId, otherId }) => toggleCutTarget(edit, objectId, otherId),
    stopCutting: (edit, { objectId }) => setCutter(edit, objectId, false),
    addEffect: (edit, { layerId, random }) =>
        effects.addEffect(edit, layerId, random.pick(['bevel', 'roughen'])),
    changeEffect,
};

// These begin and end their own edits.
const GESTURES = {
    place: (model) => place(model, randomBox(model.random)),
    erase: (model) => erase(model, randomBox(model.random)),
    push: (model) => randomSculpt(model, model.random, BOX),
    abandon(model) {
        const handle = model.document.begin('paint');
        try {
            paintFaces(handle.edit, model);
            handle.edit.setBlock(model.objectId, ...randomCell(model.random), model.grey);
        } finally {
            handle.cancel();
        }
    },
    undo: ({ document }) => document.undo(),
    redo: ({ document }) => document.redo(),
};

const COMMON = ['place', 'place', 'push', 'push', 'push', 'paintFaces', 'paintFaces', 'undo'];

export const ACTION_KINDS = [...Object.keys(COMMANDS), ...Object.keys(GESTURES)];

/** Tries one action, which makes at most one step. Gives its kind, or null if it was refused. */
export function randomAction(document, random) {
    const { project } = document;
    const objectIds = project.layerOrder.flatMap((id) => project.layers.get(id).objectOrder);
    const model = {
        document,
        project,
        random,
        layerId: random.pick(project.layerOrder),
        objectId: random.pick(objectIds),
        otherId: random.pick(objectIds),
        name: random.pick(NAMES),
        steps: random.pick([-1, 1]),
        grey: randomColour(project, random),
    };
    let kind = random.pick(random.next() < 0.5 ? COMMON : ACTION_KINDS);
    if (objectIds.length === 0) kind = project.layerOrder.length === 0 ? 'addLayer' : 'addObject';
    try {
        if (kind in GESTURES) GESTURES[kind](model);
        else document.run(kind, (edit) => COMMANDS[kind](edit, model));
        return kind;
    } catch (error) {
        if (error instanceof Refusal) return null;
        throw error;
    }
}
