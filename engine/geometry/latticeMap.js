import { cellIndex, chunkKeyAt } from '../project/lattice.js';

/** Values for cells or corners. `chunks` maps a chunk's key to a Map from index to value. */
export function createLatticeMap() {
    const chunks = new Map();
    // Look-ups cluster, so the last chunk is kept at hand.
    let chunkX, chunkY, chunkZ, values;

    function valuesAt(x, y, z) {
        if (x >> 5 === chunkX && y >> 5 === chunkY && z >> 5 === chunkZ) return values;
        chunkX = x >> 5;
        chunkY = y >> 5;
        chunkZ = z >> 5;
        const key = chunkKeyAt(x, y, z);
        if (!chunks.has(key)) chunks.set(key, new Map());
        return (values = chunks.get(key));
    }

    return {
        chunks,
        get: (x, y, z) => valuesAt(x, y, z).get(cellIndex(x, y, z)),
        set: (x, y, z, value) => valuesAt(x, y, z).set(cellIndex(x, y, z), value),
    };
}
