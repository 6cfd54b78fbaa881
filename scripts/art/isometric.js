import { mix } from './picture.js';

const SUNLIGHT = 0xffe2b0;
const SHADOW = 0x2a1f5c;

/** Blocks by position. y is up; x runs to the lower right of the picture and z to the lower left. */
export function createBlocks() {
    const cells = new Map();
    const put = (x, y, z, colour, glows = false) =>
        cells.set(`${x},${y},${z}`, { x, y, z, colour, glows });
    return {
        put,
        has: (x, y, z) => cells.has(`${x},${y},${z}`),
        all: () => [...cells.values()],
        /** Both corners are included. `colourAt` may give null to leave a cell alone. */
        fill([x0, y0, z0], [x1, y1, z1], colourAt) {
            for (let x = x0; x <= x1; x++) {
                for (let y = y0; y <= y1; y++) {
                    for (let z = z0; z <= z1; z++) {
                        const colour = colourAt(x, y, z);
                        if (colour !== null) put(x, y, z, colour);
                    }
                }
            }
        },
    };
}

function faceColours(blocks, { x, y, z, colour, glows }) {
    if (glows) return { top: colour, left: colour, right: colour };
    const isShaded = [1, 2, 3, 4, 5, 6, 7, 8].some((far) => blocks.has(x - (far >> 1), y + far, z));
    return {
        top: isShaded ? mix(colour, SHADOW, 0.3) : mix(colour, SUNLIGHT, 0.2),
        left: mix(colour, SHADOW, 0.16),
        right: mix(colour, SHADOW, 0.48),
    };
}

/** Draws blocks `2 * half` pixels wide with their origin at `left`, `top`, through `tint`. */
export function drawBlocks(picture, blocks, { left, top, half, tint = (colour) => colour }) {
    const farFirst = blocks.all().sort((a, b) => a.x + a.y + a.z - (b.x + b.y + b.z));
    for (const block of farFirst) {
        const faces = faceColours(blocks, block);
        const middle = left + (block.x - block.z) * half;
        const peak = top + ((block.x + block.z) * half) / 2 - block.y * half;
        for (let across = -half; across < half; across++) {
            const inset = Math.ceil((Math.abs(across + 0.5) - 0.5) / 2);
            const side = across < 0 ? faces.left : faces.right;
            for (let down = inset; down < 2 * half - inset; down++) {
                picture.set(
                    middle + across,
                    peak + down,
                    tint(down < half - inset ? faces.top : side),
                );
            }
        }
    }
}
