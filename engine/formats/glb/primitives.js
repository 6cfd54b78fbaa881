import { inBatches } from '../mesh/batches.js';

const FLOAT = 5126;
const UNSIGNED_SHORT = 5123;
const UNSIGNED_INT = 5125;
const ARRAY_BUFFER = 34962;
const ELEMENT_ARRAY_BUFFER = 34963;

/** Copies `width` floats for each vertex, from where its id number `which` points. */
function copyFloats(target, vertices, which, source, width, from, to) {
    for (let vertex = from, at = from * width; vertex < to; vertex++, at += width) {
        const start = vertices[vertex * 3 + which] * width;
        target[at] = source[start];
        target[at + 1] = source[start + 1];
        if (width === 3) target[at + 2] = source[start + 2];
    }
}

function widen(min, max, points, vertices, from, to) {
    for (let vertex = from; vertex < to; vertex++) {
        const start = vertices[vertex * 3] * 3;
        for (let axis = 0; axis < 3; axis++) {
            const value = points[start + axis];
            if (value < min[axis]) min[axis] = value;
            if (value > max[axis]) max[axis] = value;
        }
    }
}

/** A job giving the box round a part's points, exactly as 32-bit floats will hold them. */
function* boundsOf(points, vertices) {
    const min = new Float64Array(3).fill(Infinity);
    const max = new Float64Array(3).fill(-Infinity);
    yield* inBatches(vertices.length / 3, (from, to) =>
        widen(min, max, points, vertices, from, to),
    );
    return { min: Array.from(min, Math.fround), max: Array.from(max, Math.fround) };
}

/** A job that reserves a part's data in the `container`, and gives its glTF primitive. */
export function* addPrimitive(container, mesh, { material, vertices, triangles }, uvs) {
    const count = vertices.length / 3;
    const attribute = (which, source, width, bounds) => {
        const fill = (buffer, offset) => {
            const target = new Float32Array(buffer, offset, count * width);
            const copy = (from, to) => copyFloats(target, vertices, which, source, width, from, to);
            return inBatches(count, copy);
        };
        const bufferView = container.addView(count * width * 4, fill, ARRAY_BUFFER);
        const type = `VEC${width}`;
        return container.addAccessor({ bufferView, componentType: FLOAT, type, count, ...bounds });
    };
    const bounds = yield* boundsOf(mesh.points, vertices);

    // The index 65535 is reserved, for restarting strips.
    const Indexes = count <= 65535 ? Uint16Array : Uint32Array;
    const fillIndexes = (buffer, offset) => {
        const target = new Indexes(buffer, offset, triangles.length);
        const copy = (from, to) => target.set(triangles.subarray(from, to), from);
        return inBatches(triangles.length, copy, 65536);
    };
    const indexBytes = triangles.length * Indexes.BYTES_PER_ELEMENT;
    return {
        attributes: {
            POSITION: attribute(0, mesh.points, 3, bounds),
            NORMAL: attribute(1, mesh.normals, 3),
            TEXCOORD_0: attribute(2, uvs, 2),
        },
        indices: container.addAccessor({
            bufferView: container.addView(indexBytes, fillIndexes, ELEMENT_ARRAY_BUFFER),
            componentType: Indexes === Uint16Array ? UNSIGNED_SHORT : UNSIGNED_INT,
            type: 'SCALAR',
            count: triangles.length,
        }),
        material: material.id,
    };
}
