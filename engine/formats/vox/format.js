import { VOX_FILE_LIMIT } from './limits.js';
import { readVox } from './readVox.js';
import { writeVox } from './writeVox.js';

export default {
    id: 'vox',
    extension: 'vox',
    mimeType: 'application/octet-stream',
    holds: 'blocks',
    upAxis: 'z',
    write: writeVox,
    read: readVox,
    magic: 'VOX ',
    byteLimit: VOX_FILE_LIMIT,
};
