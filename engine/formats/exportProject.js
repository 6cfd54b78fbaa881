import { exportWith } from './exportWith.js';
import { writeGlb } from './glb/writeGlb.js';
import { writeObj } from './obj/writeObj.js';
import { writeSchem } from './schem/writeSchem.js';
import { writeVox } from './vox/writeVox.js';

const WRITERS = { glb: writeGlb, obj: writeObj, vox: writeVox, schem: writeSchem };

/**
 * A job giving a file, `{ name, mimeType, bytes, warnings }`. `settings` holds the app's `version`,
 * the `selection` of object ids if that is the scope, and any of EXPORT_DEFAULTS to change.
 */
export const exportProject = (project, settings) => exportWith(WRITERS, project, settings);
