// A device has no fsync. Its system writes files out within about 30 s, and this is twice that.
export const WRITEBACK_MS = 60000;

/**
 * Deletes what no kept manifest needs. Those kept are the last two, and all back to the newest
 * that has had time to reach the disk: so a power cut always leaves one whole checkpoint.
 */
export async function collectGarbage(context, pacer) {
    const { folder } = context;
    const isDurable = ({ savedAt }) => Math.abs(Date.now() - savedAt) >= WRITEBACK_MS;
    const durable = context.manifests.findIndex(isDurable);
    if (durable < 0) return;
    context.manifests = context.manifests.slice(0, Math.max(2, durable + 1));
    // Newer manifests add only packs and steps with higher numbers than the oldest has.
    const oldest = context.manifests[context.manifests.length - 1];
    const packs = new Set(oldest.packs.map(([number]) => number));
    const lastPack = Math.max(...packs);
    const history = new Set(oldest.history);
    const isGarbage = {
        manifest: (number) => number < oldest.step,
        pack: (number) => number < lastPack && !packs.has(number),
        step: (number) => number <= oldest.step && !history.has(number),
    };
    for (const kind of Object.keys(isGarbage)) {
        for (const number of folder.numbers(kind).filter(isGarbage[kind])) {
            // A file that will not go does no harm, and is tried again next time.
            await folder.remove(kind, number).catch(() => null);
            if (pacer.isDue()) await pacer.rest();
        }
    }
}
