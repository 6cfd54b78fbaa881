import { writeObj } from './writeObj.js';

export default {
    id: 'obj',
    extension: 'zip',
    mimeType: 'application/zip',
    holds: 'mesh',
    write: writeObj,
};
