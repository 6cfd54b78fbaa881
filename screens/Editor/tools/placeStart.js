import { useEditorStore } from '../../../data/store/editorStore.js';
import { FACE_NORMALS } from '../../../engine/project/lattice.js';
import { createObject } from '../../../engine/project/project.js';
import {
    directionToLocal,
    directionToWorld,
    toLocal,
    toWorld,
    transformOf,
} from '../../../engine/project/transform.js';
import { add, alongAxis, clamp, length, subtract, times } from '../../../engine/vector.js';
import { meetPlane } from './rectangle.js';

const HAIR = 1e-3;
// In camera distances: further off, the ground has faded out and a tap would lose the block.
const GROUND_REACH = 4;

/** The touched point on the face as it would be unpushed, so that a slope takes a block too. */
function faceContact(project, { objectId, cell, face, local }) {
    const transform = transformOf(project.objects.get(objectId));
    const point = local.map((value, axis) =>
        axis === face >> 1
            ? cell[axis] + 1 - (face & 1)
            : clamp(value, cell[axis] + HAIR, cell[axis] + 1 - HAIR),
    );
    return {
        point: toWorld(transform, point),
        normal: directionToWorld(transform, FACE_NORMALS[face]),
    };
}

/** From the side the ground is edge on, so blocks go in the upright plane at the view's centre. */
function uprightSpot({ target }, ray) {
    const axis = Math.abs(ray.direction[0]) > Math.abs(ray.direction[2]) ? 0 : 2;
    const toEye = -Math.sign(ray.direction[axis]);
    const level = Math.floor(target[axis]) + (toEye > 0 ? 0 : 1);
    const point = meetPlane(ray, axis, level);
    if (point === null || point[1] < 0) return null;
    point[axis] = level;
    return { point, normal: alongAxis(axis, toEye), lowest: HAIR };
}

function emptyContact(stage, pointer) {
    const [camera, ray] = [stage.camera(), stage.ray(pointer)];
    if (camera.pitch === 0) return uprightSpot(camera, ray);
    const point = meetPlane(ray, 1, 0);
    const reach = Math.max(camera.distance, Math.abs(ray.origin[1])) * GROUND_REACH;
    if (point === null) return null;
    if (!camera.orthographic && length(subtract(point, ray.origin)) > reach) return null;
    return { point: [point[0], 0, point[2]], normal: [0, 1, 0] };
}

/** The RectangleStart at the active object's cell that lies against what was touched, or null. */
export function placeStart(stage, pointer, hit) {
    const { project } = stage.document;
    const contact = hit ? faceContact(project, hit) : emptyContact(stage, pointer);
    if (contact === null) return null;
    const object = project.objects.get(useEditorStore.getState().activeObjectId);
    const transform = transformOf(object ?? createObject('', null));
    const point = toLocal(transform, contact.point);
    const normal = directionToLocal(transform, contact.normal);
    const axis = normal.findIndex((value) => value !== 0);
    return {
        objectId: object?.id,
        transform,
        cell: add(point, times(normal, HAIR)).map(Math.floor),
        axis,
        level: point[axis],
        sign: normal[axis],
        lowest: contact.lowest,
    };
}
