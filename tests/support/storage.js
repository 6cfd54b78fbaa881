import { setImmediate } from 'node:timers/promises';

import { createLibrary } from '../../data/storage/library.js';
import { createMemoryFiles } from './memoryFiles.js';
import { contentsOf } from './projects.js';

/** Lets the journal be written, with no checkpoint. */
export const letWritesFinish = () => setImmediate();

/** Starts the app on a copy of these files, as after a force quit, and opens a project. */
export async function restart(contents, id, options) {
    const files = createMemoryFiles(new Map(contents));
    const library = createLibrary({ files, ...options });
    const handle = await library.open(id);
    const { document } = handle;
    return { id, files, library, handle, document, project: document.project };
}

/** Stores a project in fresh files and opens it. */
export async function storeAndOpen(project, options) {
    const files = createMemoryFiles();
    await createLibrary({ files }).add(project);
    return restart(files.contents, project.id, options);
}

/** Replaces the clock with one that moves only by `t.mock.timers.tick`, so nothing ever rests. */
export const stopClock = (t) => t.mock.timers.enable({ apis: ['Date'], now: Date.now() });

export const lossesOf = ({ handle }) => handle.losses.map(({ code }) => code);

/** A document's work and its place in its history, as text. */
export const stateOf = ({ project, history }) =>
    JSON.stringify([
        project.name,
        contentsOf(project),
        history.cursor,
        history.patches.length,
        Object.keys(project.extras)
            .sort()
            .map((name) => [name, project.extras[name]]),
    ]);

/** A list of the document's state now, which grows by one for each step file that it will write. */
export function recordStates(document) {
    const states = [stateOf(document)];
    const record = () => states.push(stateOf(document));
    document.subscribe(({ type }) => type === 'cancel' || type === 'draft' || record());
    document.subscribeExtras(record);
    return states;
}

export const bytesIn = (contents, kind = '') =>
    [...contents].reduce((sum, [path, { length }]) => sum + (path.includes(kind) ? length : 0), 0);

/** Calls `listener({ path, bytes? })` just before each write or removal. */
export function watchChanges(files, listener) {
    for (const method of ['write', 'remove']) {
        const original = files[method];
        files[method] = (path, bytes) => {
            listener({ path, bytes });
            return original(path, bytes);
        };
    }
}
