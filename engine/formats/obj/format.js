import { standsOnPivot, writeObj } from './writeObj.js';

export default {
    id: 'obj',
    extension: 'zip',
    mimeType: 'application/zip',
    holds: 'mesh',
    write: writeObj,
    note: (objects, scope) => standsOnPivot(objects, scope) && 'exporting.onPivot',
};
