import { turnInPlace } from '../geometry/orientation.js';
import { asPart, overItems } from '../jobs.js';
import { boxSize, boxToWorld, objectSummary, worldBounds, worldBox } from '../project/bounds.js';
import { COORDINATE_LIMIT } from '../project/lattice.js';
import { directionToWorld, rotationOf, toWorld, transformOf } from '../project/transform.js';
import { Refusal } from '../Refusal.js';
import { remembered } from '../remembered.js';
import { add, alongAxis, subtract } from '../vector.js';
import { changeObject } from './records.js';

export const SCALE_LIMITS = { least: 0.001, most: 1000 };

// Takes off the error that a scale such as 0.1 brings. Adding 0 turns -0 into 0.
const tidy = (value) => Math.round(value * 1e6) / 1e6 + 0;

const isInRange = (value) => Math.abs(value) <= COORDINATE_LIMIT;

/** Where an object stands: the low corner of its blocks in the world, or with none its origin. */
export const standingPoint = (project, object) =>
    (worldBox(project, object)?.min ?? object.position).map(tidy);

export function placeObject(edit, id, fields) {
    const object = {
        ...edit.project.objects.get(id),
        ...fields,
        position: fields.position.map(tidy),
    };
    const corner = worldBox(edit.project, object)?.min ?? object.position;
    if (!object.position.every(isInRange) || !corner.every(isInRange)) {
        throw new Refusal('layers.positionTooFar', { limit: COORDINATE_LIMIT });
    }
    edit.setObject(id, object);
}

const moveObject = (edit, id, offset) =>
    placeObject(edit, id, { position: add(edit.project.objects.get(id).position, offset) });

/** Sets one coordinate of the object's standing point. */
export function setCoordinate(edit, id, axis, value) {
    const { project } = edit;
    if (isInRange(value) && !Number.isInteger(value)) throw new Refusal('layers.positionNotWhole');
    const from = standingPoint(project, project.objects.get(id))[axis];
    moveObject(edit, id, alongAxis(axis, value - from));
}

/** Moves objects by whole blocks, from where they stand now. */
export const moveObjects = (edit, ids, offset) => ids.forEach((id) => moveObject(edit, id, offset));

/** A job that gives the box round some objects in the world, or null if they have no blocks. */
export function* measureObjects(project, ids) {
    const objects = ids.map((id) => project.objects.get(id));
    yield* overItems(objects, (object) => worldBox(project, object));
    return worldBounds(project, objects);
}

/** The same, widened to whole blocks for several objects, so that all of them stay on the grid. */
export function* boxToTurn(project, ids) {
    const box = yield* measureObjects(project, ids);
    if (box === null || ids.length === 1) return box;
    return { min: box.min.map(tidy).map(Math.floor), max: box.max.map(tidy).map(Math.ceil) };
}

/** A job that turns objects together, a quarter turn about one of the world's axes, on their base. */
export function* turnObjects(edit, ids, axis) {
    const { project } = edit;
    const { position } = project.objects.get(ids[0]);
    const box = (yield* asPart(boxToTurn(project, ids), 0, 0.2)) ?? {
        min: position,
        max: position,
    };
    const turn = turnInPlace(box, axis);
    turn.position[1] += box.min[1] - boxToWorld(turn, box).min[1];
    const rotations = new Map();
    function turnObject(id) {
        const { axes, position: origin } = transformOf(project.objects.get(id));
        const turned = () => rotationOf(axes.map((own) => directionToWorld(turn, own)));
        placeObject(edit, id, {
            rotation: remembered(rotations, axes, turned),
            position: toWorld(turn, origin),
        });
    }
    yield* asPart(overItems(ids, turnObject), 0.2, 1);
}

/** Scales an object about the middle of its base, as nearly as keeps its corner on the grid. */
export function setScale(edit, id, scale) {
    if (!(scale > 0)) throw new Refusal('layers.scaleNotPositive');
    if (scale < SCALE_LIMITS.least || scale > SCALE_LIMITS.most) {
        throw new Refusal('layers.scaleOutOfRange', SCALE_LIMITS);
    }
    const object = edit.project.objects.get(id);
    if (scale === object.scale) return;
    const { bounds } = objectSummary(edit.project, id);
    if (bounds === null) {
        placeObject(edit, id, { scale, position: object.position.map(Math.round) });
        return;
    }
    const old = worldBox(edit.project, object);
    const scaled = boxToWorld(transformOf({ ...object, scale, position: [0, 0, 0] }), bounds);
    const shrinkage = subtract(boxSize(old), boxSize(scaled));
    const min = old.min.map(
        (low, axis) => Math.round(low) + (axis === 1 ? 0 : Math.trunc(tidy(shrinkage[axis] / 2))),
    );
    placeObject(edit, id, { scale, position: subtract(min, scaled.min) });
}

export const setPivot = (edit, id, pivot) => changeObject(edit, id, { pivot });
