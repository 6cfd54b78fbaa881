import { createHistory } from '../../engine/history/document.js';
import { runToEnd } from '../../engine/jobs.js';
import { Refusal } from '../../engine/Refusal.js';
import { captureCheckpoint, writeCheckpoint } from './checkpoint.js';
import { openFolder, projectPath, PROJECTS_FOLDER, QUARANTINE_FOLDER } from './folder.js';
import { encodeStep } from './format/stepFile.js';
import { decodeFile, encodeFile } from './format/storedFile.js';
import { lastStepIn, readSummary } from './loadProject.js';
import { runPaced } from './pacing.js';
import { createSaveContext, markAllDirty } from './saveContext.js';

// What can be done to whole project folders while no one has them open.

// A file here marks the project of the same name as half made or half deleted.
const UNFINISHED_FOLDER = 'unfinished';

const markerPath = (id) => `${UNFINISHED_FOLDER}/${id}`;
const thumbnailPath = (id) => `${projectPath(id)}/thumbnail`;
const mark = (files, id) => files.write(markerPath(id), new Uint8Array(1));

function refuseToSave(error) {
    throw error instanceof Refusal ? error : new Refusal('common.saveFailed');
}

/** The ids of the `whole` projects, and of the `unfinished` ones. */
export async function listFolders(files) {
    // In this order, a project that is begun between the two calls is in neither list.
    const ids = await files.list(PROJECTS_FOLDER);
    const unfinished = await files.list(UNFINISHED_FOLDER);
    const isProject = (id) => !id.startsWith('.') && !unfinished.includes(id);
    return { whole: ids.filter(isProject), unfinished };
}

export async function removeFolder(files, id) {
    // Deleting is how a full disk is cleared, so it must go ahead even if the mark cannot be made.
    await mark(files, id).catch(() => null);
    await files.remove(projectPath(id));
    await files.remove(markerPath(id));
}

async function makeWholeOrNothing(files, id, fill) {
    try {
        await mark(files, id);
        await fill();
        await files.remove(markerPath(id));
    } catch (error) {
        await removeFolder(files, id).catch(() => null);
        refuseToSave(error);
    }
}

export const writeNewFolder = (files, project, pacer) =>
    makeWholeOrNothing(files, project.id, async () => {
        const folder = await openFolder(files, project.id);
        const context = createSaveContext(folder, project, createHistory());
        await runPaced(markAllDirty(context), pacer);
        await writeCheckpoint(
            context,
            await captureCheckpoint(context, pacer),
            folder.write,
            pacer,
        );
    });

/** New details, such as a name, are a step like any other, so that any manifest leads to them. */
export async function writeDetails(files, id, details, pacer) {
    const folder = await openFolder(files, id);
    const { name, updatedAt } = { ...(await readSummary(folder, pacer)), ...details };
    const step = { number: lastStepIn(folder) + 1, type: 'details', name, updatedAt, details };
    await folder.write('step', step.number, runToEnd(encodeStep(step))).catch(async (error) => {
        await folder.remove('step', step.number).catch(() => null);
        refuseToSave(error);
    });
}

/** Files do not hold their project's id, so they are copied without being decoded. */
export const copyFolder = (files, id, copyId, name, pacer) =>
    makeWholeOrNothing(files, copyId, async () => {
        const names = (await files.list(projectPath(id))).filter((at) => at !== QUARANTINE_FOLDER);
        for (const [done, file] of names.entries()) {
            const bytes = await files.read(`${projectPath(id)}/${file}`);
            await files.write(`${projectPath(copyId)}/${file}`, bytes);
            if (pacer.isDue()) await pacer.rest(done / names.length);
        }
        const now = Date.now();
        const thumbnail = await readThumbnail(files, id);
        const { updatedAt } = await readSummary(await openFolder(files, id), pacer);
        if (thumbnail?.updatedAt >= updatedAt) {
            await writeThumbnail(files, copyId, { ...thumbnail, updatedAt: now });
        }
        await writeDetails(files, copyId, { name, createdAt: now, updatedAt: now }, pacer);
    });

/** A thumbnail is `{ png, updatedAt }`: a picture or null, and the time of the edit that it shows. */
export const writeThumbnail = (files, id, { png, updatedAt }) =>
    files.write(
        thumbnailPath(id),
        runToEnd(encodeFile({ updatedAt }, [png ?? new Uint8Array(0)])).bytes,
    );

/** A thumbnail is no one's work, so a spoiled one is simply null, like a missing one. */
export async function readThumbnail(files, id) {
    try {
        const { value, arrayAt } = runToEnd(
            decodeFile(await files.read(thumbnailPath(id)), 'thumbnail'),
        );
        const png = arrayAt(0, Uint8Array);
        return { png: png.length > 0 ? png : null, updatedAt: value.updatedAt };
    } catch {
        return null;
    }
}
