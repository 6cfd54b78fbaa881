import { inBatches } from '../mesh/batches.js';

const FLOAT = 5126;
const UNSIGNED_SHORT = 5123;
const UNSIGNED_INT = 5125;
const ARRAY_BUFFER = 34962;
const ELEMENT_ARRAY_BUFFER = 34963;

/** A job that copies `width` floats for each vertex, from where its id number `which` points. */
function copyFloats(target, vertices, which, source, width) {
    return inBatches(vertices.length / 3, (from, to) => {
        for (let vertex = from, at = from * width; vertex < to; vertex++, at += width) {
            const start = vertices[vertex * 3 + which] * width;
            target[at] = source[start];
            target[at + 1] = source[start + 1];
            if (width === 3) target[at + 2] = source[start + 2];
        }
    });
}

/** A job giving the box round a part's points, exactly as 32-bit floats will hold them. */
function* boundsOf(points, vertices) {
    const min = [Infinity, Infinity, Infinity];
    const max = [-Infinity, -Infinity, -Infinity];
    yield* inBatches(vertices.length / 3, (from, to) => {
        for (let axis = 0; axis < 3; axis++) {
            let low = min[axis];
            let high = max[axis];
            for (let at = from * 3; at < to * 3; at += 3) {
                const value = points[vertices[at] * 3 + axis];
                if (value < low) low = value;
                if (value > high) high = value;
            }
            min[axis] = low;
            max[axis] = high;
        }
    });
    return { min: min.map(Math.fround), max: max.map(Math.fround) };
}

/** A job that reserves a part's data in the `container`, and gives its glTF primitive. */
export function* addPrimitive(container, mesh, { material, vertices, triangles }, uvs) {
    const count = vertices.length / 3;
    const attribute = (which, source, width, bounds) => {
        const fill = (buffer, offset) =>
            copyFloats(new Float32Array(buffer, offset), vertices, which, source, width);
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
