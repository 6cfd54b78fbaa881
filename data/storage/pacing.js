import { nextTurn, startSlice } from '../../engine/jobs.js';

/** Runs a job within the time slices of a pacer (engine/jobs.js), and gives its result. */
export async function runPaced(job, pacer, progress) {
    for (;;) {
        const { done, value } = job.next();
        if (done) return value;
        if (pacer.isDue()) await pacer.rest(progress);
    }
}

/**
 * Makes pacers for saving. None of them rests during `withoutRests(work)`, since Android stops
 * timers in the background, just when work must get out.
 */
export function createSavePacers() {
    const resting = new Set();
    let urgentTasks = 0;

    function create({ isSpent = false } = {}) {
        let isOver = isSpent ? () => true : startSlice();
        return {
            isDue: () => urgentTasks === 0 && isOver(),
            async rest() {
                let wake;
                await new Promise((resolve) => {
                    resting.add((wake = resolve));
                    nextTurn().then(resolve);
                });
                resting.delete(wake);
                isOver = startSlice();
            },
        };
    }

    function withoutRests(work) {
        urgentTasks++;
        resting.forEach((wake) => wake());
        return work().finally(() => urgentTasks--);
    }

    return { create, withoutRests };
}
