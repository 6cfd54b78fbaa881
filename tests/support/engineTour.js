// The engine from end to end, as digests to compare between JavaScript engines.
import { strToU8, unzipSync } from 'fflate';

import { createLibrary } from '../../data/storage/library.js';
import { createMemoryFiles } from './memoryFiles.js';
import { exportProject } from '../../engine/formats/exportProject.js';
import { scopedObjects } from '../../engine/formats/exportSettings.js';
import { createGifWriter } from '../../engine/formats/image/gif.js';
import {
    choosePalette,
    createHistogram,
    addToHistogram,
} from '../../engine/formats/image/gifPalette.js';
import { encodePng } from '../../engine/formats/image/png.js';
import { EXPORT_FORMATS } from '../../engine/formats/index.js';
import { readVox } from '../../engine/formats/vox/readVox.js';
import { runToEnd } from '../../engine/jobs.js';
import { buildCottage } from '../../engine/samples/buildCottage.js';
import { addEffect } from '../../engine/tree/effects.js';
import { contentsOf, openBoxes } from './projects.js';
import { seededRandom } from './random.js';
import { ACTION_KINDS, randomAction } from './randomActions.js';

const NAME = 'Café 屋根 🏠';

function digest(bytes) {
    let hash = 0;
    for (let at = 0; at < bytes.length; at++) hash = (Math.imul(hash, 16777619) + bytes[at]) | 0;
    return `${bytes.length}:${hash}`;
}

// Ids are random.
const withoutIds = (key, value) =>
    ['id', 'layerId'].includes(key)
        ? 0
        : ['objectOrder', 'cutTargets'].includes(key)
          ? value.length
          : value;

const digestWork = (project) =>
    `${project.name} ${digest(strToU8(JSON.stringify(contentsOf(project), withoutIds)))}`;

/** A zip file holds the time of day, so its entries are digested. */
function exportAll(project) {
    const digests = {};
    if (scopedObjects(project, 'project').length === 0) return digests;
    for (const { id: format } of EXPORT_FORMATS) {
        const { name, bytes } = runToEnd(exportProject(project, { format, version: '1' }));
        digests[name] = (format === 'obj' ? Object.values(unzipSync(bytes)) : [bytes]).map(digest);
        if (format !== 'vox') continue;
        const names = { name: NAME, layerName: 'Layer', objectName: 'Object' };
        digests.imported = digestWork(runToEnd(readVox(bytes, names)).project);
    }
    return digests;
}

async function editAndReopen(seed) {
    const random = seededRandom(seed);
    const files = createMemoryFiles();
    const { project } = openBoxes([
        [-2, -2, -2],
        [1, 1, 1],
    ]);
    project.name = NAME;
    await createLibrary({ files }).add(project);
    const first = await createLibrary({ files }).open(project.id);
    const start = digestWork(project);
    const kinds = ACTION_KINDS.map((kind) => randomAction(first.document, random, kind));
    const edited = digestWork(first.document.project);
    await first.close();

    const second = await createLibrary({ files }).open(project.id);
    const { document } = second;
    const reopened = digestWork(document.project);
    const exports = exportAll(document.project);
    while (await document.undo());
    await second.close();
    return { start, kinds, edited, reopened, exports, undone: digestWork(document.project) };
}

function exportWithEffects() {
    const { document, project } = openBoxes([
        [-1, 0, 0],
        [2, 2, 1],
    ]);
    document.run('effects', (edit) =>
        ['bevel', 'roughen'].forEach((type) => addEffect(edit, project.layerOrder[0], type)),
    );
    return exportAll(project);
}

function encodePictures() {
    const random = seededRandom(1);
    const side = 48;
    const rgba = new Uint8Array(4 * side * side).map((_, at) => (at >> 5) + random.between(0, 9));
    const histogram = createHistogram();
    runToEnd(addToHistogram(histogram, rgba));
    const palette = runToEnd(choosePalette(histogram, null));
    const gif = createGifWriter({
        width: side,
        height: side,
        palette,
        delay: 4,
        transparent: true,
    });
    runToEnd(gif.addFrame(rgba));
    return [runToEnd(encodePng(rgba, side, side)), gif.finish()].map(digest);
}

export default async function tourEngine(seeds) {
    const sessions = [];
    for (const seed of seeds) sessions.push(await editAndReopen(seed));
    return {
        sessions,
        cottage: exportAll(runToEnd(buildCottage((key) => key))),
        effects: exportWithEffects(),
        pictures: encodePictures(),
    };
}
