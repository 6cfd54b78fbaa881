import assert from 'node:assert/strict';
import test from 'node:test';

import { beginStroke, pickColour, viewportView } from '../../../engine/paint/index.js';
import { boxCentre, blockCount } from '../../../engine/project/bounds.js';
import { FACE_NORMALS, FACE_U, FACE_V } from '../../../engine/project/lattice.js';
import { toWorld, directionToWorld, transformOf } from '../../../engine/project/transform.js';
import { placeBlocks } from '../../../engine/sculpt/place.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { addObject } from '../../../engine/tree/objects.js';
import { changeObject } from '../../../engine/tree/records.js';
import { add, dot, times } from '../../../engine/vector.js';
import { rayThrough, toScreen } from '../../../viewport/camera.js';
import {
    at,
    BLUE,
    boxes,
    CENTRE,
    countsByFace,
    drag,
    fromAbove,
    fromFront,
    lookAt,
    paintedCentres,
    paintedNames,
    paintedTexels,
    RED,
} from '../../support/painting.js';
import { contentsOf } from '../../support/projects.js';
import { cellBox, erase, push, randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

const sampled = (from, to, count) =>
    Array.from({ length: count }, (_, step) => {
        const mixed = (field) => from[field] + ((to[field] - from[field]) * step) / (count - 1);
        return { x: mixed('x'), y: mixed('y'), pressure: mixed('pressure') };
    });

test('size 4 between tread centres over a step covers 38+64+38, from either side', () => {
    for (const back of [
        [0, 1, 0],
        [-0.3, 1, 0],
        [0.6, 1, 0],
    ]) {
        for (const reversed of [false, true]) {
            const model = boxes('0,0,0 2,1,1', '0,1,0 1,2,1');
            const view = lookAt(model.project, [1, 1.5, 0.5], back, [0, 0, -1]);
            const reach = (8 + 8 * back[0]) / Math.hypot(...back);
            const ends = [at(-reach, 0), at(reach, 0)];
            drag(model, view, { size: 4 }, reversed ? ends.reverse() : ends);
            assert.deepEqual(countsByFace(paintedNames(model)), [64, 38, 38], `${back}`);
            assert.equal(blockCount(model.project), 3);
        }
    }
});

test('a hidden riser is walked up to three blocks, and lifted over beyond that', () => {
    const onRiser = (height) => {
        const model = boxes('0,0,0 2,1,1', `0,1,0 1,${height + 1},1`);
        drag(model, fromAbove(model.project, [1, 0, 0.5]), { size: 1 }, [
            at(-8.5, 0.5),
            at(8.5, 0.5),
        ]);
        assert.equal(paintedTexels(model).filter(({ face }) => face === 2).length, 18);
        return paintedTexels(model).filter(({ face }) => face === 0).length;
    };
    assert.deepEqual([1, 3, 4].map(onRiser), [16, 48, 0]);
});

/**
 * Into how many pieces texel centres fall, where those that touch, even at a corner, are joined.
 */
function countPieces(centres) {
    const left = new Set(centres);
    let pieces = 0;
    for (const first of left) {
        const piece = [first];
        left.delete(first);
        for (const from of piece) {
            for (const to of left) {
                if (to.every((at, axis) => Math.abs(at - from[axis]) <= 1) && left.delete(to))
                    piece.push(to);
            }
        }
        pieces++;
    }
    return pieces;
}

test('from cameras all round, a stroke off the far edge of a step of up to 3 blocks is one line', () => {
    const screen = { width: 1180, height: 820 };
    for (const height of [1, 2, 3, 4]) {
        const model = boxes('-16,-1,-16 16,0,16', `-2,0,-2 2,${height},2`);
        for (let turn = 0; turn < 26; turn++) {
            const camera = {
                target: [0, height, 0],
                yaw: (turn * Math.PI) / 13,
                pitch: [Math.PI / 6, 1][turn % 2],
                distance: 40,
                orthographic: turn % 3 === 0,
            };
            const view = viewportView(model.project, (point) => rayThrough(camera, screen, point));
            const start = toScreen(camera, screen, [0.03, height, 0.03]);
            const slant = [0, 0.9, -1.3][turn % 3];
            drag(model, view, { size: 1 }, [start, { x: start.x + 110 * slant, y: start.y - 110 }]);
            const centres = paintedCentres(model);
            const rows = new Set(centres.map(([, y]) => y).filter((y) => y % 16 !== 0));
            assert.ok(
                centres.some(([, y]) => y === 0),
                'it reaches the floor',
            );
            assert.deepEqual(
                [countPieces(centres), rows.size],
                height <= 3 ? [1, 16 * height] : [2, 0],
                `height ${height}, turn ${turn}`,
            );
            model.document.undo();
        }
    }
});

test('a size 1 curve is unbroken and has no doubled corner, over an edge too', () => {
    for (let seed = 0; seed < 12; seed++) {
        const random = seededRandom(seed);
        const model = boxes('0,0,0 4,4,4');
        const view = lookAt(model.project, [4, 2, 4], [1, 0, 1]);
        let [x, y] = [-20, random.next()];
        const path = Array.from({ length: 30 }, () =>
            at((x += random.next() * 2.5), (y += random.next() * 2.6 - 1.3)),
        );
        drag(model, view, { size: 1 }, path);
        const centres = paintedCentres(model);
        assert.equal(countPieces(centres), 1);
        const unfolded = new Set(
            centres.map(([across, up, back]) => `${across + 64 - back} ${up}`),
        );
        for (const [across, up] of [...unfolded].map((name) => name.split(' ').map(Number))) {
            const has = (right, rise) => unfolded.has(`${across + right} ${up + rise}`);
            const isCorner = (has(1, 0) || has(-1, 0)) && (has(0, 1) || has(0, -1));
            assert.ok(!isCorner, `seed ${seed}: ${across}, ${up}`);
        }
    }
});

test('size 1 draws a thin, unbroken line at any angle', () => {
    for (let rise = -40; rise <= 40; rise += 5) {
        const model = boxes('0,0,0 6,6,1');
        const ends = [at(-19.5, 0.5), at(20.5, 0.5 + rise)];
        drag(model, fromFront(model.project, [3, 3, 1]), { size: 1 }, ends);
        const centres = paintedCentres(model).sort((a, b) => a[0] - b[0]);
        assert.equal(centres.length, 41, `rise ${rise}`);
        centres.forEach(([x, y], step) => {
            assert.equal(x, 28.5 + step);
            assert.ok(Math.abs(y - 48.5 - (rise * step) / 40) <= 0.501);
        });
    }
});

test('a drag of 2 samples and of 200 paints the same texels on random pushed models', () => {
    const screen = { width: 400, height: 400 };
    let painted = 0;
    for (let seed = 0; seed < 24; seed++) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed, { origin: [-2, 30, 0] });
        const camera = {
            target: boxCentre(model.box),
            yaw: random.pick([0, Math.PI / 4, random.next() * 7]),
            pitch: random.pick([0, random.next() * 3 - 1.5]),
            distance: random.pick([10, 10, 40]),
        };
        const settings = {
            size: random.pick([1, 2, 5, 16]),
            shape: random.pick(['round', 'square']),
            hardness: random.pick([1, 1, 0.3]),
            pressure: random.pick([false, true]),
            mirror: random.pick([[], [0]]),
        };
        const from = {
            x: random.between(20, 190),
            y: random.pick([200, 170, 231.3]),
            pressure: 0.2,
        };
        const to = { x: random.between(210, 380), y: random.pick([200, 230, 99.7]), pressure: 1 };
        const results = [2, 200].map((count) => {
            const view = viewportView(model.project, (point) => rayThrough(camera, screen, point));
            const steps = model.document.history.cursor;
            drag(model, view, settings, sampled(from, to, count));
            const texels = paintedTexels(model).map(({ name, colour }) => `${name} ${colour.rgb}`);
            if (model.document.history.cursor > steps) model.document.undo();
            return texels.join();
        });
        assert.ok(results[0] === results[1], `seed ${seed}`);
        if (results[0] !== '') painted++;
    }
    assert.ok(painted > 15);
});

test('on random pushed models a stroke leaves no gap under the pointer', () => {
    const screen = { width: 400, height: 400 };
    for (const seed of [42, 68, 108, 116, 119, 130, 192, 230, 309]) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed, { edits: 60 });
        const turn = { yaw: random.next() * 7, pitch: random.next() * 2 - 1 };
        const camera = { target: boxCentre(model.box), distance: 9, ...turn };
        const view = viewportView(model.project, (point) => rayThrough(camera, screen, point));
        const ends = [20, 380].map((x) => ({ x, y: 130 + random.next() * 140 }));
        drag(model, view, { size: 2 }, ends);
        const seen = sampled(...ends, 360).map((point) => pickColour(view, point)?.rgb);
        const coverage = seen.map((rgb) => (rgb === undefined ? ' ' : rgb === RED.rgb ? '#' : '.'));
        assert.match(coverage.join(''), /#/);
        // Only a sliver of the model that is narrower than the view's spacing can be passed over.
        assert.doesNotMatch(coverage.join(''), /\.{4}/, `seed ${seed}`);
    }
});

test('a stroke follows the surface that a cut leaves', () => {
    const model = boxes('0,0,0 3,2,1');
    model.document.run('cut', (edit) => {
        const cutter = addObject(edit, model.project.layerOrder[0], 'Cutter');
        placeBlocks(edit, cutter, cellBox([1, 1, 0]), model.grey);
        toggleCutTarget(edit, cutter, model.objectId);
    });
    const view = fromAbove(model.project, [1.5, 2, 0.5]);
    drag(model, view, { size: 1 }, [at(-23.5, 0.5), at(23.5, 0.5)]);
    assert.deepEqual(countsByFace(paintedNames(model)), [16, 16, 16, 16, 16]);
});

test('all six face directions behave alike, also on a moved, turned and scaled object', () => {
    const results = new Set();
    for (const fields of [{}, { position: [2 ** 19, -7, 40], rotation: [1, 2, 3], scale: 2.5 }]) {
        FACE_NORMALS.forEach((normal, face) => {
            const model = boxes('-1,-1,-1 1,1,1');
            model.document.run('move', (edit) => changeObject(edit, model.objectId, fields));
            const transform = transformOf(model.project.objects.get(model.objectId));
            const axes = [FACE_U[face], FACE_V[face], normal];
            const back = add(add(times(axes[0], 0.8), times(axes[1], 0.5)), normal);
            const [worldBack, up] = [back, axes[1]].map((path) =>
                directionToWorld(transform, path),
            );
            const view = lookAt(model.project, toWorld(transform, [0, 0, 0]), worldBack, up);
            const path = [
                [-15.2, -3.1],
                [14.3, 2.2],
                [1.4, 17.3],
            ].map(([x, y]) => at(x * transform.scale, y * transform.scale));
            drag(model, { ...view, spacing: view.spacing * transform.scale }, { size: 7 }, path);
            const seen = paintedCentres(model).map((point) => axes.map((axis) => dot(axis, point)));
            assert.equal(new Set(paintedTexels(model).map((texel) => texel.face)).size, 3);
            results.add(seen.map(String).sort().join(' '));
        });
    }
    assert.equal(results.size, 1);
});

test('a stroke may leave the model and come back, and paints each unlocked object it meets', () => {
    const model = boxes('0,0,0 1,1,1', '2,0,0 3,1,1');
    const [second, locked] = [4, 6].map((x) =>
        model.document.run('add', (edit) => {
            const id = addObject(edit, model.project.layerOrder[0], `At ${x}`);
            placeBlocks(edit, id, cellBox([x, 0, 0]), model.grey);
            changeObject(edit, id, { locked: x === 6 });
            return id;
        }),
    );
    const view = () => fromFront(model.project, [0, 0.5, 1]);
    drag(model, view(), { size: 1 }, [at(-20, 0.5), at(140, 0.5)]);
    assert.deepEqual(countsByFace(paintedNames(model)), [16, 16]);
    assert.equal(paintedNames({ ...model, objectId: second }).length, 16);
    assert.equal(paintedNames({ ...model, objectId: locked }).length, 0);
    const before = contentsOf(model.project);
    assert.throws(() => drag(model, view(), {}, [at(100, 0), at(0, 0)]), { code: 'common.locked' });
    assert.deepEqual(contentsOf(model.project), before);
});

test('a stroke is one undo step, shows as it goes, and a cancelled one leaves nothing', () => {
    const model = boxes('0,0,0 3,1,1');
    const { document, project } = model;
    const start = contentsOf(project);
    const shown = [];
    document.subscribe((event) => event.type === 'draft' && shown.push(event.drafts.length));
    const handle = document.begin('paint');
    const view = fromFront(project, [0.5, 0.5, 1]);
    const stroke = beginStroke(handle.edit, view, { colour: BLUE }, CENTRE);
    handle.show();
    for (const sample of [{ x: NaN, y: 0 }, { x: 1e300, y: 0 }, at(32, 0)]) stroke.move(sample);
    handle.show();
    assert.deepEqual(shown, [1, 3]);
    handle.cancel();
    assert.deepEqual(contentsOf(project), start);
    drag(model, view, {}, [CENTRE, at(16, 3), at(32, 0)]);
    assert.equal(document.history.patches.length, 1);
    document.undo();
    assert.deepEqual(contentsOf(project), start);
});

test('paint survives pushes, and comes back when an erase or a collapse is undone', () => {
    const model = boxes('0,0,0 1,1,1');
    const view = () => fromFront(model.project, [0.5, 0.5, 1]);
    drag(model, view(), { size: 16, shape: 'square' }, [CENTRE]);
    const painted = contentsOf(model.project);
    push(model, [0, 0, 0], '+y y10');
    assert.deepEqual(pickColour(view(), at(0, -5)), RED);
    push(model, [0, 0, 0], '+y y0');
    assert.deepEqual(contentsOf(model.project), painted);
    for (const remove of [
        () => push(model, [0, 0, 0], '+y y16'),
        () => erase(model, cellBox([0, 0, 0])),
    ]) {
        remove();
        assert.deepEqual(paintedNames(model), []);
        model.document.undo();
        assert.deepEqual(contentsOf(model.project), painted);
    }
});

test('the smallest brushes leave a mark on the most stretched faces', () => {
    for (const size of [1, 2]) {
        const model = boxes('0,0,0 2,1,1');
        // This stretches the first block's faces to 31 sixteenths.
        push(model, [1, 0, 0], '-x+y+z x15, -x-y+z x15');
        const view = lookAt(model.project, [0.53, 0.52, 1], [0, 0, 1]);
        drag(model, view, { size }, [CENTRE]);
        assert.deepEqual(pickColour(view, CENTRE), RED);
    }
});
