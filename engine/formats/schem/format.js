import { writeSchem } from './writeSchem.js';

export default {
    id: 'schem',
    extension: 'schem',
    mimeType: 'application/octet-stream',
    holds: 'blocks',
    upAxis: 'y',
    write: writeSchem,
};
