'worklet';

import { faceShapeOfOffsets } from '../geometry/faceShape.js';
import { STEPS } from '../project/lattice.js';
import { times } from '../vector.js';
import { FACE_SHIFT, packUv, POSITION_STEPS, shapeWords, toFaceFrame } from './meshFormat.js';
import { cornerKey, FACE_CORNER_KEYS } from './neighbourhood.js';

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
export function createPushShaper({ offsets }) {
    // A roof repeats a few shapes many times.
    const known = new Map();
    return (word) => {
        const face = word >> FACE_SHIFT;
        const low = cornerKey(word & 31, (word >> 5) & 31, (word >> 10) & 31);
        const step = FACE_CORNER_KEYS[face];
        const four = [
            offsets.get(low + step[0]) ?? 0,
            offsets.get(low + step[1]) ?? 0,
            offsets.get(low + step[2]) ?? 0,
            offsets.get(low + step[3]) ?? 0,
        ];
        const name = face + ' ' + four.join();
        if (!known.has(name)) known.set(name, pushedWords(face, four));
        return known.get(name);
    };
}
