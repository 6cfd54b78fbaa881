const kilobytes = (bytes) => Math.round(bytes / 1024);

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

/** The kilobytes of the page's JavaScript data. Compiled code, which grows for long, is left out. */
export async function measureDataKB({ context, page }) {
    const session = await context.newCDPSession(page);
    const pieces = [];
    session.on('HeapProfiler.addHeapSnapshotChunk', ({ chunk }) => pieces.push(chunk));
    await session.send('HeapProfiler.takeHeapSnapshot');
    await session.detach();
    const { snapshot, nodes } = JSON.parse(pieces.join(''));
    const { node_fields: fields, node_types: types } = snapshot.meta;
    const [type, size] = [fields.indexOf('type'), fields.indexOf('self_size')];
    let bytes = 0;
    for (let at = 0; at < nodes.length; at += fields.length) {
        if (!['code', 'native'].includes(types[type][nodes[at + type]])) bytes += nodes[at + size];
    }
    return kilobytes(bytes);
}

/** What the page holds once its garbage is collected. It needs `countGlObjects` and the probe. */
export async function measureUsage({ context, page }) {
    const session = await context.newCDPSession(page);
    for (let pass = 0; pass < 3; pass++) await session.send('HeapProfiler.collectGarbage');
    const heap = await session.send('Runtime.getHeapUsage');
    const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
    await session.detach();
    return {
        buffersKB: kilobytes(heap.backingStorageSize),
        skiaKB: kilobytes(await page.evaluate(skiaBytes)),
        ...(await page.evaluate(() => window.glUsage())),
        nodes,
        listeners: jsEventListeners,
        diskKB: kilobytes(await page.evaluate(diskBytes)),
    };
}
