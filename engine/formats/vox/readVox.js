import { asPart, inTurn } from '../../jobs.js';
import { boxBetween, joinBoxes, volumeSummary } from '../../project/bounds.js';
import { COORDINATE_LIMIT } from '../../project/lattice.js';
import { paletteIndex } from '../../project/palette.js';
import { createProject } from '../../project/project.js';
import { createVolume, forkVolume } from '../../project/volume.js';
import { Refusal } from '../../Refusal.js';
import { add, subtract } from '../../vector.js';
import { defaultColour } from './colours.js';
import { fitName, seedInstances } from './layers.js';
import { createWorkspace, modelChunks } from './modelChunks.js';
import { countStrays, nothingToImport, warningsOf } from './omissions.js';
import { parseVox } from './parseVox.js';
import { transformPoint } from './nodeTransform.js';
import { listInstances } from './sceneGraph.js';
import { usedRanges } from './usedRanges.js';

/** Where the low corner of a model's used ranges lands. It is a cell's centre that is placed. */
function lowCorner({ model, transform }, ranges) {
    const [first, last] = [0, 1].map((end) => {
        const centre = ranges.map((range, axis) => range[end] + 0.5 - (model.size[axis] >> 1));
        return transformPoint(transform, centre).map(Math.floor);
    });
    return boxBetween(first, last).min;
}

/** Gives a job that builds an instance. Instances of one model, turned alike, share their chunks. */
function createBuilder(file, palette) {
    const workspace = createWorkspace();
    const known = new Map();
    const indexes = [];
    const paletteIndexOf = (colour) =>
        (indexes[colour] ??= paletteIndex(palette, {
            rgb: file.colours[colour] ?? defaultColour(colour),
            ...file.materials.get(colour),
        }));

    return function* build(instance) {
        const { model, transform } = instance;
        yield 0;
        if (!known.has(model)) {
            const ranges = yield* asPart(usedRanges(model), 0, 0.2);
            known.set(model, { ranges, turns: new Map() });
        }
        const { ranges, turns } = known.get(model);
        const turn = `${transform.columns} ${transform.signs}`;
        const volume = turns.has(turn) ? forkVolume(turns.get(turn)) : createVolume();
        if (!turns.has(turn)) {
            const job = ranges && modelChunks(model, ranges, transform, workspace, paletteIndexOf);
            for (const chunk of job ? yield* asPart(job, 0.2, 1) : [])
                volume.chunks.set(chunk.key, chunk);
            if (turns.size === 0 && volumeSummary(volume).count < model.records.length) {
                yield* asPart(countStrays(file, model), 1, 1);
            }
            turns.set(turn, volume);
        }
        if (volume.chunks.size === 0) return null;
        return { ...instance, volume, position: lowCorner(instance, ranges) };
    };
}

/** A job that centres the scene over the origin, with its lowest block on the ground. */
function* standOnGround(instances) {
    let box = null;
    for (const { volume, position } of instances) {
        const { min, max } = volumeSummary(volume).bounds;
        box = joinBoxes(box, { min: add(position, min), max: add(position, max) });
        yield 1;
    }
    const sides = subtract(box.max, box.min);
    if (!sides.every((side) => side <= COORDINATE_LIMIT)) throw new Refusal('vox.tooSpreadOut');
    const corner = [sides[0] >> 1, 0, sides[2] >> 1];
    for (const instance of instances) {
        instance.position = subtract(subtract(instance.position, box.min), corner);
    }
}

/**
 * A job that turns a MagicaVoxel file into `{ project, warnings }`. Layers and objects that the
 * file does not name are numbered after `layerName` and `objectName`.
 */
export function* readVox(bytes, { name, layerName, objectName }) {
    const file = yield* asPart(parseVox(bytes), 0, 0.03);
    const listed = yield* asPart(listInstances(file), 0.03, 0.05);
    const project = createProject(fitName(name) || objectName);
    const build = createBuilder(file, project.palette);
    const building = inTurn(listed, build, ({ model }) => model.records.length);
    const instances = (yield* asPart(building, 0.05, 1)).filter((built) => built !== null);
    if (instances.length === 0) throw nothingToImport(file);
    yield* standOnGround(instances);
    seedInstances(project, instances, file.layers, { layerName, objectName });
    return { project, warnings: warningsOf(file, listed) };
}
