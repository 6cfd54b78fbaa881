import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { model, voxFile } from '../voxFiles.js';

// A few steps to work on. An import is centred, so they lie across chunk borders.
const cells = Array.from({ length: 48 }, (_, at) => [at & 3, (at >> 2) & 3, at >> 4, 1 + (at & 1)]);
const steps = model(
    [4, 4, 3],
    cells.filter(([x, , z]) => z <= x),
);
export const STEPS_FILE = { name: 'Steps.vox', bytes: voxFile(steps) };

const picture = new PNG({ width: 12, height: 9 });
picture.data.forEach((_, at) => (picture.data[at] = at % 4 === 3 ? 255 : (at * 37) % 256));

const FILES = [
    STEPS_FILE,
    {
        name: 'Ramps.voxproj',
        bytes: readFileSync(new URL('../../fixtures/version-1.voxproj', import.meta.url)),
    },
    { name: 'Speckles.png', bytes: PNG.sync.write(picture) },
    { name: 'Dusk.hex', bytes: Buffer.from('ff8800\n223344\n88ccff\n') },
];

/** Answers a file picker: mostly with a file that it asks for, or else with any, perhaps cut short. */
export async function answerPicker(chooser, random) {
    const accepted = await chooser.element().getAttribute('accept');
    const fitting = FILES.filter(({ name }) => accepted.includes(name.slice(name.indexOf('.'))));
    const isClumsy = fitting.length === 0 || random.next() < 0.2;
    const { name, bytes } = random.pick(isClumsy ? FILES : fitting);
    const buffer = Buffer.from(bytes).subarray(
        0,
        isClumsy ? random.pick([40, Infinity]) : Infinity,
    );
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
