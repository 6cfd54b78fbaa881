import { createCoverage } from '../../engine/paint/brush/coverage.js';
import { tipsFor } from '../../engine/paint/brush/tip.js';
import { createRasteriser } from '../../engine/paint/brush/rasteriser.js';
import {
    beginStamp,
    beginStroke,
    beginText,
    fill,
    markArea,
    pickColour,
    viewportView,
} from '../../engine/paint/index.js';
import { withDefaults } from '../../engine/paint/settings.js';
import { surfacePointOn } from '../../engine/paint/surface/surfacePoint.js';
import { forEachTexel } from '../../engine/paint/surface/rows.js';
import { createSurface } from '../../engine/paint/surface/surface.js';
import { runToEnd } from '../../engine/jobs.js';
import {
    cellAt,
    FACE_NORMALS,
    FACE_U,
    FACE_V,
    tileCellIndex,
    tileFace,
} from '../../engine/project/lattice.js';
import { volumeOf } from '../../engine/project/project.js';
import { add, cross, normalise, times } from '../../engine/vector.js';
import { openBoxes, storedCells } from './projects.js';

// A `model` is what openBoxes gives. A texel's name is 'x,y,z face texel'.

export const RED = { rgb: 0xff0000, material: 'matte', emissiveStrength: 0 };
export const BLUE = { rgb: 0x0000ff, material: 'matte', emissiveStrength: 0 };

/** A model of boxes written like '0,0,0 2,1,1'. */
export const boxes = (...names) =>
    openBoxes(...names.map((name) => name.split(' ').map((end) => end.split(',').map(Number))));

/** Screen points to a texel in `lookAt`'s views. */
const ZOOM = 4;
export const CENTRE = { x: 0, y: 0 };

/** The screen point that is so many texels right of and above the middle. */
export const at = (right, up, pressure) => ({ x: right * ZOOM, y: -up * ZOOM, pressure });

/** A parallel view from the direction `back`, with the world point `target` at CENTRE. */
export function lookAt(project, target, back, screenUp = [0, 1, 0]) {
    const right = normalise(cross(screenUp, back));
    const up = normalise(cross(back, right));
    const rayAt = ({ x, y }) => ({
        origin: [
            times(normalise(back), 1000),
            times(right, x / ZOOM / 16),
            times(up, -y / ZOOM / 16),
        ].reduce(add, target),
        direction: times(normalise(back), -1),
    });
    return viewportView(project, rayAt, up);
}

export const fromAbove = (project, target) => lookAt(project, target, [0, 1, 0], [0, 0, -1]);
export const fromFront = (project, target) => lookAt(project, target, [0, 0, 1]);

export function drag({ document }, view, settings, samples, begin = beginStroke) {
    document.run('paint', (edit) => {
        const tool = begin(edit, view, { colour: RED, ...settings }, samples[0]);
        if (tool.starting) runToEnd(tool.starting());
        samples.slice(1).forEach((sample) => tool.move(sample));
        tool.end();
    });
}

export const fillAt = ({ document }, view, settings, point = CENTRE, endPoint = undefined) =>
    document.run('fill', (edit) =>
        runToEnd(fill(edit, view, { colour: RED, ...settings }, point, endPoint)),
    );

export const maskOf = (rows) => ({
    width: rows[0].length,
    height: rows.length,
    bits: Uint8Array.from(rows.join(''), (letter) => letter === '#'),
});

const placing =
    (begin) =>
    ({ document }, picture, anchor, { turns, lifted, ...settings } = {}) =>
        document.run('paint', (edit) => {
            const placer = begin(edit, { colour: RED, ...settings }, lifted);
            placer.show(picture, anchor, turns);
            placer.end();
        });

export const letter = placing(beginText);
export const stamp = placing(beginStamp);

export function takeArea(view, from, to) {
    const marking = markArea(view, from);
    if (marking === null) return null;
    runToEnd(marking.moving(to));
    return runToEnd(marking.taking());
}

/** The texels that a view shows in a colour near its middle, cropped, as rows of text. */
export function reading(view, half = 7, rgb = RED.rgb) {
    const offsets = Array.from({ length: 2 * half }, (_, step) => step - half + 0.5);
    const rows = offsets.map((y) => offsets.map((x) => pickColour(view, at(x, -y))?.rgb === rgb));
    const isUsed = (_, column) => rows.some((row) => row[column]);
    return rows
        .filter((row) => row.includes(true))
        .map((row) =>
            row
                .filter(isUsed)
                .map((isInk) => (isInk ? '#' : '.'))
                .join(''),
        );
}

/** The centre of a texel of an unpushed face, in sixteenths. */
const plainCentre = (cell, face, texel) =>
    [
        times(cell, 16),
        times(FACE_NORMALS[face], 8),
        times(FACE_U[face], (texel & 15) - 7.5),
        times(FACE_V[face], (texel >> 4) - 7.5),
    ].reduce(add, [8, 8, 8]);

/** Every painted texel of an object, as `{ name, cell, face, texel, colour }`, sorted by name. */
export function paintedTexels({ project, objectId }) {
    const found = [];
    for (const { origin, tiles } of volumeOf(project, objectId).chunks.values()) {
        for (const [key, texels] of tiles) {
            const [cell, face] = [cellAt(origin, tileCellIndex(key)), tileFace(key)];
            texels.forEach((index, texel) => {
                if (index === 0) return;
                const colour = project.palette.entries[index];
                found.push({ name: `${cell} ${face} ${texel}`, cell, face, texel, colour });
            });
        }
    }
    return found.sort((a, b) => (a.name < b.name ? -1 : 1));
}

export const paintedNames = (model) => paintedTexels(model).map(({ name }) => name);

/** The centres of the painted texels of unpushed faces. */
export const paintedCentres = (model) =>
    paintedTexels(model).map(({ cell, face, texel }) => plainCentre(cell, face, texel));

/** How many of these texel names each face has, most first. */
export function countsByFace(names) {
    const counts = new Map();
    for (const name of names) {
        const face = name.slice(0, name.lastIndexOf(' '));
        counts.set(face, (counts.get(face) ?? 0) + 1);
    }
    return [...counts.values()].sort((a, b) => b - a);
}

export const surfaceOf = ({ project, objectId }) => createSurface(project, objectId);

export const facesOf = (model, surface = surfaceOf(model)) =>
    storedCells(model)
        .flatMap((cell) => FACE_NORMALS.map((_, direction) => surface.findFace(...cell, direction)))
        .filter((face) => face !== null);

export function coveredNames(coverage, ring = 0) {
    const names = [];
    for (const [{ x, y, z, direction }, { rings }] of coverage.masks) {
        forEachTexel(rings[ring], (texel) => names.push(`${x},${y},${z} ${direction} ${texel}`));
    }
    return names.sort();
}

export const tipOf = (settings) => tipsFor(withDefaults(settings))();

/** The names of the texels that one tap on a face covers. */
export function tapOn(face, u, v, settings) {
    const coverage = createCoverage(1);
    createRasteriser(coverage).dab(tipOf(settings), surfacePointOn(face, u, v));
    return coveredNames(coverage);
}
