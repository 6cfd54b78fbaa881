import { Refusal } from '../../../engine/Refusal.js';

// A project's files are never rewritten in place, so one folder can mix versions, and each file is
// upgraded as it is read. To change the format, add a function here that turns the
// `{ value, arrayAt }` of a file of the last version into that of the next.
const MIGRATIONS = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function upgrade(file, version) {
    if (version > FORMAT_VERSION) throw new Refusal('projects.newerFormat');
    return MIGRATIONS.slice(version - 1).reduce((older, migrate) => migrate(older), file);
}
