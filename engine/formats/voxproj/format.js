import { FILE_BYTES_LIMIT, MAGIC } from './limits.js';
import { readVoxproj } from './readVoxproj.js';
import { writeVoxproj } from './writeVoxproj.js';

export default {
    id: 'voxproj',
    extension: 'voxproj',
    mimeType: 'application/octet-stream',
    holds: 'project',
    write: writeVoxproj,
    read: readVoxproj,
    magic: MAGIC,
    byteLimit: FILE_BYTES_LIMIT,
};
