// expo-gl's `endFrameEXP` never waits, and its thread draws its whole backlog before it shows any of
// it. Only `flushEXP` tells when a frame is done, and it blocks the JavaScript thread until then.

// How long that thread may be held. Little else needs it while the camera moves, and a timer would
// cost a quick frame its turn on the screen. At other times a stroke may be under way.
const BLOCK_MS = { moving: 14, still: 2 };
const SHORTER = 0.92;

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Waits for a frame mostly on a timer, for as long as the last frames took, and only then blocks.
 * Call `await rest(report)`, and then `flush()`.
 */
export function createFrameWaiter(gl) {
    const expectedMs = { full: 0, reduced: 0, final: 0 };
    let quality = 'full';
    let startedAt = 0;
    return {
        async rest({ isMoving, isReduced, isFinal }) {
            startedAt = Date.now();
            quality = isReduced ? 'reduced' : isFinal ? 'final' : 'full';
            const ms = expectedMs[quality] - (isMoving ? BLOCK_MS.moving : BLOCK_MS.still);
            if (ms > 0) await sleep(ms);
        },
        flush() {
            const blockedAt = Date.now();
            gl.flushEXP();
            const now = Date.now();
            // If it was done already, its time is unknown, so less is tried. One long frame, such as
            // one that draws the shadows, must not slow the many that follow.
            const last = expectedMs[quality];
            expectedMs[quality] =
                now - blockedAt > 1
                    ? Math.min(now - startedAt, 2 * last + 50)
                    : Math.min(last, now - startedAt) * SHORTER;
        },
    };
}
