import { asPart, inBatches, inTurn } from '../../jobs.js';
import { clamp } from '../../vector.js';
import { safeName } from '../fileName.js';
import { pageUvs } from '../mesh/atlasImage.js';
import { materialName } from '../mesh/pbr.js';

const LINES_AT_ONCE = 512;
const NORMAL_DECIMALS = 6;
const UV_DECIMALS = 8;

/** Writes numbers with no exponent and no spare zeros. A mesh has few distinct ones. */
function createPrinter(decimals) {
    const known = new Map();
    return (value) => {
        let text = known.get(value);
        if (text === undefined) {
            text = value.toFixed(decimals).replace(/\.?0+$/, '');
            known.set(value, text);
        }
        return text;
    };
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
function uniqueNames(meshes) {
    const lastNumbers = new Map();
    return meshes.map(({ name }) => {
        const stem = safeName(name);
        const number = (lastNumbers.get(stem) ?? 0) + 1;
        lastNumbers.set(stem, number);
        // A safe name has no dot, so this is no other object's.
        return number === 1 ? stem : `${stem}.${number}`;
    });
}

/** `written` counts the file's points and normals so far: indexes run on across objects. */
function* writeObject(file, { origin, unit, points, normals, submeshes }, written) {
    const metres = createPrinter(clamp(2 - Math.floor(Math.log10(unit)), 1, 20));
    const share = createPrinter(NORMAL_DECIMALS);
    const firstNormal = written.normals + 1;
    written.normals += normals.length / 3;
    // Each shell has its own points, as readers drop the second of two faces on the same ones.
    const numbers = new Int32Array((points.length / 3) * 2);

    const normalLine = (id) =>
        `vn ${share(normals[id * 3])} ${share(normals[id * 3 + 1])} ${share(normals[id * 3 + 2])}\n`;

    function pointLines({ vertices, glassShell }) {
        return writeLines(file, vertices.length / 3, (vertex) => {
            const at = vertices[vertex * 3] * 3;
            const key = vertices[vertex * 3] * 2 + (glassShell ? 1 : 0);
            if (numbers[key] !== 0) return '';
            numbers[key] = ++written.points;
            const x = metres(origin[0] + points[at]);
            const y = metres(origin[1] + points[at + 1]);
            return `v ${x} ${y} ${metres(origin[2] + points[at + 2])}\n`;
        });
    }

    function faceLines({ material, vertices, triangles, glassShell }) {
        const shell = glassShell ? 1 : 0;
        const corner = (index) => {
            const at = triangles[index] * 3;
            const point = numbers[vertices[at] * 2 + shell];
            return `${point}/${vertices[at + 2] + 1}/${vertices[at + 1] + firstNormal}`;
        };
        file.write(`usemtl ${materialName(material)}\n`);
        const line = (id) => `f ${corner(id * 3)} ${corner(id * 3 + 1)} ${corner(id * 3 + 2)}\n`;
        return writeLines(file, triangles.length / 3, line);
    }

    const sizeOf = (submesh) => submesh.triangles.length;
    yield* asPart(inTurn(submeshes, pointLines, sizeOf), 0, 0.2);
    yield* asPart(writeLines(file, normals.length / 3, normalLine), 0.2, 0.25);
    yield* asPart(inTurn(submeshes, faceLines, sizeOf), 0.25, 1);
}

/** A job that writes the meshes as OBJ statements, through `file.write(text)`. */
export function* writeGeometry(file, atlas, meshes) {
    const uvs = yield* asPart(pageUvs(atlas), 0, 0);
    const share = createPrinter(UV_DECIMALS);
    // OBJ's v starts at the bottom of the image.
    const uvLine = (id) => `vt ${share(uvs[id * 2])} ${share(1 - uvs[id * 2 + 1])}\n`;
    yield* asPart(writeLines(file, uvs.length / 2, uvLine), 0, 0.05);

    const names = uniqueNames(meshes);
    const written = { points: 0, normals: 0 };
    const writeNamed = (mesh, index) => {
        file.write(`o ${names[index]}\n`);
        return writeObject(file, mesh, written);
    };
    yield* asPart(
        inTurn(meshes, writeNamed, (mesh) => mesh.points.length),
        0.05,
        1,
    );
}
