import { asPart, inBatches, inTurn } from '../../jobs.js';
import { clamp } from '../../vector.js';
import { safeName } from '../fileName.js';
import { pageUvs } from '../mesh/atlasImage.js';
import { GLASS_SHELL, NORMAL_SCALE } from '../mesh/meshBuilder.js';
import { materialName } from '../mesh/pbr.js';

const LINES_AT_ONCE = 512;
const NORMAL_DECIMALS = 6;
const UV_DECIMALS = 8;
const REMEMBERED_NUMBERS = 2 ** 15;

/** Prints `offset + value * scale` with no exponent and no spare zeros. Most values recur. */
function createPrinter(decimals, scale = 1, offset = 0) {
    const known = new Map();
    return (value) => {
        let text = known.get(value);
        if (text === undefined) {
            if (known.size === REMEMBERED_NUMBERS) known.clear();
            text = (offset + value * scale).toFixed(decimals).replace(/\.?0+$/, '');
            known.set(value, (text = text === '-0' ? '0' : text));
        }
        return text;
    };
}

/** Gives the statement for the triple that starts at an index of `values`, turned as `sources` say. */
function createStatement(keyword, values, [x, y, z], [printX, printY, printZ]) {
    return (at) =>
        `${keyword} ${printX(values[at + x])} ${printY(values[at + y])} ${printZ(values[at + z])}\n`;
}

function writeLines(file, count, lineAt) {
    const writeSome = (from, to) => {
        let text = '';
        for (let index = from; index < to; index++) text += lineAt(index);
        file.write(text);
    };
    return inBatches(count, writeSome, LINES_AT_ONCE);
}

/** Readers join objects of one name, so later ones are numbered. */
function createNamer() {
    const lastNumbers = new Map();
    return (name) => {
        const stem = safeName(name);
        const number = (lastNumbers.get(stem) ?? 0) + 1;
        lastNumbers.set(stem, number);
        // A safe name has no dot, so this is no other object's.
        return number === 1 ? stem : `${stem}.${number}`;
    };
}

/** `written` counts the file's points and normals so far: indexes run on across objects. */
function* writeObject(file, { mesh, origin, placement }, written) {
    const { points, normals, submeshes } = mesh;
    const { sources, signs, unit, pivot } = placement;
    const decimals = clamp(2 - Math.floor(Math.log10(unit)), 1, 20);
    const metres = signs.map((sign, axis) =>
        createPrinter(decimals, sign * unit, origin[axis] - sign * unit * pivot[sources[axis]]),
    );
    const shares = signs.map((sign) => createPrinter(NORMAL_DECIMALS, sign / NORMAL_SCALE));
    const pointLine = createStatement('v', points, sources, metres);
    const normalLine = createStatement('vn', normals, sources, shares);
    const normalCount = normals === null ? 0 : normals.length / 3;
    const firstNormal = written.normals + 1;
    written.normals += normalCount;
    // Each shell has its own points, as readers drop the second of two faces on the same ones.
    const numbersByShell = [];
    const numbersIn = (flags) =>
        (numbersByShell[flags & GLASS_SHELL] ??= new Int32Array(points.length / 3));

    function pointLines({ vertices, flags }) {
        const numbers = numbersIn(flags);
        const writeSome = (from, to) => {
            let text = '';
            for (let at = from * 3, end = to * 3; at < end; at += 3) {
                if (numbers[vertices[at]] !== 0) continue;
                numbers[vertices[at]] = ++written.points;
                text += pointLine(vertices[at] * 3);
            }
            file.write(text);
        };
        return inBatches(vertices.length / 3, writeSome, 2 * LINES_AT_ONCE);
    }

    function faceLines({ material, vertices, triangles, flags }) {
        const numbers = numbersIn(flags);
        // Corners in a row mostly share their uv and normal.
        let uv = -1;
        let normal = -1;
        let ending = '';
        const writeSome = (from, to) => {
            let text = '';
            for (let corner = from * 3, end = to * 3; corner < end; corner++) {
                const at = triangles[corner] * 3;
                if (vertices[at + 2] !== uv || vertices[at + 1] !== normal) {
                    uv = vertices[at + 2];
                    normal = vertices[at + 1];
                    ending = normals === null ? `/${uv + 1}` : `/${uv + 1}/${normal + firstNormal}`;
                }
                text += (corner % 3 === 0 ? '\nf ' : ' ') + numbers[vertices[at]] + ending;
            }
            file.write(to * 3 === triangles.length ? `${text}\n` : text);
        };
        file.write(`usemtl ${materialName(material)}`);
        return inBatches(triangles.length / 3, writeSome, LINES_AT_ONCE);
    }

    const sizeOf = (submesh) => submesh.triangles.length;
    yield* asPart(inTurn(submeshes, pointLines, sizeOf), 0, 0.3);
    yield* asPart(
        writeLines(file, normalCount, (id) => normalLine(id * 3)),
        0.3,
        0.35,
    );
    yield* asPart(inTurn(submeshes, faceLines, sizeOf), 0.35, 1);
}

/** A job that writes a scene from `exportMeshes` as OBJ statements, through `file.write(text)`. */
export function* writeGeometry(file, { atlas, nodes }) {
    const uvs = yield* asPart(pageUvs(atlas), 0, 0);
    const u = createPrinter(UV_DECIMALS);
    // OBJ's v starts at the bottom of the image.
    const v = createPrinter(UV_DECIMALS, -1, 1);
    const uvLine = (id) => `vt ${u(uvs[id * 2])} ${v(uvs[id * 2 + 1])}\n`;
    yield* asPart(writeLines(file, uvs.length / 2, uvLine), 0, 0.05);

    const uniqueName = createNamer();
    const written = { points: 0, normals: 0 };
    const writeNamed = (node) => {
        file.write(`o ${uniqueName(node.name)}\n`);
        return writeObject(file, node, written);
    };
    yield* asPart(
        inTurn(nodes, writeNamed, ({ mesh }) => mesh.points.length),
        0.05,
        1,
    );
}
