import { TILE_TEXELS } from '../project/lattice.js';
import { turnTexel } from './ink/ink.js';
import { uprightTurn } from './surface/surfacePoint.js';
import { texelAt } from './surface/rows.js';
import { blockColourOf, tileOf } from './surface/surface.js';

const shownAt = (face, texel) => tileOf(face)?.[texel] || blockColourOf(face);

/** The `{ rgb, material, emissiveStrength }` under a point of a view, or null. */
export function pickColour(view, point) {
    const surfacePoint = view.locate(point);
    if (surfacePoint === null) return null;
    return {
        ...view.project.palette.entries[
            shownAt(surfacePoint.faceChart.face, texelAt(surfacePoint.u, surfacePoint.v))
        ],
    };
}

/**
 * The face under a point as a stencil, or null: `{ kind: 'tile', colours, texels }`, where `texels`
 * are 256 indexes into `colours`, upright, from the bottom left. It refers to no project.
 */
export function pickTile(view, point) {
    const surfacePoint = view.locate(point);
    if (surfacePoint === null) return null;
    const { face } = surfacePoint.faceChart;
    const turn = uprightTurn(face.faceCharts[0]);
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
