import { sameTile, tileHash } from './tiles.js';

/** Holds one item, `{ texels, … }`, for each different tile. */
export function createTileSet() {
    const byHash = new Map();
    return {
        find: (texels) => byHash.get(tileHash(texels))?.find((at) => sameTile(at.texels, texels)),
        add(item) {
            const hash = tileHash(item.texels);
            if (byHash.has(hash)) byHash.get(hash).push(item);
            else byHash.set(hash, [item]);
            return item;
        },
        remove(item) {
            const hash = tileHash(item.texels);
            const others = byHash.get(hash).filter((other) => other !== item);
            if (others.length > 0) byHash.set(hash, others);
            else byHash.delete(hash);
        },
    };
}
