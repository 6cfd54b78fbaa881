import { createPacer } from '../../engine/jobs.js';
import { createId } from '../../engine/project/project.js';
import { Refusal } from '../../engine/Refusal.js';
import { openFolder } from './folder.js';
import { loadProject, readSummary } from './loadProject.js';
import { startSession } from './sessions.js';
import * as folders from './projectFolders.js';

/**
 * All the projects in `files`. What cannot be done is refused with a Refusal and changes nothing.
 * Slow calls take `{ signal, onProgress }`.
 *
 *   lock(id)          gives a function that unlocks, or null if another tab has the project
 *   onNotice(code)    an open project's writes have begun to fail, or it has lost something
 *   onRisk(isAtRisk)  whether quitting now would lose an edit
 *   recoveredName     the name for whatever damage has left with none
 */
export function createLibrary({
    files,
    lock = async () => () => null,
    onNotice = () => null,
    onRisk = () => null,
    recoveredName = 'Recovered',
}) {
    const sessions = new Map();
    const listeners = new Set();
    const turns = new Map();

    const announce = () => listeners.forEach((listener) => listener());

    /** Runs the tasks for one project one after another. */
    function inTurn(id, task) {
        const result = (turns.get(id) ?? Promise.resolve()).then(task);
        const turn = result
            .catch(() => null)
            .then(() => turns.get(id) === turn && turns.delete(id));
        turns.set(id, turn);
        return result;
    }

    async function lockOrRefuse(id) {
        const unlock = await lock(id);
        if (unlock === null) throw new Refusal('projects.openElsewhere');
        return unlock;
    }

    async function whileLocked(id, task) {
        const unlock = await lockOrRefuse(id);
        try {
            return await task();
        } finally {
            unlock();
        }
    }

    /** Runs `task` with the project closed. Only deleting may go ahead of unsaved work. */
    const whileClosed = (id, task, { isDeleting = false } = {}) =>
        inTurn(id, async () => {
            const session = sessions.get(id);
            if (session?.isInUse()) throw new Refusal('projects.openElsewhere');
            if (session && !isDeleting && !(await session.autosave.flush())) {
                throw new Refusal('common.saveFailed');
            }
            session?.end();
            await whileLocked(id, task);
            announce();
        });

    async function refuseIfGone(id) {
        if (!(await folders.listFolders(files)).whole.includes(id))
            throw new Refusal('projects.gone');
    }

    const reportRisk = () =>
        onRisk([...sessions.values()].some(({ autosave }) => autosave.hasUnwrittenWork()));

    async function load(id, options) {
        await refuseIfGone(id);
        return loadProject(await openFolder(files, id), createPacer(options), recoveredName);
    }

    async function beginSession(id, options) {
        const unlock = await lockOrRefuse(id);
        let wasFailing = false;
        const onChange = (state) => {
            reportRisk();
            if (wasFailing === (state === 'failed')) return;
            wasFailing = !wasFailing;
            if (wasFailing) onNotice('common.saveFailed');
            announce();
        };
        const onEnd = () => {
            sessions.delete(id);
            unlock();
            reportRisk();
        };
        try {
            sessions.set(id, startSession(await load(id, options), { onChange, onNotice, onEnd }));
        } catch (error) {
            unlock();
            throw error;
        }
    }

    async function describe(id, pacer) {
        const session = sessions.get(id);
        const isUnsaved = session?.autosave.state() === 'failed';
        try {
            const { name, updatedAt } =
                session?.project ?? (await readSummary(await openFolder(files, id), pacer));
            return { id, name, updatedAt, isUnsaved, problem: null };
        } catch (error) {
            const problem = error.code ?? 'projects.damaged';
            return { id, name: null, updatedAt: 0, isUnsaved, problem };
        }
    }

    // Whoever is still making one holds its lock.
    const clearIfAbandoned = (id) =>
        whileLocked(id, async () => {
            const { unfinished } = await folders.listFolders(files);
            if (unfinished.includes(id)) await folders.removeFolder(files, id);
        }).catch(() => null);

    return {
        /** Each project's `{ id, name, updatedAt, isUnsaved, problem }`. A problem is a string key. */
        async list() {
            const { whole, unfinished } = await folders.listFolders(files);
            for (const id of unfinished) inTurn(id, () => clearIfAbandoned(id));
            const pacer = createPacer();
            const projects = [];
            // Work that could not be saved may have no folder at all.
            for (const id of new Set([...whole, ...sessions.keys()])) {
                projects.push(await describe(id, pacer));
                if (pacer.isDue()) await pacer.rest();
            }
            return projects;
        },

        /** Stores a project that has just been built, and gives its id. */
        async add(project, options) {
            const write = () => folders.writeNewFolder(files, project, createPacer(options));
            await whileClosed(project.id, write);
            return project.id;
        },

        /** Gives a handle (see sessions.js). `options.onSaveState` hears of its save state. */
        open: (id, options) =>
            inTurn(id, async () => {
                if (!sessions.has(id)) await beginSession(id, options);
                return sessions.get(id).join(options?.onSaveState);
            }),

        /** Gives a `project` to read but not to change, unsaved work included, and its `losses`. */
        read: (id, options) =>
            inTurn(id, async () => {
                if (sessions.has(id)) return { project: sessions.get(id).project, losses: [] };
                const { context, losses } = await whileLocked(id, () => load(id, options));
                return { project: context.project, losses };
            }),

        rename: (id, name) =>
            whileClosed(id, () =>
                refuseIfGone(id).then(() =>
                    folders.writeDetails(files, id, { name }, createPacer()),
                ),
            ),

        /** For a project that is open. It is saved as an edit is, but is no undo step. */
        setVoxelSize: (id, voxelSizeM) => sessions.get(id).autosave.setDetails({ voxelSizeM }),

        async duplicate(id, name, options) {
            const copyId = createId();
            const copy = () => folders.copyFolder(files, id, copyId, name, createPacer(options));
            await whileClosed(id, () => refuseIfGone(id).then(() => whileClosed(copyId, copy)));
            return copyId;
        },

        remove: (id) =>
            whileClosed(id, () => folders.removeFolder(files, id), { isDeleting: true }),

        /** A picture that cannot be stored is no loss, so this never fails. */
        saveThumbnail: (id, thumbnail) =>
            inTurn(id, async () => {
                await refuseIfGone(id);
                await folders.writeThumbnail(files, id, thumbnail);
                announce();
            }).catch(() => null),

        readThumbnail: (id) => folders.readThumbnail(files, id),

        /** `listener` is called when `list` or a thumbnail has changed through this library. */
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
