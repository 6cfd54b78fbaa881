import { writeGlb } from './writeGlb.js';

export default {
    id: 'glb',
    extension: 'glb',
    mimeType: 'model/gltf-binary',
    holds: 'mesh',
    upAxis: 'y',
    write: writeGlb,
};
