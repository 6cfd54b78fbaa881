import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { runMeshTasks } from './meshTasks.js';

let runtime = null;

/** Runs mesh tasks on a background thread, in the order that they are sent. */
export function meshInBackground(tasks) {
    runtime ??= createWorkletRuntime({ name: 'mesher' });
    return runOnRuntimeAsync(runtime, runMeshTasks, tasks);
}
