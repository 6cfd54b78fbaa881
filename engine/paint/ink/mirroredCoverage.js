import { remembered } from '../../remembered.js';
import { noRows } from '../surface/rows.js';
import { reflectRows } from './mirror.js';

/**
 * Gives the job that brings each mask's `mirrored` rings up to date with the changed masks
 * opposite it. Only new coverage is reflected, unless some has been taken back.
 */
export function mirrorCoverage(coverage, mirror) {
    const sourcesByMask = new Map();
    const links = new Map();

    function* link(mask) {
        const opposites = [];
        for (const flips of mirror.reflections) {
            opposites.push(...mirror.facesOpposite(mask.face, [flips]));
            yield 0;
        }
        for (const { face, images } of opposites) {
            const target = coverage.maskOn(face);
            target.mirrored ??= coverage.blankRings();
            remembered(sourcesByMask, target, () => []).push({ rings: mask.rings, images });
        }
        links.set(mask, { opposites, reflected: coverage.blankRings() });
    }

    function reflect(mask, outdated) {
        const { opposites, reflected } = links.get(mask);
        mask.rings.forEach((rows, ring) => {
            const done = reflected[ring];
            const fresh = noRows();
            let gained = 0;
            let lost = 0;
            for (let row = 0; row < 16; row++) {
                gained |= fresh[row] = rows[row] & ~done[row];
                lost |= done[row] & ~rows[row];
                done[row] = rows[row];
            }
            if ((gained | lost) === 0) return;
            for (const { face, images } of opposites) {
                const target = coverage.maskOn(face);
                if (lost !== 0) outdated.add(target);
                else reflectRows(images, fresh, target.mirrored[ring]);
            }
        });
    }

    return function* () {
        const outdated = new Set();
        for (const mask of coverage.changed.slice()) {
            if (!links.has(mask)) yield* link(mask);
            reflect(mask, outdated);
            yield 0;
        }
        for (const target of outdated) {
            target.mirrored = coverage.blankRings();
            for (const { rings, images } of sourcesByMask.get(target)) {
                rings.forEach((rows, ring) => reflectRows(images, rows, target.mirrored[ring]));
            }
            yield 0;
        }
    };
}
