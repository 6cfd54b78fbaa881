import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { addMemoryPressure, collectEvery, collectGarbage } from '../collectGarbage.js';
import { runMeshTasks } from './meshTasks.js';

// About 8 MB of jobs.
const JOBS_A_COLLECTION = 128;
// A smaller buffer may be cut from memory already in use, which then has to be cleared.
const PRESSURE_BYTES = 32 * 2 ** 20;

let runtime = null;
const noteJobs = collectEvery(JOBS_A_COLLECTION, () => {
    runOnRuntimeAsync(runtime, collectGarbage);
    addMemoryPressure(PRESSURE_BYTES);
});

/** Runs mesh tasks on a background thread, in the order that they are sent. */
export function meshInBackground(tasks) {
    runtime ??= createWorkletRuntime({ name: 'mesher' });
    const results = runOnRuntimeAsync(runtime, runMeshTasks, tasks);
    noteJobs(tasks.filter(({ job }) => job).length);
    return results;
}
