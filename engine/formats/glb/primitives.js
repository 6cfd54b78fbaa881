import { inBatches } from '../../jobs.js';

const FLOAT = 5126;
const UNSIGNED_SHORT = 5123;
const UNSIGNED_INT = 5125;
const ARRAY_BUFFER = 34962;
const ELEMENT_ARRAY_BUFFER = 34963;

/** Copies two or three floats for each vertex, from where its id number `which` points. */
function copyFloats(target, vertices, which, source, width, from, to) {
    for (let id = from * 3 + which, at = from * width, end = to * width; at < end; id += 3) {
        const start = vertices[id] * width;
        target[at++] = source[start];
        target[at++] = source[start + 1];
        if (width === 3) target[at++] = source[start + 2];
    }
}

function widen(box, points, vertices, from, to) {
    for (let id = from * 3, end = to * 3; id < end; id += 3) {
        const start = vertices[id] * 3;
        const x = points[start];
        const y = points[start + 1];
        const z = points[start + 2];
        if (x < box[0]) box[0] = x;
        if (y < box[1]) box[1] = y;
        if (z < box[2]) box[2] = z;
        if (x > box[3]) box[3] = x;
        if (y > box[4]) box[4] = y;
        if (z > box[5]) box[5] = z;
    }
}

/** A job giving the box round a submesh's points, exactly as 32-bit floats will hold them. */
function* boundsOf(points, vertices) {
    const box = new Float64Array(6).fill(Infinity, 0, 3).fill(-Infinity, 3);
    yield* inBatches(vertices.length / 3, (from, to) => widen(box, points, vertices, from, to));
    const sides = Array.from(box, Math.fround);
    return { min: sides.slice(0, 3), max: sides.slice(3) };
}

/** A job that reserves a submesh's data in the `container`, and gives its glTF primitive. */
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
