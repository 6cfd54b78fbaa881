import { Refusal } from '../../engine/Refusal.js';

const TILE_PIXELS = 512;

function partsOf(width, height) {
    const parts = [];
    for (let y = 0; y < height; y += TILE_PIXELS) {
        for (let x = 0; x < width; x += TILE_PIXELS) {
            parts.push({
                x,
                y,
                width: Math.min(TILE_PIXELS, width - x),
                height: Math.min(TILE_PIXELS, height - y),
            });
        }
    }
    return parts;
}

/** Takes pictures a tile at a time. `until(test)` resolves once that test passes. */
export function createCapturer({ state, uploads, residency, scheduler }, until) {
    const answers = new Map();
    let tickets = 0;
    // Grows whenever a renderer goes away.
    let losses = 0;
    let hasRenderer = false;

    async function capture(request) {
        const { camera, width, height, background = null, draft = false, signal } = request;
        const lossesAtStart = losses;
        const isOff = () => signal?.aborted || losses !== lossesAtStart;

        async function waitFor(test) {
            await until(() => isOff() || test(), signal);
            if (isOff()) throw new Refusal('common.cancelled');
        }

        async function drawPart(part, acceptsCoarse) {
            const ticket = tickets++;
            answers.set(ticket, null);
            uploads.post({
                type: 'capture',
                ticket,
                camera: { ...camera, target: [...camera.target] },
                size: { width, height },
                part,
                background,
                isDraft: draft,
                acceptsCoarse,
            });
            try {
                await waitFor(() => answers.get(ticket) !== null);
                return answers.get(ticket);
            } finally {
                answers.delete(ticket);
            }
        }

        async function pixelsOf(part) {
            const { pixels, missing } = await drawPart(part, draft);
            if (pixels !== null) return pixels;
            await residency.bringBack(missing.map(state.atSlot), { atAnyRange: true });
            await waitFor(scheduler.isIdle);
            return (await drawPart(part, true)).pixels;
        }

        await waitFor(() => hasRenderer && (draft ? scheduler.hasWholeView() : scheduler.isIdle()));
        const picture = new Uint8Array(4 * width * height);
        const parts = partsOf(width, height);
        for (const [done, part] of parts.entries()) {
            const pixels = await pixelsOf(part);
            const rowBytes = 4 * part.width;
            for (let row = 0; row < part.height; row++) {
                const line = pixels.subarray(row * rowBytes, (row + 1) * rowBytes);
                picture.set(line, 4 * ((part.y + row) * width + part.x));
            }
            request.onProgress?.((done + 1) / parts.length);
        }
        return picture;
    }

    return {
        capture,
        answer: (report) => answers.has(report.ticket) && answers.set(report.ticket, report),
        gainRenderer: () => (hasRenderer = true),
        loseRenderer() {
            hasRenderer = false;
            losses++;
        },
    };
}
