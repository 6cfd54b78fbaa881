import { readVoxproj } from './readVoxproj.js';
import { FILE_BYTES_LIMIT, MAGIC } from './sections.js';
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
