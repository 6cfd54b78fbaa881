import { asPart, inBatches, inTurn } from '../../jobs.js';
import { NORMAL_SCALE } from '../mesh/meshBuilder.js';

const FLOAT = 5126;
const UNSIGNED_SHORT = 5123;
const UNSIGNED_INT = 5125;
const ARRAY_BUFFER = 34962;
const ELEMENT_ARRAY_BUFFER = 34963;

// Which of a vertex's three ids leads to each attribute.
const [POINT, NORMAL, UV] = [0, 1, 2];

const VERTICES_A_STEP = 16384;

/** Floats are copied as their bits: with no JIT, each one read as a number would be boxed. */
export const bitsOf = (floats) => new Int32Array(floats.buffer);

/** A job giving the bits of `(triple - pivot) * unit` as floats, turned as a Placement says. */
function* toFloats(values, { sources, signs, unit, pivot }) {
    const floats = new Float32Array(values.length);
    const turnSome = (from, to) => {
        for (let axis = 0; axis < 3; axis++) {
            const toSource = sources[axis] - axis;
            const scale = signs[axis] * unit;
            const start = pivot[sources[axis]];
            for (let at = from * 3 + axis, end = to * 3; at < end; at += 3) {
                floats[at] = (values[at + toSource] - start) * scale;
            }
        }
    };
    yield* inBatches(values.length / 3, turnSome, VERTICES_A_STEP);
    return floats;
}

function copyPairs(target, vertices, source, from, to) {
    for (let id = from * 3 + UV, at = from * 2, end = to * 2; at < end; id += 3) {
        const start = vertices[id] * 2;
        target[at++] = source[start];
        target[at++] = source[start + 1];
    }
}

function copyTriples(target, vertices, which, source, from, to) {
    for (let at = from * 3, end = to * 3; at < end; at += 3) {
        const start = vertices[at + which] * 3;
        target[at] = source[start];
        target[at + 1] = source[start + 1];
        target[at + 2] = source[start + 2];
    }
}

function widen(box, points, vertices, from, to) {
    let [lowX, lowY, lowZ, highX, highY, highZ] = box;
    for (let id = from * 3, end = to * 3; id < end; id += 3) {
        const start = vertices[id] * 3;
        const x = points[start];
        const y = points[start + 1];
        const z = points[start + 2];
        if (x < lowX) lowX = x;
        if (y < lowY) lowY = y;
        if (z < lowZ) lowZ = z;
        if (x > highX) highX = x;
        if (y > highY) highY = y;
        if (z > highZ) highZ = z;
    }
    box.splice(0, 6, lowX, lowY, lowZ, highX, highY, highZ);
}

/** A job giving the box round a submesh's points, exactly as the file's floats will hold them. */
function* boundsOf(points, vertices, placement) {
    const first = [...points.subarray(vertices[0] * 3, vertices[0] * 3 + 3)];
    const box = [...first, ...first];
    const widenSome = (from, to) => widen(box, points, vertices, from, to);
    yield* inBatches(vertices.length / 3, widenSome, VERTICES_A_STEP);
    const ends = yield* asPart(toFloats(box, placement), 1, 1);
    const sidesBy = (choose) => [0, 1, 2].map((axis) => choose(ends[axis], ends[axis + 3]));
    return { min: sidesBy(Math.min), max: sidesBy(Math.max) };
}

/** `jobOf(target)` writes the attribute's floats, as their bits. */
function addAttribute(container, count, width, jobOf, bounds) {
    const fill = (buffer, offset) => jobOf(new Int32Array(buffer, offset, count * width));
    const bufferView = container.addView(count * width * 4, fill, ARRAY_BUFFER);
    return container.addAccessor({
        bufferView,
        componentType: FLOAT,
        type: `VEC${width}`,
        count,
        ...bounds,
    });
}

function addIndexes(container, triangles, vertexCount) {
    // The index 65535 is reserved, for restarting strips.
    const Indexes = vertexCount <= 65535 ? Uint16Array : Uint32Array;
    const fill = (buffer, offset) => {
        const target = new Indexes(buffer, offset, triangles.length);
        const copy = (from, to) => target.set(triangles.subarray(from, to), from);
        return inBatches(triangles.length, copy, 65536);
    };
    return container.addAccessor({
        bufferView: container.addView(
            triangles.length * Indexes.BYTES_PER_ELEMENT,
            fill,
            ELEMENT_ARRAY_BUFFER,
        ),
        componentType: Indexes === Uint16Array ? UNSIGNED_SHORT : UNSIGNED_INT,
        type: 'SCALAR',
        count: triangles.length,
    });
}

/** A job that reserves a placed mesh's data in the `container`, and gives its glTF primitives. */
export function* addPrimitives(container, { mesh, placement }, uvs, materialOf) {
    const points = bitsOf(yield* asPart(toFloats(mesh.points, placement), 0, 0.5));
    const turning = { ...placement, unit: 1 / NORMAL_SCALE, pivot: [0, 0, 0] };
    const normals =
        mesh.normals && bitsOf(yield* asPart(toFloats(mesh.normals, turning), 0.5, 0.5));

    function* addPrimitive(submesh) {
        const { vertices, triangles, ownPoints } = submesh;
        const count = vertices.length / 3;
        const overVertices = (work) => inBatches(count, work, VERTICES_A_STEP);
        // Its own points' floats are made late, so that only one submesh's are held at a time.
        function* writePoints(target) {
            const source = ownPoints
                ? bitsOf(yield* asPart(toFloats(ownPoints, placement), 0, 0))
                : points;
            yield* overVertices((from, to) =>
                copyTriples(target, vertices, POINT, source, from, to),
            );
        }
        const writeNormals = (target) =>
            overVertices((from, to) => copyTriples(target, vertices, NORMAL, normals, from, to));
        const writeUvs = (target) =>
            overVertices((from, to) => copyPairs(target, vertices, uvs, from, to));
        const bounds = yield* boundsOf(ownPoints ?? mesh.points, vertices, placement);
        return {
            attributes: {
                POSITION: addAttribute(container, count, 3, writePoints, bounds),
                ...(normals && { NORMAL: addAttribute(container, count, 3, writeNormals) }),
                TEXCOORD_0: addAttribute(container, count, 2, writeUvs),
            },
            indices: addIndexes(container, triangles, count),
            material: materialOf(submesh),
        };
    }
    return yield* asPart(inTurn(mesh.submeshes, addPrimitive), 0.5, 1);
}
