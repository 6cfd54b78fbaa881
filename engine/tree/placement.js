import { COORDINATE_LIMIT } from '../project/lattice.js';
import { Refusal } from '../Refusal.js';
import { add } from '../vector.js';
import { changeObject } from './records.js';

export const SCALE_LIMITS = { least: 0.001, most: 1000 };

function setPosition(edit, id, position) {
    if (!position.every((value) => Math.abs(value) <= COORDINATE_LIMIT)) {
        throw new Refusal('layers.positionTooFar', { limit: COORDINATE_LIMIT });
    }
    if (!position.every(Number.isInteger)) throw new Refusal('layers.positionNotWhole');
    changeObject(edit, id, { position });
}

export function setCoordinate(edit, id, axis, value) {
    const position = [...edit.project.objects.get(id).position];
    position[axis] = value;
    setPosition(edit, id, position);
}

/** Moves objects by whole blocks, from where they stand now. */
export function moveObjects(edit, ids, offset) {
    for (const id of ids) setPosition(edit, id, add(edit.project.objects.get(id).position, offset));
}

/** Adds a quarter turn about an axis, 0 to 2. */
export function turnObject(edit, id, axis) {
    const { rotation } = edit.project.objects.get(id);
    changeObject(edit, id, {
        rotation: rotation.map((turns, at) => (at === axis ? (turns + 1) % 4 : turns)),
    });
}

export function setScale(edit, id, scale) {
    if (!(scale > 0)) throw new Refusal('layers.scaleNotPositive');
    if (scale < SCALE_LIMITS.least || scale > SCALE_LIMITS.most) {
        throw new Refusal('layers.scaleOutOfRange', SCALE_LIMITS);
    }
    changeObject(edit, id, { scale });
}
