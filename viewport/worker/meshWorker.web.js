let worker = null;
const waiting = [];

function startWorker() {
    worker = new Worker(new URL('./workerEntry', window.location.href));
    worker.onmessage = ({ data }) => waiting.shift().resolve(data);
    worker.onerror = ({ message }) => {
        worker.terminate();
        worker = null;
        for (const { reject } of waiting.splice(0)) reject(new Error(message));
    };
}

/** Runs mesh tasks on a background thread, in the order that they are sent. */
export function meshInBackground(tasks) {
    if (worker === null) startWorker();
    worker.postMessage(tasks);
    return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
}
