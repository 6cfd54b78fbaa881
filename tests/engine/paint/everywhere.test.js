import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitVolume } from '../../../engine/blocks/commitVolume.js';
import { runToEnd } from '../../../engine/jobs.js';
import { pickColour } from '../../../engine/paint/index.js';
import { forEachTexel } from '../../../engine/paint/surface/rows.js';
import { shownAt } from '../../../engine/paint/surface/surface.js';
import { createObject, volumeOf } from '../../../engine/project/project.js';
import { usedColours } from '../../../engine/project/usedColours.js';
import { forkVolume } from '../../../engine/project/volume.js';
import { changeObject } from '../../../engine/tree/records.js';
import {
    at,
    BLUE,
    boxes,
    CENTRE,
    drag,
    facesOf,
    fillAt,
    fromFront,
    lookAt,
    paintedNames,
    paintedTexels,
    RED,
} from '../../support/painting.js';
import { contentsOf, setBlock, storedCells } from '../../support/projects.js';
import { randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

const GREY = { rgb: 0x808080, material: 'matte', emissiveStrength: 0 };
const GLASS = { ...GREY, material: 'glass' };
const EVERYWHERE = { fillMode: 'everywhere' };
const STRIPES = { kind: 'stripes', width: 3, gap: 2, direction: 'diagonal' };

const nameOf = (colour) => Object.values(colour).join();

/** A pushed model with blocks and strokes of several colours, and a view onto it. */
function motleyModel(seed) {
    const model = randomPushedModel(seed);
    const random = seededRandom(seed);
    const cells = storedCells(model);
    model.document.run('place', (edit) => {
        for (const cell of cells) {
            const colour = random.pick([GREY, GREY, RED, BLUE, GLASS]);
            setBlock(edit, model.objectId, ...cell, edit.colourIndex(colour));
        }
    });
    const view = () =>
        lookAt(
            model.project,
            cells[0].map((along) => along + 0.5),
            [1, 2, 3],
        );
    const point = () => at(random.between(-30, 30), random.between(-30, 30));
    for (const colour of [RED, GREY, BLUE, GLASS]) {
        drag(model, view(), { colour, size: 6 }, [CENTRE, point(), point()]);
    }
    drag(model, view(), { colour: random.pick([RED, GREY, BLUE]), size: 2 }, [CENTRE]);
    return { ...model, view, random };
}

/** What each exposed texel shows, by its name. */
function shownTexels(model) {
    const shown = new Map();
    for (const face of facesOf(model)) {
        forEachTexel(face.geometry.visible, (texel) => {
            const colour = model.project.palette.entries[shownAt(face, texel)];
            shown.set(`${face.x},${face.y},${face.z} ${face.direction} ${texel}`, nameOf(colour));
        });
    }
    return shown;
}

function addCopy({ document, project, objectId }, name) {
    const { layerId } = project.objects.get(objectId);
    const copy = createObject(name, layerId, { position: [0, 0, -4 * project.objects.size] });
    document.run('add', (edit) => {
        const layer = project.layers.get(layerId);
        edit.setObject(copy.id, copy);
        edit.setLayer(layerId, { ...layer, objectOrder: [...layer.objectOrder, copy.id] });
        runToEnd(commitVolume(edit, copy.id, forkVolume(volumeOf(project, objectId))));
    });
    return copy.id;
}

test('Everywhere is a search and replace over blocks and paint, as one undo step', () => {
    for (let seed = 0; seed < 8; seed++) {
        const model = motleyModel(seed);
        const before = contentsOf(model.project);
        const from = nameOf(pickColour(model.view(), CENTRE));
        const colour = model.random.pick([GLASS, RED, BLUE, { ...RED, rgb: 0x123456 }]);
        const steps = model.document.history.cursor;
        fillAt(model, model.view(), { ...EVERYWHERE, colour, mirror: [0] });
        const pattern = new RegExp(`(?<=[",])${from}(?=[",])`, 'g');
        const expected = JSON.stringify(before).replace(pattern, nameOf(colour));
        assert.equal(JSON.stringify(contentsOf(model.project)), expected, `seed ${seed}`);
        if (from === nameOf(colour)) continue;
        assert.equal(model.document.history.cursor, steps + 1);
        model.document.undo();
        assert.deepEqual(contentsOf(model.project), before);
    }
});

test('a large model with little paint is recoloured by whole chunks, with the same result', () => {
    for (const colour of [RED, BLUE]) {
        const model = boxes('-3,0,0 36,12,1');
        const view = () => fromFront(model.project, [0.5, 0.5, 1]);
        model.document.run('place', (edit) =>
            setBlock(edit, model.objectId, 5, 5, 0, edit.colourIndex(RED)),
        );
        drag(model, view(), { colour: GREY }, [CENTRE, at(-20, 0)]);
        const before = JSON.stringify(contentsOf(model.project));
        fillAt(model, view(), { ...EVERYWHERE, colour });
        assert.equal(
            JSON.stringify(contentsOf(model.project)),
            before.replaceAll(nameOf(GREY), nameOf(colour)),
        );
        model.document.undo();
        assert.equal(JSON.stringify(contentsOf(model.project)), before);
    }
});

test('through a stencil it paints just where both the colour and the pattern are', () => {
    for (let seed = 0; seed < 4; seed++) {
        const model = motleyModel(seed);
        const colour = { ...RED, rgb: 0x123456 };
        const from = nameOf(pickColour(model.view(), CENTRE));
        const before = shownTexels(model);
        const pattern = new Set();
        for (const face of facesOf(model)) {
            const view = { ...model.view(), locate: () => ({ faceChart: face.faceCharts[0] }) };
            fillAt(model, view, { fillMode: 'face', colour, stencil: STRIPES });
        }
        shownTexels(model).forEach((shown, name) => shown === nameOf(colour) && pattern.add(name));
        const fresh = motleyModel(seed);
        fillAt(fresh, fresh.view(), { ...EVERYWHERE, colour, stencil: STRIPES });
        const expected = [...before].map(([name, shown]) => [
            name,
            shown === from && pattern.has(name) ? nameOf(colour) : shown,
        ]);
        assert.deepEqual([...shownTexels(fresh)], expected);
        assert.notDeepEqual(expected, [...before]);
    }
});

test('it reaches other objects, but spares locked and hidden ones and says so', () => {
    const model = boxes('0,0,0 40,40,1');
    const { project, document } = model;
    const [free, locked, hidden] = ['Free', 'Locked', 'Hidden'].map((name) => addCopy(model, name));
    document.run('change', (edit) => {
        changeObject(edit, locked, { locked: true });
        changeObject(edit, hidden, { visible: false });
    });
    const warnings = [];
    const warn = (code) => warnings.push(code);
    const view = () => fromFront(project, [0.5, 0.5, 1]);
    fillAt(model, view(), { ...EVERYWHERE, warn });
    const firstColours = contentsOf(project).objects.map(({ chunks }) => chunks[0].cells[1]);
    assert.deepEqual(firstColours, [RED, RED, GREY, GREY].map(nameOf));
    assert.equal(
        volumeOf(project, free).chunks.get(0),
        volumeOf(project, model.objectId).chunks.get(0),
    );
    fillAt(model, view(), { ...EVERYWHERE, warn });
    fillAt(model, view(), { ...EVERYWHERE, warn, colour: BLUE });
    assert.deepEqual(warnings, ['colours.spared', 'painting.nothingToFill']);

    document.run('change', (edit) => changeObject(edit, model.objectId, { locked: true }));
    assert.throws(() => fillAt(model, view(), EVERYWHERE), { code: 'common.locked' });
});

test('opacity mixes the new colour, and an edge stencil finds every outer edge', () => {
    const model = boxes('0,0,0 3,3,3', '5,0,0 6,1,1');
    const view = () => fromFront(model.project, [1.5, 1.5, 3]);
    fillAt(model, view(), { ...EVERYWHERE, opacity: 0.5 });
    assert.deepEqual(runToEnd(usedColours(model.project, 8)), [0xc04040]);
    assert.deepEqual(paintedNames(model), []);
    const stencil = { kind: 'edges', side: 'outer', width: 1 };
    fillAt(model, view(), { ...EVERYWHERE, stencil });
    assert.equal(paintedTexels(model).length, 6 * (4 * 47 + 4 * 15));
});

test('a shade through an edge stencil wears every colour of every object, as a tap on each would', () => {
    const wear = { shade: 'lighten', stencil: { kind: 'edges', side: 'outer', width: 2 } };
    const [whole, inTurn] = [0, 1].map(() => {
        const model = boxes('0,0,0 3,3,3', '5,0,0 6,1,1');
        const apart = () => fromFront(model.project, [5.5, 0.5, 1]);
        fillAt(model, apart(), { fillMode: 'blocks', colour: BLUE });
        return { ...model, apart, cube: () => fromFront(model.project, [1.5, 1.5, 3]) };
    });
    const copyId = addCopy(whole, 'Copy');
    fillAt(whole, whole.cube(), { ...EVERYWHERE, ...wear });
    for (const view of [inTurn.cube, inTurn.apart])
        fillAt(inTurn, view(), { fillMode: 'surface', ...wear });
    assert.equal(new Set(paintedTexels(inTurn).map(({ colour }) => colour.rgb)).size, 2);
    for (const objectId of [whole.objectId, copyId])
        assert.deepEqual(paintedTexels({ ...whole, objectId }), paintedTexels(inTurn));
});

test("the model's colours are its blocks', then its paint's from the commonest", () => {
    const model = boxes('0,0,0 2,1,1');
    const view = () => fromFront(model.project, [0.5, 0.5, 1]);
    drag(model, view(), { colour: { ...RED, rgb: 0x111111 }, size: 1 }, [CENTRE]);
    drag(model, view(), { colour: RED, size: 2 }, [CENTRE]);
    drag(model, view(), { colour: BLUE, size: 5 }, [at(16, 0)]);
    const used = (limit) => runToEnd(usedColours(model.project, limit));
    assert.deepEqual(used(8), [GREY.rgb, BLUE.rgb, RED.rgb]);
    assert.deepEqual(used(2), [GREY.rgb, BLUE.rgb]);
    fillAt(model, view(), { fillMode: 'blocks', colour: { ...RED, rgb: 0x222222 } });
    assert.deepEqual(used(8), [0x222222, BLUE.rgb, RED.rgb]);
});
