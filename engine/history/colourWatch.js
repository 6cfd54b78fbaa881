import { nextTurn, runInSlices } from '../jobs.js';
import { isShortOfRoom, prepareRoom } from './colourSlots.js';

/**
 * Counts a nearly full palette's colours between edits, in slices, so that the next stroke finds the
 * work done. An edit that comes first does it for itself. Gives the function that stops it.
 */
export function watchColours(document) {
    const { project } = document;
    let latest = null;

    async function count() {
        const own = (latest = {});
        const { revision } = project;
        const signal = {
            get aborted() {
                const isOutdated = latest !== own || project.revision !== revision;
                return isOutdated || document.openEdit() !== null;
            },
        };
        await nextTurn();
        try {
            await runInSlices(prepareRoom(project), { signal });
        } catch (error) {
            if (!signal.aborted) throw error;
        }
    }

    const check = () => isShortOfRoom(project.palette) && count();
    const unsubscribe = document.subscribe(({ type }) => type !== 'draft' && check());
    check();
    return () => {
        latest = null;
        unsubscribe();
    };
}
