import { Refusal } from '../../Refusal.js';

/** What every project file starts with. */
export const MAGIC = 'VOXPROJ\n';

export const MEGABYTE = 2 ** 20;
export const FILE_BYTES_LIMIT = 256 * MEGABYTE;

/** The most that a file may hold: many times the sample city. */
export const LIMITS = {
    megabytes: 512,
    objects: 100000,
    layers: 10000,
    // Of 32x32x32 cells, counted for each object that has one.
    chunks: 1000000,
    // Pushed corners and painted faces, counted once however many copies have them.
    details: 20000000,
};

/** Refuses `totals` that are past LIMITS. */
export function checkLimits(totals) {
    for (const [name, limit] of Object.entries(LIMITS)) {
        if (totals[name] > limit) throw new Refusal(`projects.file.tooMany.${name}`, { limit });
    }
}
