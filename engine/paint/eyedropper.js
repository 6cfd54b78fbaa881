import { TILE_TEXELS } from '../project/lattice.js';
import { Refusal } from '../Refusal.js';
import { turnTexel } from './ink/ink.js';
import { uprightTurn } from './surface/surfacePoint.js';
import { texelAt } from './surface/rows.js';
import { shownAt, tileOf } from './surface/surface.js';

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
 * The paint of the face under a point as a stencil, or null: `{ kind: 'tile', colours, texels }`.
 * `texels` are 256 indexes into `colours`, upright as it is seen, from the bottom left, and a
 * colour of null is the bare block. It refers to no project.
 */
export function pickTile(view, point) {
    const surfacePoint = view.locate(point);
    if (surfacePoint === null) return null;
    const { face } = surfacePoint.faceChart;
    const tile = tileOf(face);
    if (tile === null) throw new Refusal('painting.noPaint');
    const turn = uprightTurn(face.faceCharts[0], view.up);
    const painted = Array.from({ length: TILE_TEXELS }, (_, at) => tile[turnTexel(at, turn)]);
    const indexes = [...new Set(painted)];
    return {
        kind: 'tile',
        colours: indexes.map((index) => view.project.palette.entries[index]),
        texels: painted.map((index) => indexes.indexOf(index)),
    };
}
