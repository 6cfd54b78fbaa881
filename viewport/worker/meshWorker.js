import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { collectEvery, collectGarbage } from '../collectGarbage.js';
import { runMeshTasks } from './meshTasks.js';

// About 8 MB of jobs.
const JOBS_A_COLLECTION = 128;

let runtime = null;
const noteJobs = collectEvery(JOBS_A_COLLECTION, () => runOnRuntimeAsync(runtime, collectGarbage));

/** Runs mesh tasks on a background thread, in the order that they are sent. */
export function meshInBackground(tasks) {
    runtime ??= createWorkletRuntime({ name: 'mesher' });
    const results = runOnRuntimeAsync(runtime, runMeshTasks, tasks);
    noteJobs(tasks.filter(({ job }) => job).length);
    return results;
}
