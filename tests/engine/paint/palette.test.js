import assert from 'node:assert/strict';
import test from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import { prepareRoom } from '../../../engine/history/colourSlots.js';
import { watchColours } from '../../../engine/history/colourWatch.js';
import { runInSlices } from '../../../engine/jobs.js';
import { pickColour } from '../../../engine/paint/index.js';
import { channelsOf } from '../../../engine/project/colour.js';
import {
    colourKey,
    MATERIALS,
    PALETTE_LIMIT,
    paletteIndex,
} from '../../../engine/project/palette.js';
import { storedShape } from '../../../engine/project/shape.js';
import { at, boxes, CENTRE, drag, fromFront, paintedTexels } from '../../support/painting.js';
import { setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { rigScene } from '../../support/sceneRig.js';
import { letWritesFinish, restart, storeAndOpen } from '../../support/storage.js';

const GLASS = { rgb: 0x88ccff, material: 'glass', emissiveStrength: 0 };

/** As an old project can be: no entry is left, and none of these is shown. */
function withFullPalette(model) {
    const { palette } = model.project;
    for (let rgb = 0; palette.entries.length < PALETTE_LIMIT; rgb++) paletteIndex(palette, { rgb });
    return model;
}

const picture = (model) =>
    paintedTexels(model)
        .map(({ name, colour }) => `${name} ${colourKey(colour)}`)
        .join();

test('with a full palette, strokes, undo and redo give what they give in a new project', () => {
    const results = [boxes('0,0,0 2,1,1'), withFullPalette(boxes('0,0,0 2,1,1'))].map((model) => {
        const random = seededRandom(3);
        const { document, project } = model;
        const point = () => at(random.between(-15, 15), random.between(-7, 7));
        const pictures = [];
        for (let step = 0; step < 120; step++) {
            const colour = { rgb: random.between(0, 0xffffff), material: random.pick(MATERIALS) };
            const settings = {
                colour,
                size: 12,
                hardness: random.pick([0, 0, 1]),
                opacity: random.pick([1, 0.4]),
                shade: random.pick([null, null, 'darken']),
            };
            drag(model, fromFront(project, [1, 0.5, 1]), settings, [point(), point()]);
            for (let back = random.pick([0, 0, 0, 1, 3]); back > 0; back--) document.undo();
            if (random.next() < 0.3) document.redo();
            // Any edit may set off a census, which must leave what the history needs.
            if (step % 20 === 0) project.palette.unused = null;
            if (step % 8 === 0) pictures.push(picture(model));
        }
        while (document.undo())
            if (document.history.cursor % 8 === 0) pictures.push(picture(model));
        while (document.redo());
        return [...pictures, picture(model)];
    });
    results[0].forEach((expected, step) => assert.ok(results[1][step] === expected, `${step}`));
});

test('rewritten entries are stored, through a quit or a crash, and undone after it', async () => {
    const { project, objectId } = withFullPalette(boxes('0,0,0 2,1,1'));
    let app = await storeAndOpen(project);
    const shown = () => picture({ project: app.project, objectId });
    const pictures = [];
    for (const [step, isQuit] of [true, false].entries()) {
        pictures.push(shown());
        const settings = { colour: { ...GLASS, rgb: GLASS.rgb + step }, size: 14, hardness: 0 };
        drag(app, fromFront(app.project, [1, 0.5, 1]), settings, [at(4 * step, 0)]);
        const [painted, old] = [shown(), app];
        await (isQuit ? old.handle.close() : letWritesFinish());
        app = await restart(old.files.contents, old.id);
        await old.handle.close();
        assert.equal(shown(), painted);
    }
    for (const expected of pictures.reverse()) {
        await app.document.undo();
        assert.equal(shown(), expected);
    }
    await app.handle.close();
});

test("the renderer's palette follows rewritten entries, and their undo", async () => {
    const model = withFullPalette(boxes('0,0,0 1,1,1'));
    const sent = new Int32Array(4 * PALETTE_LIMIT);
    const onSend = (messages) =>
        messages.forEach(
            ({ type, first, words }) => type === 'palette' && sent.set(words, 4 * first),
        );
    const { scene } = rigScene(model.document, { onSend });
    const view = fromFront(model.project, [0.5, 0.5, 1]);
    const dab = () => drag(model, view, { colour: GLASS, size: 12, hardness: 0 }, [CENTRE]);
    const { entries } = model.project.palette;
    const isInStep = () => entries.every((entry, index) => (entry?.rgb ?? 0) === sent[4 * index]);
    for (const change of [() => null, dab, model.document.undo]) {
        change();
        for (let tries = 0; tries < 100 && !isInStep(); tries++) await pause(10);
        assert.ok(isInStep());
    }
    scene.dispose();
});

test('an entry that undo brings back is not handed out again', () => {
    const model = withFullPalette(boxes('0,0,0 2,1,1'));
    const view = () => fromFront(model.project, [1, 0.5, 1]);
    const dab = (rgb, x) => drag(model, view(), { colour: { rgb }, size: 4 }, [at(x, 0)]);
    // Both are in the palette, near its start, and the second hides the first.
    dab(2, -8);
    dab(3, -8);
    dab(0xabcdef, 8);
    model.document.undo();
    model.document.undo();
    for (let rgb = 0xff0000; rgb < 0xff0008; rgb++) dab(rgb, 8);
    assert.equal(pickColour(view(), at(-8, 0)).rgb, 2);
});

async function checkMerging(beforeStroke) {
    const model = withFullPalette(boxes('0,0,0 17,16,1'));
    const { document, project, objectId } = model;
    document.run('paint', (edit) => {
        for (let face = 0; face < 256; face++) {
            const texels = Uint16Array.from({ length: 256 }, (_, texel) => face * 256 + texel);
            edit.setTile(objectId, face & 15, face >> 4, 0, 4, texels);
        }
    });
    const shape = storedShape(project, objectId);
    const shown = () =>
        Array.from({ length: 256 }, (_, face) =>
            Array.from(
                shape.tile(face & 15, face >> 4, 0, 4),
                (it) => project.palette.entries[it]?.rgb ?? 0,
            ),
        ).flat();
    const before = shown();
    await beforeStroke(project);
    const view = fromFront(project, [16.5, 0.5, 1]);
    drag(model, view, { colour: GLASS }, [CENTRE]);
    assert.deepEqual(pickColour(view, CENTRE), GLASS);
    shown().forEach((rgb, texel) => {
        const old = channelsOf(before[texel]);
        assert.ok(channelsOf(rgb).every((value, channel) => Math.abs(value - old[channel]) <= 1));
    });
    document.undo();
    assert.deepEqual(shown(), before);
    const metal = { ...GLASS, material: 'metal' };
    document.run('place', (edit) => setBlock(edit, objectId, 20, 0, 0, edit.colourIndex(metal)));
    assert.deepEqual(project.palette.entries[shape.colour(20, 0, 0)], metal);
}

test('a model that shows 65,535 colours still takes a chosen one exactly, and barely changes', () =>
    checkMerging(() => null));

test('so it does with the merge planned ahead', () =>
    checkMerging((project) => runInSlices(prepareRoom(project))));

test('a full palette is counted between edits, and not while one is open', async () => {
    const model = withFullPalette(boxes('0,0,0 2,1,1'));
    const { document, project } = model;
    const stop = watchColours(document);
    const handle = document.begin('paint');
    await pause(5);
    assert.equal(project.palette.unused, null);
    handle.edit.setTile(model.objectId, 0, 0, 0, 4, new Uint16Array(256).fill(9));
    handle.finish();
    for (let tries = 0; tries < 500 && project.palette.unused === null; tries++) await pause(10);
    stop();
    const { flags, count } = project.palette.unused;
    assert.deepEqual([flags[9], flags[10], count], [0, 1, PALETTE_LIMIT - 3]);
});
