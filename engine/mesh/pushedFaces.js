'worklet';

import { faceShapeOfOffsets } from '../geometry/faceShape.js';
import { STEPS } from '../project/lattice.js';
import { times } from '../vector.js';
import { packUv, POSITION_STEPS, shapeWords, toFaceFrame } from './meshFormat.js';
import { byFaceShape } from './neighbourhood.js';

function pushedWords(face, offsets) {
    const { points, uvs, triangles } = faceShapeOfOffsets(face, offsets);
    const own = [];
    for (const point of points) toFaceFrame(face, times(point, POSITION_STEPS / STEPS), 0, own);
    const packed = uvs.map((uv) => packUv(uv[0], uv[1]));
    return shapeWords(
        own,
        3,
        packed,
        triangles.flatMap(({ corners }) => corners),
    );
}

/** Gives `shapeOf` for `packMesh`, where there are pushes and no effects. */
export const createPushShaper = ({ offsets }) => byFaceShape(offsets, pushedWords);
