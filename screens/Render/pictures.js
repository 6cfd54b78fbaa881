import { createGifWriter } from '../../engine/formats/image/gif.js';
import {
    choosePalette,
    createHistogram,
    addToHistogram,
} from '../../engine/formats/image/gifPalette.js';
import { encodePng } from '../../engine/formats/image/png.js';
import { partOfTask, runInSlices } from '../../engine/jobs.js';

const CAPTURE_SHARE = 0.6;
const TURN_HUNDREDTHS = 400;

// The palette is chosen from small frames all round the turn, before the first real one.
const SURVEY = { frames: 12, side: 256, share: 0.08 };

/** What the settings ask for: `{ width, height, turns, frames, background }`. */
export function shotOf({ kind, width, height, size, frames, colour, transparent }) {
    const turns = kind === 'turntable';
    const sides = turns ? { width: size, height: size } : { width, height };
    return { ...sides, turns, frames, background: transparent ? null : colour };
}

/** Gives a PNG file's bytes. */
export async function renderStill(scene, camera, { width, height, background }, task) {
    const rgba = await scene.capture({
        camera,
        width,
        height,
        background,
        ...partOfTask(task, 0, CAPTURE_SHARE),
    });
    return runInSlices(encodePng(rgba, width, height), partOfTask(task, CAPTURE_SHARE, 1));
}

/** Gives a GIF file's bytes. `cameraAt` takes the radians turned. It holds one frame at a time. */
export async function renderTurntable(
    scene,
    cameraAt,
    shot,
    { signal, onProgress },
    createCompositor,
) {
    const { width, frames, background } = shot;

    async function turn(count, side, jobFor, from, share) {
        const compositor = createCompositor(side, background);
        const size = { width: side, height: side };
        try {
            for (let frame = 0; frame < count; frame++) {
                const camera = cameraAt((2 * Math.PI * frame) / count);
                const model = await scene.capture({
                    ...size,
                    camera,
                    background: null,
                    signal,
                });
                await runInSlices(jobFor(compositor.compose(model)), { signal });
                onProgress(from + (share * (frame + 1)) / count);
            }
        } finally {
            compositor.dispose();
        }
    }

    const histogram = createHistogram();
    const survey = (rgba) => addToHistogram(histogram, rgba);
    await turn(SURVEY.frames, Math.min(width, SURVEY.side), survey, 0, SURVEY.share);
    const writer = createGifWriter({
        width,
        height: width,
        palette: await runInSlices(choosePalette(histogram, background), { signal }),
        delay: Math.round(TURN_HUNDREDTHS / frames),
        transparent: background === null,
    });
    await turn(frames, width, writer.addFrame, SURVEY.share, 1 - SURVEY.share);
    return writer.finish();
}
