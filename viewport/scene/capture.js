import { Refusal } from '../../engine/Refusal.js';
import { PLAIN_DISPLAY } from './display.js';

const TILE_PIXELS = 512;
const MESHES_A_STEP = 8;
// The frames of a turntable share their targets and shadow maps, so these are kept a little.
const RELEASE_MS = 2000;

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

const displayFor = (request) => ({
    ...PLAIN_DISPLAY,
    ...request.lighting,
    background: request.background ?? null,
});

/**
 * Takes pictures, one at a time and a tile at a time; see renderer/captureTile.js. `until(test)`
 * resolves once that test passes, and `fullMeshes(renderChunks)` gives each one's whole LOD 0.
 */
export function createCapturer({ state, uploads, scheduler, ranks }, { until, fullMeshes }) {
    const answers = new Map();
    let tickets = 0;
    // Grows whenever a renderer goes away.
    let losses = 0;
    let hasRenderer = false;
    let queue = Promise.resolve();
    let releaseTimer = null;

    async function takePicture(request, lossesAtStart) {
        const { camera, width, height, draft = false, signal, onProgress } = request;
        const isOff = () => signal?.aborted || losses !== lossesAtStart;

        async function waitFor(test) {
            await until(() => isOff() || test(), signal);
            if (isOff()) throw new Refusal('common.cancelled');
        }

        async function step(message) {
            const ticket = tickets++;
            answers.set(ticket, null);
            uploads.post({ type: 'capture', ticket, ...message });
            try {
                await waitFor(() => answers.get(ticket) !== null);
                if (answers.get(ticket).hasFailed) throw new Refusal('viewport.tooMuchGlass');
                return answers.get(ticket);
            } finally {
                answers.delete(ticket);
            }
        }

        async function pixelsOf(part, onShare) {
            const tile = {
                camera: { ...camera, target: [...camera.target] },
                size: { width, height },
                part,
                display: displayFor(request),
                isDraft: draft,
            };
            let answer = await step({ tile });
            const { missing = [] } = answer;
            for (let done = 0; done < missing.length;) {
                const batch = missing.slice(done, (done += MESHES_A_STEP)).map(state.atSlot);
                const meshes = await fullMeshes(batch.filter(Boolean));
                answer = await step({ meshes, isLast: done >= missing.length });
                onShare(Math.min(1, done / missing.length));
            }
            return answer.pixels;
        }

        const isDrawn = () =>
            draft ? scheduler.hasWholeView() : scheduler.isIdle() && ranks.isSettled();
        await waitFor(() => hasRenderer && isDrawn());
        const picture = new Uint8Array(4 * width * height);
        const parts = partsOf(width, height);
        for (const [done, part] of parts.entries()) {
            const onShare = (share) => onProgress?.((done + share) / parts.length);
            const pixels = await pixelsOf(part, onShare);
            const rowBytes = 4 * part.width;
            for (let row = 0; row < part.height; row++) {
                const line = pixels.subarray(row * rowBytes, (row + 1) * rowBytes);
                picture.set(line, 4 * ((part.y + row) * width + part.x));
            }
            onShare(1);
        }
        return picture;
    }

    function capture(request) {
        const lossesAtStart = losses;
        const picture = queue.then(async () => {
            clearTimeout(releaseTimer);
            try {
                return await takePicture(request, lossesAtStart);
            } finally {
                if (hasRenderer)
                    releaseTimer = setTimeout(uploads.post, RELEASE_MS, { type: 'endCapture' });
            }
        });
        queue = picture.catch(() => {});
        return picture;
    }

    return {
        capture,
        answer: (report) => answers.has(report.ticket) && answers.set(report.ticket, report),
        gainRenderer: () => (hasRenderer = true),
        loseRenderer() {
            clearTimeout(releaseTimer);
            hasRenderer = false;
            losses++;
        },
    };
}
