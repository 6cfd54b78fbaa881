import { createGifWriter } from '../../engine/formats/image/gif.js';
import {
    choosePalette,
    createHistogram,
    addToHistogram,
} from '../../engine/formats/image/gifPalette.js';
import { encodePng } from '../../engine/formats/image/png.js';
import { partOfTask, runInSlices } from '../../engine/jobs.js';
import { Refusal } from '../../engine/Refusal.js';

const CAPTURE_SHARE = 0.6;
const TURN_HUNDREDTHS = 400;

// The palette is chosen from small frames all round the turn, before the first real one.
const SURVEY = { frames: 12, side: 256, share: 0.08 };

// A picture is tried at about this size, to see that something is in it.
const TRIAL_SIDE = 160;

/**
 * What the settings ask for: `{ width, height, turns, frames, orthographic, background, lighting }`.
 * `lighting` is a part of a Display, which the preview and the file share.
 */
export function shotOf(settings, orthographic, groundHeight) {
    const { kind, width, height, size, frames, colour, transparent, sunTurn, groundShadow } =
        settings;
    const turns = kind === 'turntable';
    const sides = turns ? { width: size, height: size } : { width, height };
    const lighting = { sunTurn, groundShadow, groundHeight, hardAlpha: turns && transparent };
    const background = transparent ? null : colour;
    return { ...sides, turns, frames, orthographic, background, lighting };
}

export async function refuseEmpty(scene, camera, shot, { signal }) {
    const share = TRIAL_SIDE / Math.max(shot.width, shot.height);
    const [width, height] = [shot.width, shot.height].map((side) => Math.ceil(side * share));
    const lighting = { flatLight: true };
    const rgba = await scene.capture({ camera, width, height, lighting, draft: true, signal });
    if (rgba.every((value) => value === 0)) throw new Refusal('render.nothingInFrame');
}

/** Gives a PNG file's bytes. */
export async function renderStill(scene, camera, { width, height, background, lighting }, task) {
    const rgba = await scene.capture({
        camera,
        width,
        height,
        background,
        lighting,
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
    const { width, frames, background, lighting } = shot;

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
                    lighting,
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
