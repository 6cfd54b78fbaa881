// Soft, translucent, shaded and gradient strokes, far past a palette's worth of colours.
//   node tests/soak/paintColours.js [STROKES]
import assert from 'node:assert/strict';

import { pickColour, SHADES } from '../../engine/paint/index.js';
import { MATERIALS, PALETTE_LIMIT } from '../../engine/project/palette.js';
import { at, boxes, CENTRE, drag, fillAt, fromFront, paintedTexels } from '../support/painting.js';
import { seededRandom } from '../support/random.js';

const [strokes = 10000] = process.argv.slice(2).map(Number);
const GLASS = { rgb: 0x88ccff, material: 'glass', emissiveStrength: 0 };

/** A soft dab on the lone block that stands beside the wall. */
function dabBeside(model) {
    const view = fromFront(model.project, [-1.5, 0.5, 1]);
    drag(model, view, { colour: GLASS, size: 14, hardness: 0 }, [CENTRE]);
    assert.deepEqual(pickColour(view, CENTRE), GLASS);
    return paintedTexels(model).filter(({ cell }) => cell[0] < 0);
}

// A prop, and a wall that can show more colours at once than a palette holds.
for (const side of [4, 20]) {
    const [used, fresh] = [0, 1].map(() => boxes(`0,0,0 ${side},${side},1`, '-2,0,0 -1,1,1'));
    const random = seededRandom(side);
    const view = fromFront(used.project, [0, 0, 1]);
    const point = () => at(random.between(1, side * 16 - 1), random.between(1, side * 16 - 1));
    const colour = () => ({ rgb: random.between(0, 0xffffff), material: random.pick(MATERIALS) });
    for (let stroke = 0; stroke < strokes; stroke++) {
        const ink = { colour: colour(), endColour: colour(), opacity: random.pick([0.2, 0.5]) };
        const start = point();
        const end = { x: start.x + random.between(8, 200), y: start.y - random.between(8, 200) };
        const shade = random.pick([null, null, ...SHADES]);
        if (stroke % 10 === 0) fillAt(used, view, { ...ink, fillMode: 'face' }, start, end);
        else drag(used, view, { ...ink, shade, size: 16, hardness: 0 }, [start, end]);
    }
    assert.equal(used.project.palette.entries.length, PALETTE_LIMIT);
    assert.deepEqual(dabBeside(used), dabBeside(fresh));
    console.log(
        `After ${strokes} strokes on a ${side}x${side} wall, a dab is as in a new project.`,
    );
}
