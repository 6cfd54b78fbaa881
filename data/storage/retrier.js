const RETRY_MS = 2000;

/** Tries writes until they succeed. `onChange` is called when `isFailing()` may have changed. */
export function createRetrier(onChange) {
    const failing = new Set();
    const failureListeners = new Set();
    let waiting = [];
    let timer = null;
    let isStopped = false;

    function retryNow() {
        clearTimeout(timer);
        timer = null;
        waiting.forEach((resume) => resume());
        waiting = [];
    }

    const nextChance = () =>
        new Promise((resume) => {
            if (isStopped) return;
            waiting.push(resume);
            timer ??= setTimeout(retryNow, RETRY_MS);
        });

    async function untilDone(write) {
        for (;;) {
            if (isStopped) await nextChance();
            try {
                await write();
                if (failing.delete(write)) onChange();
                return;
            } catch {
                failing.add(write);
                onChange();
                failureListeners.forEach((listener) => listener(false));
                await nextChance();
            }
        }
    }

    /** Whether `work()` gets to its end with no write failing. It goes on either way. */
    function succeeds(work) {
        let answer;
        return new Promise((resolve) => {
            answer = resolve;
            failureListeners.add(answer);
            work().then(
                () => answer(true),
                () => answer(false),
            );
        }).finally(() => failureListeners.delete(answer));
    }

    return {
        untilDone,
        succeeds,
        retryNow,
        isFailing: () => failing.size > 0,
        /** Leaves every write, waiting or yet to come, undone for ever. */
        stop() {
            isStopped = true;
            clearTimeout(timer);
            waiting = [];
        },
    };
}
