import { remembered } from '../remembered.js';
import { cutLinks, reachOf } from './cutLinks.js';

/**
 * Gives a function that tells where cuts may have changed since it was last called: by target id,
 * the reaches (cutLinks.js) that each changed link had and has.
 */
export function createCutWatcher(project) {
    const seen = new Map();
    let links = null;

    function takeChanges() {
        const changes = new Map();
        const note = (link, reach) => remembered(changes, link.target.id, () => []).push(reach);
        if (links !== cutLinks(project)) {
            links = cutLinks(project);
            const current = new Set();
            links.forEach((list) => list.forEach((link) => current.add(link)));
            seen.forEach((reach, link) => {
                if (current.has(link)) return;
                seen.delete(link);
                if (reach !== null) note(link, reach);
            });
            current.forEach((link) => seen.has(link) || seen.set(link, null));
        }
        seen.forEach((reach, link) => {
            if (reach?.revision === link.volume.revision) return;
            if (reach !== null) note(link, reach);
            seen.set(link, reachOf(link));
            note(link, reachOf(link));
        });
        return changes;
    }

    takeChanges();
    return takeChanges;
}
