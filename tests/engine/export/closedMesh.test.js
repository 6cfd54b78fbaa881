import assert from 'node:assert/strict';
import { test } from 'node:test';

import { surfaceSize } from '../../../engine/formats/mesh/surfaceSize.js';
import { runToEnd } from '../../../engine/jobs.js';
import { FACE_NORMALS } from '../../../engine/project/lattice.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { cutShape } from '../../../engine/project/shape.js';
import { fillBox } from '../../../engine/project/volume.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { addObject } from '../../../engine/tree/objects.js';
import { add, times } from '../../../engine/vector.js';
import {
    assertClosed,
    assertNear,
    assertNoPointOnAnEdge,
    colourAt,
    exportAndRead,
    MESH_FORMATS,
} from '../../support/exportChecks.js';
import { bevel, roughen, shapedTriangles, withEffects } from '../../support/effectSurface.js';
import { openBoxes, storedCells, setBlock } from '../../support/projects.js';
import { surfaceTriangles } from '../../support/pushedSurface.js';
import { place, push, randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { areaOf, boxRound, openEdges, volumeWithin } from '../../support/triangles.js';

// The last two straddle chunk borders.
const ORIGINS = [
    [0, 0, 0],
    [-2, -1, -2],
    [30, 31, 62],
];
const COLOURS = [{ rgb: 0xff0000 }, { rgb: 0x00ff00 }, { rgb: 0x0000ff, material: 'glass' }];

/** Closed, and just the surface of the slow reference: a fold would add area, a flip lose volume. */
function assertSameSurface(model, message, effects = []) {
    const file = exportAndRead(withEffects(model.project, effects));
    const inBlocks = ({ points }) => ({ points: points.map((point) => times(point, 1 / 16)) });
    const reference =
        effects.length > 0
            ? shapedTriangles(model, effects)
            : surfaceTriangles(model).map(inBlocks);
    assertClosed(file.triangles, message);
    assertNear(volumeWithin(file.triangles), volumeWithin(reference), 1e-6, message);
    assertNear(areaOf(file.triangles), areaOf(reference), 1e-6, message);
    const size = runToEnd(surfaceSize(model.project, [model.project.objects.get(model.objectId)]));
    assertNear(size, boxRound(file.triangles).size, 0, message);
    return file;
}

function randomBoxes(seed, side, boxes) {
    const random = seededRandom(seed);
    const model = openBoxes();
    const colours = COLOURS.map((colour) => paletteIndex(model.project.palette, colour));
    const origin = random.pick(ORIGINS);
    for (let box = boxes; box >= 0; box--) {
        const min = origin.map((low) => low + random.between(0, side - 1));
        const max = min.map((low) => low + random.between(1, random.pick([1, 2, side])));
        const colour = random.pick(box === 0 ? colours : [0, 0, ...colours]);
        fillBox(volumeOf(model.project, model.objectId), min, max, colour);
    }
    return model;
}

/** Recolours some blocks, as glass too, and paints some faces. */
function decorate(model, random) {
    const { document, project, objectId } = model;
    const colours = COLOURS.map((colour) => paletteIndex(project.palette, colour));
    const tile = new Uint16Array(256).fill(random.pick(colours), 0, 100);
    document.run('paint', (edit) => {
        for (const cell of storedCells(model)) {
            if (random.next() < 0.2) setBlock(edit, objectId, ...cell, random.pick(colours));
            if (random.next() < 0.3) edit.setTile(objectId, ...cell, random.between(0, 5), tile);
        }
    });
}

function cutRandomly({ document, project, objectId, grey, box }, random) {
    const cutterId = document.run('add', (edit) =>
        addObject(edit, project.layerOrder[0], 'Cutter'),
    );
    const cell = box.min.map((low) => low + random.between(0, 2));
    fillBox(volumeOf(project, cutterId), cell, add(cell, [1, 2, 1]), grey);
    document.run('cut', (edit) => toggleCutTarget(edit, cutterId, objectId));
}

test('a box over many chunks is 12 triangles, and one with a hole through it 32', () => {
    const { project, objectId } = openBoxes([
        [-40, -3, -33],
        [50, 40, 37],
    ]);
    assert.equal(exportAndRead(project).triangles.length, 12);
    fillBox(volumeOf(project, objectId), [-5, -3, -5], [35, 40, 5], 0);
    const { triangles } = exportAndRead(project);
    assert.equal(triangles.length, 32);
    assertClosed(triangles);
});

test('random coloured boxes are closed, have no T-junction and keep every colour', () => {
    for (let seed = 0; seed < 18; seed++) {
        const model = randomBoxes(seed, 4, 5 + seed);
        const file = assertSameSurface(model, `seed ${seed}`);
        assertNoPointOnAnEdge(file.triangles, `seed ${seed}`);
        const shape = cutShape(model.project, model.objectId);
        for (const { cell, face } of surfaceTriangles(model).filter((_, at) => at % 14 === 0)) {
            const centre = add(add(cell, [0.5, 0.5, 0.5]), times(FACE_NORMALS[face], 0.5));
            const { rgb } = model.project.palette.entries[shape.colour(...cell)];
            assert.equal(colourAt(file, centre, FACE_NORMALS[face]), rgb);
        }
    }
});

test('glass and solid blocks are closed each on their own', () => {
    const { triangles } = exportAndRead(randomBoxes(7, 12, 150).project);
    for (const name of ['Glass', 'Paint']) {
        const shell = triangles.filter(({ material }) => material.name === name);
        assert.ok(volumeWithin(shell) > 0);
        assertClosed(shell);
    }
});

test('an edge that runs past the corner of a dropped triangle is split there', () => {
    const cell = [0, 0, 0];
    const model = openBoxes();
    place(model, { min: cell, max: [1, 1, 1] });
    push(model, cell, '+x+y+z y8, +x+z x16');
    assertNoPointOnAnEdge(assertSameSurface(model).triangles);
});

test('random pushed, painted and cut models are closed, with no T-junction', () => {
    for (let seed = 0; seed < 45; seed++) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed, { origin: ORIGINS[seed % 3] });
        if (seed % 2 === 0) decorate(model, random);
        if (seed % 5 === 0) cutRandomly(model, random);
        if (surfaceTriangles(model).length === 0) continue;
        assertNoPointOnAnEdge(assertSameSurface(model, `seed ${seed}`).triangles, `seed ${seed}`);
    }
});

test('random bevelled and roughened models are closed', () => {
    for (let seed = 0; seed < 12; seed++) {
        const random = seededRandom(seed);
        const model =
            seed % 4 === 0
                ? randomBoxes(seed, 4, 6)
                : randomPushedModel(seed, { origin: ORIGINS[seed % 3], edits: 12 });
        if (seed % 2 === 1) decorate(model, random);
        if (seed % 4 === 1) cutRandomly(model, random);
        if (surfaceTriangles(model).length === 0) continue;
        const round = bevel(random.pick([0.01, 0.15, 0.25, 0.5]));
        const rough = roughen(random.pick([0.08, 0.25]), seed);
        const effects = random.pick([[round], [round], [rough], [round, rough], [rough, round]]);
        assertSameSurface(model, `seed ${seed}`, effects);
    }
});

test('the flat middle of a bevelled wall is merged', () => {
    const model = openBoxes([
        [20, 0, 0],
        [44, 24, 1],
    ]);
    const { triangles } = assertSameSurface(model, '', [bevel(0.15)]);
    const unmerged = shapedTriangles(model, [bevel(0.15)]).length;
    assert.ok(triangles.length < unmerged - 1500, `${triangles.length} of ${unmerged}`);
});

test('an effect that fills several submeshes is closed, and its OBJ lists each point once', () => {
    const dots = Array.from({ length: 150 }, (_, at) => [
        2 * (at % 20),
        2 * Math.floor(at / 20),
        0,
    ]);
    const wall = [[30, 0, 2], [36, 6, 3]]; // prettier-ignore
    const model = openBoxes(...dots.map((cell) => [cell, add(cell, [1, 1, 1])]), wall);
    const project = withEffects(model.project, [bevel(0.15)]);
    const [glb, obj] = MESH_FORMATS.map((format) => exportAndRead(project, { format }));
    assert.equal(glb.json.meshes[0].primitives.length, 2);
    assert.deepEqual(openEdges(glb.triangles), []);
    assertNear(volumeWithin(obj.triangles), volumeWithin(glb.triangles), 1e-2);
    // The reader gives one array for each `v` statement.
    const points = new Set(obj.triangles.flatMap((triangle) => triangle.points));
    assert.equal(new Set([...points].map(String)).size, points.size);
});

test('blocks at the coordinate limit keep their sixteenths', () => {
    const cell = [2 ** 20 - 2, 5 - 2 ** 20, 2 ** 20 - 2];
    const model = openBoxes([cell, add(cell, [2, 1, 1])]);
    push(model, cell, '-x+y y1');
    assertSameSurface(model);
});

test('blocks a million cells apart in one object export at once', () => {
    const far = [2 ** 20 - 1, 0, 2 ** 20 - 1];
    const model = openBoxes(
        [times(far, -1), add(times(far, -1), [1, 1, 1])],
        [far, add(far, [1, 1, 1])],
    );
    const { triangles } = exportAndRead(model.project);
    assert.equal(triangles.length, 24);
    assertClosed(triangles);
});
