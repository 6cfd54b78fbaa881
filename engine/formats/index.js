import glb from './glb/format.js';
import obj from './obj/format.js';
import schem from './schem/format.js';
import vox from './vox/format.js';
import voxproj from './voxproj/format.js';

/**
 * A file format. The screens and scripts/convert.js read these, and know none by name.
 *
 * @typedef {object} Format
 * @property {string} id - Also the key of its name and summary in constants/strings/exporting.js.
 * @property {string} extension
 * @property {string} mimeType
 * @property {'mesh' | 'blocks' | 'project'} holds - Only a mesh takes a voxel size and an up axis.
 *   A project is always written whole, and is not on the Export screen.
 * @property {'y' | 'z'} [upAxis] - The one that its readers expect.
 * @property {Function} write - From `(project, objects, options)` to a job giving `{ bytes, warnings }`.
 * @property {Function} [note] - From `(objects, scope)` to the key of a remark to show first, or false.
 * @property {Function} [read] - From `(bytes, names)` to a job giving `{ project, warnings }`,
 *   and `hasVoxelSize` if the file gave the project its own.
 * @property {string} [magic] - With `read`: the ASCII that its files start with.
 * @property {number} [byteLimit] - With `read`: the size of the largest file that it takes.
 */

/** @type {Format[]} */
export const FORMATS = [glb, obj, vox, schem, voxproj];

export const EXPORT_FORMATS = FORMATS.filter(({ holds }) => holds !== 'project');

export const IMPORT_FORMATS = FORMATS.filter(({ read }) => read);

export const formatById = (id) => FORMATS.find((format) => format.id === id);
