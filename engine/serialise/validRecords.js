import { EFFECT_TYPES } from '../mesh/effects/index.js';
import { MATERIALS, MAX_EMISSIVE_STRENGTH } from '../project/palette.js';
import { PIVOTS } from '../project/pivot.js';
import { SCALE_LIMITS } from '../tree/placement.js';

// What each field of a record may hold, for files that no checksum of our own vouches for. A check
// that passes undefined is of an optional field.

const LONGEST_NAME = 1000;
// A scaled object's own origin can lie far from its blocks.
const FARTHEST = 2 ** 32;

const isBoolean = (value) => typeof value === 'boolean';
export const isName = (name) => typeof name === 'string' && name.length <= LONGEST_NAME;
const optional = (check) => (value) => value === undefined || value === null || check(value);
const tripleOf = (check) => (list) => listOf(check)(list) && list.length === 3;

export const isId = (id) => typeof id === 'string' && /^[\w-]{1,64}$/.test(id);
export const listOf = (check) => (list) => Array.isArray(list) && list.every((at) => check(at));
const within = (least, most) => (value) =>
    typeof value === 'number' && value >= least && value <= most;
const wholeWithin = (least, most) => (value) =>
    Number.isInteger(value) && value >= least && value <= most;

/** A check that a record has valid `fields`, and no others. */
const recordOf = (fields) => (record) =>
    typeof record === 'object' &&
    record !== null &&
    Object.keys(record).every((name) => Object.hasOwn(fields, name)) &&
    Object.keys(fields).every((name) => fields[name](record[name]));

function isEffect(effect) {
    const params = EFFECT_TYPES.find(({ id }) => id === effect?.type)?.params;
    const checkOf = ([name, { most, whole }]) => [name, (whole ? wholeWithin : within)(0, most)];
    return recordOf({
        id: isId,
        type: () => params !== undefined,
        enabled: isBoolean,
        params: recordOf(Object.fromEntries(Object.entries(params ?? {}).map(checkOf))),
    })(effect);
}

const COMMON_FIELDS = { id: isId, name: isName, visible: isBoolean, locked: isBoolean };

export const LAYER_FIELDS = {
    ...COMMON_FIELDS,
    effects: listOf(isEffect),
    objectOrder: listOf(isId),
};

export const OBJECT_FIELDS = {
    ...COMMON_FIELDS,
    layerId: isId,
    position: tripleOf(within(-FARTHEST, FARTHEST)),
    rotation: tripleOf(wholeWithin(0, 3)),
    scale: within(SCALE_LIMITS.least, SCALE_LIMITS.most),
    isCutter: isBoolean,
    cutTargets: listOf(isId),
    pivot: optional((pivot) => PIVOTS.includes(pivot)),
    mirrorPlanes: optional(tripleOf(optional(wholeWithin(-FARTHEST, FARTHEST)))),
};

export const isLayer = recordOf(LAYER_FIELDS);
export const isObject = recordOf(OBJECT_FIELDS);

export const isPaletteEntry = recordOf({
    rgb: wholeWithin(0, 0xffffff),
    material: (material) => MATERIALS.includes(material),
    emissiveStrength: within(0, MAX_EMISSIVE_STRENGTH),
});
