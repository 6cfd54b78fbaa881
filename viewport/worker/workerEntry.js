import { runMeshTasks } from './meshTasks.js';

self.onmessage = ({ data }) => self.postMessage(runMeshTasks(data));
