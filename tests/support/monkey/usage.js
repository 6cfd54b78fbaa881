/** An init script that keeps `window.glUsage()`: the live GL contexts, and the objects in them. */
export function countGlObjects() {
    const GL = WebGL2RenderingContext.prototype;
    const counts = new WeakMap();
    const contexts = [];
    const KINDS = 'Buffer Texture Framebuffer Renderbuffer Program VertexArray'.split(' ');
    for (const [verb, change] of Object.entries({ create: 1, delete: -1 })) {
        for (const kind of KINDS) {
            const original = GL[verb + kind];
            GL[verb + kind] = function (...args) {
                if (!counts.has(this)) contexts.push(new WeakRef(this));
                counts.set(this, (counts.get(this) ?? 0) + (args[0] === null ? 0 : change));
                return original.apply(this, args);
            };
        }
    }
    window.glUsage = () => {
        const live = contexts.map((at) => at.deref()).filter((gl) => gl && !gl.isContextLost());
        const glObjects = live.reduce((sum, gl) => sum + counts.get(gl), 0);
        return { glContexts: live.length, glObjects };
    };
}

/** What Skia has taken of its WebAssembly heap: all that cannot be had by asking for it. */
function skiaBytes() {
    const { _malloc: take, _free: free, HEAPU8: heap } = window.CanvasKit;
    const ceiling = 64 * 2 ** 20;
    const PIECE = 1024;
    const taken = [take(PIECE)];
    while (taken[taken.length - 1] < Math.min(ceiling, heap.length / 2)) taken.push(take(PIECE));
    taken.forEach((address) => free(address));
    return ceiling - taken.length * (PIECE + 8);
}

async function diskBytes() {
    const stores = ['voxel-editor-documents', 'voxel-editor-cache'].map(window.probe.files);
    return (await Promise.all(stores)).flat().reduce((sum, [, bytes]) => sum + bytes.length, 0);
}

/** What the page holds once its garbage is collected. It needs `countGlObjects` and the probe. */
export async function measureUsage({ context, page }) {
    const session = await context.newCDPSession(page);
    for (let pass = 0; pass < 3; pass++) await session.send('HeapProfiler.collectGarbage');
    const heap = await session.send('Runtime.getHeapUsage');
    const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
    await session.detach();
    const kilobytes = (bytes) => Math.round(bytes / 1024);
    return {
        heapKB: kilobytes(heap.usedSize),
        buffersKB: kilobytes(heap.backingStorageSize),
        skiaKB: kilobytes(await page.evaluate(skiaBytes)),
        ...(await page.evaluate(() => window.glUsage())),
        nodes,
        listeners: jsEventListeners,
        diskKB: kilobytes(await page.evaluate(diskBytes)),
    };
}
