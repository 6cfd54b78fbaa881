import assert from 'node:assert/strict';
import test from 'node:test';

import { halfEdgesOf } from '../../../engine/paint/surface/edgeMap.js';
import { positionOf } from '../../../engine/paint/surface/surfacePoint.js';
import { doubleArea } from '../../../engine/paint/surface/chart.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { length, subtract } from '../../../engine/vector.js';
import { facesOf, surfaceOf, tapOn } from '../../support/painting.js';
import { openBoxes, setBlock } from '../../support/projects.js';
import { surfaceTriangles } from '../../support/pushedSurface.js';
import { randomPushedModel } from '../../support/pushes.js';

const endsOf = (faceChart, uvs) =>
    [positionOf(faceChart, uvs[0], uvs[1]), positionOf(faceChart, uvs[2], uvs[3])].map((point) =>
        point.map((value) => Math.round(value * 1e6) / 1e6 + 0).join(),
    );

const areaOf = ({ outline, scaleU, scaleV }) =>
    outline.slice(2).reduce((sum, uv, at) => sum + doubleArea(outline[0], outline[at + 1], uv), 0) *
    scaleU *
    scaleV;

test('on random pushed models the edge map is complete and symmetric', () => {
    let splitEdges = 0;
    for (let seed = 0; seed < 50; seed++) {
        const model = randomPushedModel(seed, { origin: seed % 2 ? [30, -1, -34] : [0, 0, 0] });
        const faceCharts = facesOf(model).flatMap((face) => face.faceCharts);
        const drawn = surfaceTriangles(model).reduce((sum, { normal }) => sum + length(normal), 0);
        const mapped = faceCharts.reduce((sum, { chart }) => sum + areaOf(chart), 0);
        assert.ok(Math.abs(drawn - mapped) < 1e-6, `seed ${seed}: area`);

        for (const faceChart of faceCharts) {
            const halfEdges = halfEdgesOf(faceChart);
            const corners = faceChart.chart.outline.map((uv) => positionOf(faceChart, ...uv));
            const border = corners.reduce(
                (sum, corner, at) => sum + length(subtract(corner, corners.at(at - 1))),
                0,
            );
            const linked = halfEdges.reduce(
                (sum, at) => sum + length(subtract(at.end, at.start)),
                0,
            );
            assert.ok(Math.abs(border - linked) < 1e-6, `seed ${seed}: border`);
            splitEdges += halfEdges.length - corners.length;
            halfEdges.forEach((halfEdge, at) => {
                const other = faceChart.neighbours[at];
                const ends = endsOf(faceChart, halfEdge.near);
                assert.deepEqual(halfEdge.start, halfEdges.at(at - 1).end, `seed ${seed}: order`);
                assert.deepEqual(endsOf(other, halfEdge.far), ends, `seed ${seed}: position`);
                const back = halfEdgesOf(other).filter(
                    (candidate, index) =>
                        other.neighbours[index] === faceChart &&
                        `${endsOf(other, candidate.near).reverse()}` === `${ends}`,
                );
                assert.equal(back.length, 1, `seed ${seed}: path back`);
            });
        }
    }
    assert.ok(splitEdges > 0, 'some edge meets several faces');
});

test('the faces between glass and solid blocks are no part of the surface', () => {
    const model = openBoxes([
        [0, 0, 0],
        [2, 1, 1],
    ]);
    const before = tapOn(surfaceOf(model).findFace(0, 0, 0, 2), 16, 8, { size: 16 });
    const glass = paletteIndex(model.project.palette, { rgb: 0x88ccff, material: 'glass' });
    model.document.run('place', (edit) => setBlock(edit, model.objectId, 1, 0, 0, glass));
    assert.equal(facesOf(model).length, 10);
    assert.deepEqual(tapOn(surfaceOf(model).findFace(0, 0, 0, 2), 16, 8, { size: 16 }), before);
});
