import { cottageIsland, emblem, grain, groveIsland, lighthouseIsland } from './islands.js';
import { drawBlocks } from './isometric.js';
import { createPicture, mix } from './picture.js';

const WIDTH = 480;
const HEIGHT = 320;
const SKY = [0x26307c, 0x3848a8, 0x5862c8, 0x8878dc, 0xc888d8, 0xf898b8, 0xffb890, 0xffdc98];
const DITHER = [0.125, 0.625, 0.875, 0.375];

function skyAt(x, y, height) {
    const shades = 2 * (SKY.length - 1);
    const band = Math.floor((y / height) * shades + DITHER[(y & 1) * 2 + (x & 1)]);
    const shade = Math.min(shades, band);
    return mix(SKY[shade >> 1], SKY[(shade + 1) >> 1], 0.5);
}

function dusk(x, y) {
    const sky = skyAt(x, y, HEIGHT * 0.86);
    const fromSun = Math.hypot(x - 250, y - 262);
    if (fromSun < 34) return 0xfff6d0;
    if (fromSun < 58) return mix(sky, 0xfff6d0, fromSun < 44 ? 0.45 : 0.2);
    return grain(x, y, 3) < 0.005 * (1 - y / 150) ? 0xffffff : sky;
}

function drawCloudBank(picture, level, size, colour) {
    for (let centre = 0; centre < WIDTH + size; centre += size) {
        const radius = size * (0.7 + 0.6 * grain(centre, level, 1));
        const middle = level + size * grain(centre, level, 2);
        for (let x = Math.ceil(centre - radius); x < centre + radius; x++) {
            const top = Math.round(middle - 0.6 * Math.sqrt(radius ** 2 - (x - centre) ** 2));
            for (let y = top; y < HEIGHT; y++) picture.set(x, y, colour);
        }
    }
}

/** Floating islands at dusk. They stand to the sides, since screens put their text in the middle. */
export function drawBackdrop() {
    const picture = createPicture(WIDTH, HEIGHT, dusk);
    const far = (left, top, haze) => ({
        left,
        top,
        half: 2,
        tint: (colour) => mix(colour, skyAt(0, top, HEIGHT * 0.86), haze),
    });
    drawCloudBank(picture, 262, 13, 0xffc8b0);
    drawBlocks(picture, lighthouseIsland(), far(310, 226, 0.65));
    drawBlocks(picture, groveIsland(), far(186, 84, 0.5));
    drawBlocks(picture, cottageIsland(), far(440, 50, 0.6));
    drawCloudBank(picture, 277, 17, 0xf0a0bc);
    drawBlocks(picture, cottageIsland(), { left: 88, top: 170, half: 4 });
    drawBlocks(picture, lighthouseIsland(), { left: 402, top: 192, half: 4 });
    drawCloudBank(picture, 295, 22, 0xb884d0);
    return picture;
}

/** The emblem in a square of `size` pixels, on the sky or on nothing. */
export function drawEmblem(size, { onSky }) {
    const picture = createPicture(size, size, (x, y) => (onSky ? skyAt(x, y, size) : null));
    drawBlocks(picture, emblem(), { left: size / 2, top: size / 2 + 6, half: 4 });
    return picture;
}
