import assert from 'node:assert/strict';
import test from 'node:test';

import { geodesicDab } from '../../../engine/paint/brush/dab.js';
import { createCoverage } from '../../../engine/paint/brush/coverage.js';
import { snap } from '../../../engine/paint/brush/tip.js';
import { surfacePointOn } from '../../../engine/paint/surface/surfacePoint.js';
import {
    boxes,
    countsByFace,
    facesOf,
    coveredNames,
    surfaceOf,
    tapOn,
    tipOf,
} from '../../support/painting.js';
import { surfaceTriangles } from '../../support/pushedSurface.js';
import { push, randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import {
    comesWithin,
    isManifoldNear,
    pointAtUv,
    shortestPaths,
    visibleCentres,
} from '../../support/shortestPath.js';

const CUBE = '0,0,0 1,1,1';
const TOP = 2;

const tapTop = (model, cell, u, v, settings) =>
    countsByFace(tapOn(surfaceOf(model).findFace(...cell, TOP), u, v, { size: 16, ...settings }));

test('a size 16 dab in mid-edge covers 208 texels on flat, outer and inner edges', () => {
    for (const others of [['1,0,0 2,1,1'], [], ['1,0,0 2,2,1']]) {
        assert.deepEqual(tapTop(boxes(CUBE, ...others), [0, 0, 0], 16, 8), [104, 104]);
    }
});

test('it covers 104+72 onto a slope, 144 on one, and 104+16+88 over a thin rim', () => {
    const ramp = boxes('0,0,0 2,1,1');
    push(ramp, [1, 0, 0], '+x+y y16');
    assert.deepEqual(tapTop(ramp, [0, 0, 0], 16, 8), [104, 72]);
    assert.deepEqual(tapTop(ramp, [1, 0, 0], 8, 8), [144]);
    const slab = boxes(CUBE);
    push(slab, [0, 0, 0], '+y y15');
    assert.deepEqual(tapTop(slab, [0, 0, 0], 16, 8), [104, 88, 16]);
});

test('on a corner it covers 156 outer, 156 inner and 260 on a saddle', () => {
    const floor = '-1,0,-1 2,1,2';
    const room = boxes(floor, '1,1,-1 2,2,2', '-1,1,1 2,2,2');
    const post = boxes(floor, '1,1,1 2,2,2');
    for (const [shape, each] of Object.entries({ round: 52, square: 64 })) {
        const tap = (model) => tapTop(model, [0, 0, 0], 16, 0, { shape });
        assert.deepEqual(tap(boxes(CUBE)), [each, each, each]);
        assert.deepEqual(tap(room), [each, each, each]);
        assert.deepEqual(tap(post), [each, each, each, each, each]);
    }
});

test('a dab never leaks between blocks that meet along an edge, or through a wall', () => {
    const onOwnBlock = (model, direction, u, v) =>
        tapOn(surfaceOf(model).findFace(0, 0, 0, direction), u, v, { size: 16 }).every((name) =>
            name.startsWith('0,0,0 '),
        );
    assert.ok(onOwnBlock(boxes(CUBE, '1,1,0 2,2,1'), TOP, 16, 8));
    assert.ok(onOwnBlock(boxes(CUBE, '1,1,1 2,2,2'), TOP, 16, 0));
    const thinWall = boxes(CUBE);
    push(thinWall, [0, 0, 0], '+y y15');
    assert.deepEqual(tapTop(thinWall, [0, 0, 0], 8, 8), [208]);
});

test('a tap has one shape wherever it falls on flat faces', () => {
    const face = surfaceOf(boxes('30,0,-2 34,1,2')).findFace(31, 0, 0, TOP);
    const random = seededRandom(1);
    const round = [1, 4, 9, 12, 21, 32, 37, 52, 69, 80, 97, 112, 137, 156, 177, 208];
    for (let size = 1; size <= 16; size++) {
        for (let tap = 0; tap < 8; tap++) {
            const [u, v] = [random.next() * 16, random.next() * 16];
            assert.equal(tapOn(face, u, v, { size }).length, round[size - 1]);
            assert.equal(tapOn(face, u, v, { size, shape: 'square' }).length, size * size);
        }
    }
});

test('a blitted dab covers what a geodesic one does', () => {
    for (let seed = 0; seed < 20; seed++) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed, { size: 4, edits: 12 });
        const plain = facesOf(model).filter(({ geometry }) => geometry.plain);
        for (let tap = 0; tap < 40 && plain.length > 0; tap++) {
            const settings = {
                size: random.between(2, 16),
                shape: random.pick(['round', 'square']),
            };
            const [face, tip] = [random.pick(plain), tipOf(settings)];
            const [u, v] = [snap(tip, random.next() * 16), snap(tip, random.next() * 16)];
            const coverage = createCoverage(1);
            geodesicDab(coverage, tip, surfacePointOn(face, u, v));
            assert.deepEqual(tapOn(face, u, v, settings), coveredNames(coverage), `${seed} ${tap}`);
        }
    }
});

test('on random pushed models the brush agrees with a slow shortest-path search', () => {
    // The search can only overestimate, and by less than this.
    const margin = 0.1;
    let compared = 0;
    for (let seed = 0; seed < 24; seed++) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed, { origin: [-1, 31, 0] });
        const triangles = surfaceTriangles(model);
        const on = ({ x, y, z, direction }) =>
            triangles.filter(
                ({ cell, face }) => face === direction && `${cell}` === `${[x, y, z]}`,
            );
        const faces = facesOf(model);
        const known = new Map();
        const centresOn = (face) =>
            known.get(face) ?? known.set(face, visibleCentres(on(face))).get(face);
        for (let tap = 0; tap < 6 && faces.length > 0; tap++) {
            const face = random.pick(faces);
            const size = random.pick([5, 12, 16, 16]);
            const surfacePoint = surfacePointOn(
                face,
                random.between(0, 32) / 2,
                random.between(0, 32) / 2,
            );
            const triangle = on(face).find((at) => pointAtUv(at, [surfacePoint.u, surfacePoint.v]));
            const point = pointAtUv(triangle, [surfacePoint.u, surfacePoint.v]);
            if (!isManifoldNear(triangles, point, size / 2 + 2)) continue;
            const distanceTo = shortestPaths(triangles, { triangle, point }, size / 2 + 0.5);
            const coverage = createCoverage(1);
            geodesicDab(coverage, tipOf({ size }), surfacePoint);
            const covered = new Set(coveredNames(coverage));
            const near = faces.filter((it) =>
                on(it).some((part) => comesWithin(part, point, size / 2)),
            );
            for (const centre of near.flatMap(centresOn)) {
                const spare = size / 2 - distanceTo(centre);
                const right = covered.delete(centre.name) ? spare > -margin : spare < 1e-6;
                if (!right)
                    assert.fail(`seed ${seed}, tap ${tap}: ${centre.name} is ${spare} inside`);
            }
            assert.equal(covered.size, 0, 'only visible texels are covered');
            compared++;
        }
    }
    assert.ok(compared > 80, `${compared} dabs compared`);
});
