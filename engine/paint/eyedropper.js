import { TILE_TEXELS } from '../project/lattice.js';
import { turnTexel } from './ink/ink.js';
import { uprightTurn } from './surface/place.js';
import { texelAt } from './surface/rows.js';
import { blockColourOf, tileOf } from './surface/surface.js';

const shownAt = (face, texel) => tileOf(face)?.[texel] || blockColourOf(face);

/** The `{ rgb, material, emissiveStrength }` under a point of a view, or null. */
export function pickColour(view, point) {
    const place = view.locate(point);
    if (place === null) return null;
    return {
        ...view.project.palette.entries[shownAt(place.facet.face, texelAt(place.u, place.v))],
    };
}

/**
 * The face under a point as a stencil, or null: `{ kind: 'tile', colours, texels }`, where `texels`
 * are 256 indexes into `colours`, upright, from the bottom left. It refers to no project.
 */
export function pickTile(view, point) {
    const place = view.locate(point);
    if (place === null) return null;
    const { face } = place.facet;
    const turn = uprightTurn(face.facets[0]);
    const shown = Array.from({ length: TILE_TEXELS }, (_, at) =>
        shownAt(face, turnTexel(at, turn)),
    );
    const indexes = [...new Set(shown)];
    return {
        kind: 'tile',
        colours: indexes.map((index) => ({ ...view.project.palette.entries[index] })),
        texels: shown.map((index) => indexes.indexOf(index)),
    };
}
