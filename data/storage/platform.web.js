// A tab that is reloading, or has just left the Editor, is given this long to let go.
const LOCK_WAIT_MS = 600;

const lockName = (id) => `voxel-editor-project-${id}`;

const lockWithBrowser = (id) =>
    new Promise((answer) => {
        const hold = () => new Promise((unlock) => answer(unlock));
        navigator.locks
            .request(lockName(id), { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold)
            .catch(() => answer(null));
    });

// A page on plain http, such as a tablet's view of a computer, has no locks, so it asks the other
// tabs. Two that ask at once are both refused.
async function lockByAsking(id) {
    const channel = new BroadcastChannel(lockName(id));
    let isTaken = false;
    channel.onmessage = ({ data }) => {
        if (data === 'wanted') channel.postMessage('taken');
        else isTaken = true;
    };
    channel.postMessage('wanted');
    await new Promise((resolve) => setTimeout(resolve, LOCK_WAIT_MS / 3));
    if (isTaken) channel.close();
    return isTaken ? null : () => channel.close();
}

/** Gives a function that unlocks the project, or null if another tab has it. */
export const lockProject = (id) => (navigator.locks ? lockWithBrowser(id) : lockByAsking(id));

/** Without this, a browser that is short of space may clear the projects. */
export const askToKeepStorage = () => navigator.storage?.persist().catch(() => false);

export const isStorageKept = async () => (await navigator.storage?.persisted()) === true;

const askFirst = (event) => event.preventDefault();

export function warnBeforeQuitting(isAtRisk) {
    if (isAtRisk) window.addEventListener('beforeunload', askFirst);
    else window.removeEventListener('beforeunload', askFirst);
}
