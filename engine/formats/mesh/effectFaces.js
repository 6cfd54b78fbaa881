import { asPart, inBatches, inTurn } from '../../jobs.js';
import { PART_WORDS, VERTEX_WORDS, vertexPoint, vertexUv } from '../../mesh/meshFormat.js';
import { normalOf, regionOf, submeshOf, UNITS } from './meshBuilder.js';
import { createTriples, reserveTriples, shareTriple, stampTriples } from './triples.js';

// Faces that an effect has shaped. A model has millions of their triangles but few different faces,
// so each shape is indexed once, as a template, and then stamped straight into its submesh.
//
// Effects close their own seams. So a submesh has its own list of their points, with no search for
// equal ones, and the builder learns only of the lattice corners, where flat polygons meet them.

const TEMPLATE_LIMIT = 1024;

/**
 * @typedef {object} Template
 * @property {number[]} points - x, y and z from the cell's low corner.
 * @property {number[]} uvs - A packed uv for each point.
 * @property {number[]} pins - Where in `points` those at lattice corners start.
 * @property {number[]} vertices - Pairs of a point's number and a normal.
 * @property {number[]} triangles
 */

function createTemplate(builder, words, face) {
    const template = { points: [], uvs: [], pins: [], vertices: [], triangles: [] };
    const { points, uvs, pins, vertices, triangles } = template;
    const xs = [];
    const names = [];
    const point = [0, 0, 0];

    function pointAt(at) {
        vertexPoint(words, at, face, point);
        const x = point[0];
        const y = point[1];
        const z = point[2];
        const uv = vertexUv(words, at);
        for (let known = xs.indexOf(x); known >= 0; known = xs.indexOf(x, known + 1)) {
            if (points[known * 3 + 1] === y && points[known * 3 + 2] === z && uvs[known] === uv)
                return known;
        }
        if (((x | y | z) & (UNITS - 1)) === 0) pins.push(points.length);
        points.push(x, y, z);
        uvs.push(uv);
        return xs.push(x) - 1;
    }

    function vertexAt(number, normal) {
        const name = number + normal * words.length;
        const known = names.indexOf(name);
        if (known >= 0) return known;
        vertices.push(number, normal);
        return names.push(name) - 1;
    }

    for (let at = 0; at < words.length; at += PART_WORDS[1]) {
        const a = pointAt(at);
        const b = pointAt(at + VERTEX_WORDS);
        const c = pointAt(at + 2 * VERTEX_WORDS);
        const normal = normalOf(builder, points, a * 3, b * 3, c * 3);
        if (normal >= 0)
            triangles.push(vertexAt(a, normal), vertexAt(b, normal), vertexAt(c, normal));
    }
    return template;
}

/** The mesher gives the very same `words` for faces of one shape. */
function templateFor(builder, words, face) {
    const templates = builder.templates[face];
    let template = templates.get(words);
    if (template === undefined) {
        // Roughen makes every face different.
        if (templates.size === TEMPLATE_LIMIT) templates.clear();
        templates.set(words, (template = createTemplate(builder, words, face)));
    }
    return template;
}

/** `uvIds` has one for each of the template's points, or is null where all have `onlyUv`. */
function stampVertices(list, vertices, firstPoint, uvIds, onlyUv) {
    const values = reserveTriples(list, vertices.length / 2);
    for (let at = 0, next = list.count * 3, end = vertices.length; at < end; at += 2, next += 3) {
        values[next] = vertices[at] + firstPoint;
        values[next + 1] = vertices[at + 1];
        values[next + 2] = uvIds ? uvIds[vertices[at]] : onlyUv;
    }
    list.count += vertices.length / 2;
}

/** Adds a face, given as its `shapeWords`. Its cell's low corner is at `x`, `y` and `z`. */
export function addEffectFace(builder, words, face, key, x, y, z) {
    const { points, uvs, pins, vertices, triangles } = templateFor(builder, words, face);
    for (let pin = 0; pin < pins.length; pin++) {
        const at = pins[pin];
        builder.pinned.push(
            shareTriple(builder.points, x + points[at], y + points[at + 1], z + points[at + 2]),
        );
    }
    const region = regionOf(builder, key);
    const uvIds =
        region.texels && uvs.map((uv) => builder.atlas.uvAt(region, uv & 0xffff, uv >>> 16));
    const submesh = submeshOf(builder, key, vertices.length / 2);
    const ownPoints = (submesh.ownPoints ??= createTriples());
    const first = submesh.vertices.count;
    stampVertices(submesh.vertices, vertices, ownPoints.count, uvIds, region.uv);
    stampTriples(ownPoints, points, x, y, z);
    stampTriples(submesh.triangles, triangles, first, first, first);
    submesh.effectVertices = submesh.vertices.count;
    builder.effectPoints += uvs.length;
    builder.effectTriangles += triangles.length / 3;
}

function* weldSubmesh({ points }, submesh) {
    const { values: own, count } = submesh.ownPoints;
    const { values: vertices } = submesh.vertices;
    const ids = new Int32Array(count);
    const share = (from, to) => {
        for (let id = from, at = from * 3; id < to; id++, at += 3) {
            ids[id] = shareTriple(points, own[at], own[at + 1], own[at + 2]);
        }
    };
    const renumber = (from, to) => {
        for (let at = from * 3, end = to * 3; at < end; at += 3) vertices[at] = ids[vertices[at]];
    };
    yield* asPart(inBatches(count, share, 2048), 0, 0.8);
    yield* asPart(inBatches(submesh.effectVertices, renumber, 32768), 0.8, 1);
    submesh.ownPoints = null;
}

/**
 * A job that moves submeshes' own points into the builder's, where equal ones are one. Unless
 * `weldsAll`, a submesh that holds nothing but effects keeps its own.
 */
export function weldPoints(builder, weldsAll) {
    const submeshes = builder.submeshes.filter(
        ({ ownPoints, effectVertices, vertices }) =>
            ownPoints !== null && (weldsAll || effectVertices < vertices.count),
    );
    return inTurn(submeshes, (submesh) => weldSubmesh(builder, submesh));
}
