import assert from 'node:assert/strict';
import test from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { beginLine, fill, pickColour } from '../../../engine/paint/index.js';
import { leastFaces } from '../../../engine/paint/fill/leastFaces.js';
import { flood } from '../../../engine/paint/fill/flood.js';
import { FACE_NORMALS } from '../../../engine/project/lattice.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { storedShape } from '../../../engine/project/shape.js';
import { add } from '../../../engine/vector.js';
import {
    at,
    BLUE,
    boxes,
    CENTRE,
    drag,
    fillAt,
    fromAbove,
    fromFront,
    lookAt,
    paintedCentres,
    paintedNames,
    paintedTexels,
    RED,
} from '../../support/painting.js';
import { contentsOf, openSpans, storedCells, setBlock } from '../../support/projects.js';
import { push } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

const front = (model) => fromFront(model.project, [0.2, 0.2, 1]);
const countOf = (model, { rgb }) =>
    paintedTexels(model).filter((it) => it.colour.rgb === rgb).length;

function filled(model, settings) {
    fillAt(model, front(model), settings);
    return paintedNames(model).length;
}

test('a flood covers a cube, a wedge, and one of two cubes that meet along an edge', () => {
    const wedge = boxes('0,0,0 1,1,1');
    push(wedge, [0, 0, 0], '+x+y y16');
    const models = [boxes('0,0,0 1,1,1'), wedge, boxes('0,0,0 1,1,1', '1,1,0 2,2,1')];
    assert.deepEqual(
        models.map((model) => filled(model, { fillMode: 'surface' })),
        [1536, 1040, 1536],
    );
});

test('the modes reach one face, one plane or all the surface, over chunk borders', () => {
    const faces = (settings) => filled(boxes('-2,-1,-1 2,2,1'), settings) / 256;
    assert.deepEqual(
        ['face', 'plane', 'surface'].map((fillMode) => faces({ fillMode })),
        [1, 12, 52],
    );
    assert.equal(faces({ fillMode: 'surface', keepToFace: true }), 52);
});

test('a plane fill follows a roof over its collapsed risers and stops at the ridge', () => {
    const model = boxes('0,0,0 3,2,2', '1,2,0 3,3,2');
    push(model, [0, 1, 0], '-x+y y16', 'all');
    push(model, [1, 2, 0], '-x+y y16', 'all');
    fillAt(model, fromAbove(model.project, [0.5, 0, 0.5]), { fillMode: 'plane' });
    assert.equal(paintedNames(model).length, 4 * 256);
});

test('a band one texel wide holds a fill back all the way round', () => {
    const model = boxes('0,0,0 2,2,1');
    drag(
        model,
        front(model),
        { colour: BLUE, size: 1, wrap: true },
        [at(0, 7), at(9, 7)],
        beginLine,
    );
    fillAt(model, front(model), { fillMode: 'surface' });
    assert.equal(countOf(model, RED), 2 * 256 + 10 * 6 * 16);
});

test('so does one over slopes, which no texel row follows exactly', () => {
    for (const drags of ['+x+y x8, -x+y x8', '+x+y x8, -x+y x8, +y+z z8, +y-z z8', '+x+y y11']) {
        const model = boxes('0,0,0 1,1,1');
        push(model, [0, 0, 0], drags);
        const band = { colour: BLUE, size: 1, wrap: true };
        drag(model, front(model), band, [at(4, 5), at(7, 5)], beginLine);
        fillAt(model, front(model), { fillMode: 'surface' });
        for (const back of [
            [1, 0, 0],
            [-1, 0, 0],
            [0, 0, 1],
            [0, 0, -1],
        ]) {
            const view = lookAt(model.project, [0.5, 0, 0.5], back);
            const colours = [3.5, 9.5].map((up) => pickColour(view, at(0.5, up)).rgb);
            assert.deepEqual(colours, [RED.rgb, 0x808080], `${drags} from ${back}`);
        }
    }
});

test('a fill agrees with a texel-by-texel search among random strokes', () => {
    for (let seed = 0; seed < 5; seed++) {
        const random = seededRandom(seed);
        const model = boxes('-1,-1,0 2,2,1');
        const path = Array.from({ length: 14 }, () =>
            at(random.between(-25, 35), random.between(-25, 35)),
        );
        drag(model, front(model), { colour: BLUE, size: 1 }, path);
        const walls = new Set(paintedCentres(model).map(([x, y]) => `${x},${y}`));
        const onWall = walls.has('3.5,3.5');
        const reached = new Set(['3.5,3.5']);
        for (const name of reached) {
            const [x, y] = name.split(',').map(Number);
            for (const next of [
                [x + 1, y],
                [x - 1, y],
                [x, y + 1],
                [x, y - 1],
            ]) {
                const inside = next.every((value) => value > -16 && value < 32);
                if (inside && walls.has(`${next}`) === onWall) reached.add(`${next}`);
            }
        }
        fillAt(model, front(model), { fillMode: 'plane' });
        assert.equal(countOf(model, RED), reached.size, `seed ${seed}`);
    }
});

test("paint of the block's own colour is the same colour as the bare block", () => {
    const model = boxes('0,0,0 2,1,1');
    drag(model, front(model), { colour: { rgb: 0x808080 }, size: 4 }, [at(9, -9), at(9, 30)]);
    fillAt(model, front(model), { fillMode: 'plane' });
    assert.equal(countOf(model, RED), 512);
});

test('equal tiles are one array', () => {
    const model = boxes('0,0,0 20,10,1');
    fillAt(model, front(model), {
        stencil: { kind: 'stripes', width: 3, gap: 5, direction: 'diagonal' },
    });
    const [{ tiles }] = volumeOf(model.project, model.objectId).chunks.values();
    assert.deepEqual([tiles.size, new Set(tiles.values()).size], [200, 1]);
});

test('whole blocks take the colour and material, inside too, with no tile made', () => {
    const model = boxes('-1,-1,-2 2,2,1', '4,0,0 5,1,1');
    const colour = { rgb: 0x88ccff, material: 'glass', emissiveStrength: 0 };
    fillAt(model, front(model), { fillMode: 'blocks', colour });
    const shape = storedShape(model.project, model.objectId);
    assert.equal(
        storedCells(model).filter((cell) => shape.colour(...cell) !== model.grey).length,
        27,
    );
    assert.deepEqual(paintedNames(model), []);
    assert.deepEqual(pickColour(front(model), CENTRE), colour);
});

test('whole blocks take stripes and the mirror, but no picked tile', () => {
    const model = boxes('0,0,0 1,4,1', '3,0,0 4,4,1');
    const stencil = { kind: 'stripes', width: 1, gap: 1, direction: 'level' };
    fillAt(model, front(model), { fillMode: 'blocks', stencil, mirror: [0] });
    const shape = storedShape(model.project, model.objectId);
    const changed = storedCells(model).filter((cell) => shape.colour(...cell) !== model.grey);
    assert.deepEqual(changed.map(String), ['0,0,0', '3,0,0', '0,2,0', '3,2,0']);
    const tile = { fillMode: 'blocks', stencil: { kind: 'tile' } };
    assert.throws(() => fillAt(model, front(model), tile), { code: 'painting.blocksNeedColour' });
});

test('a fill too large to hold is refused before it writes anything', () => {
    const model = boxes('0,0,-40 320,320,1');
    const codes = { blocks: 'painting.tooManyBlocks', surface: 'painting.tooManyFaces' };
    for (const [fillMode, code] of Object.entries(codes)) {
        const { edit } = model.document.begin('fill');
        const { revision } = model.project;
        assert.throws(() => runToEnd(fill(edit, front(model), { fillMode }, CENTRE)), { code });
        assert.equal(model.project.revision, revision);
    }
});

test('a fill off the model does nothing, and undoing one restores the start', () => {
    const model = boxes('0,0,0 2,2,1');
    const start = contentsOf(model.project);
    assert.equal(fillAt(model, front(model), {}, at(-50, 0)), false);
    assert.equal(fillAt(model, front(model), { fillMode: 'surface' }), true);
    model.document.undo();
    assert.deepEqual(contentsOf(model.project), start);
});

test('the quick count finds every side of a wide box, and never more than the flood does', () => {
    const counts = (model) => {
        const surfacePoint = fromFront(model.project, [0.2, 0.2, 20]).locate(CENTRE);
        const least = (crosses) =>
            runToEnd(leastFaces(model.project, surfacePoint.faceChart.face, crosses, 1e9));
        return [
            least(false),
            least(true),
            runToEnd(flood(surfacePoint, null, () => true, 1e9)).size,
        ];
    };
    const box = [-20, -20, -20, 20, 20, 20];
    assert.deepEqual(counts(openSpans(box)), [1600, 9600, 9600]);
    // One box touches it only along an edge, and another stands against a side.
    const joined = openSpans(box, [20, 20, -20, 60, 60, 20], [-60, -20, -20, -20, 20, -19]);
    const [, least, all] = counts(joined);
    assert.ok(least > 9600 && least <= all && all < 2 * 9600);
    const pushed = openSpans(box);
    push(pushed, [5, 19, 5], '+y y4');
    assert.ok(counts(pushed)[1] < 9600);
});

test('whole blocks agree with a block-by-block search, over chunk borders', () => {
    const random = seededRandom(5);
    const model = boxes('-5,-5,-9 6,6,1');
    const { project, objectId, document, grey } = model;
    const shape = storedShape(project, objectId);
    const others = [0, paletteIndex(project.palette, BLUE)];
    document.run('speckle', (edit) => {
        for (const cell of storedCells(model).filter(([x, y]) => x !== 0 || y !== 0)) {
            if (random.next() < 0.6) setBlock(edit, objectId, ...cell, random.pick(others));
        }
    });
    const joined = new Map([['0,0,0', [0, 0, 0]]]);
    joined.forEach((cell) => {
        for (const next of FACE_NORMALS.map((step) => add(cell, step))) {
            if (shape.colour(...next) === grey) joined.set(String(next), next);
        }
    });
    const greys = storedCells(model).filter((cell) => shape.colour(...cell) === grey);
    fillAt(model, front(model), { fillMode: 'blocks', colour: RED });
    const changed = greys.filter((cell) => shape.colour(...cell) !== grey);
    assert.ok(joined.size > 100 && joined.size < greys.length);
    assert.deepEqual(changed.map(String).sort(), [...joined.keys()].sort());
});
