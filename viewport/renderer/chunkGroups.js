'worklet';

import { emptyBox, growBox } from '../../engine/growBox.js';
import { drawOrderOf, inDrawOrder, listPages } from './pageList.js';

/**
 * The shown render chunks in one cell of a coarse grid over the world. A frame culls, chooses LODs
 * and lists pages by group, so its cost does not follow the number of chunks.
 *
 * @typedef {object} ChunkGroup
 * @property {'solid' | 'solo' | 'cutter'} kind - The object that Solo shows has groups of its own.
 * @property {number} scale - Shared by its members, as it decides their LOD.
 * @property {number} order - Shared too; see `drawOrderOf`.
 * @property {Set<object>} members
 * @property {{min: number[], max: number[]}} box
 * @property {number[]} triangles - At each LOD.
 * @property {Array<?object>} pageLists - A batch at each LOD, made when first drawn.
 * @property {object[]} incomplete - Members whose LOD 0 is absent or lacks its effects.
 * @property {number} level - The LOD last drawn on screen, which it keeps near a threshold.
 */

const GROUP_BLOCKS = 128;

export const createGroups = () => ({
    byKey: new Map(),
    stale: new Set(),
    // Round all that has changed shape since the shadow maps were last told.
    changed: emptyBox(),
    // See `selectGroups`.
    selections: {},
});

function noteChange({ groups }, { group, box, margin }) {
    groups.stale.add(group);
    if (group.kind !== 'cutter') growBox(groups.changed, box, margin);
}

export function leaveGroup(renderer, renderChunk) {
    if (renderChunk.group === null) return;
    noteChange(renderer, renderChunk);
    renderChunk.group.members.delete(renderChunk);
    renderChunk.group = null;
}

function kindOf({ id, isCutter }, solo) {
    if (isCutter) return 'cutter';
    return id === solo ? 'solo' : 'solid';
}

const meshOf = ({ preview, levels }, level) => preview?.mesh ?? levels[level] ?? levels[1];

/** Puts a render chunk that is in no group into the right one, if it has anything to show. */
export function regroup(renderer, renderChunk) {
    const { object, box, margin, levels, preview } = renderChunk;
    const isEmpty = preview === null && levels[1].triangles === 0 && !levels[0]?.triangles;
    if (!object.isShown || isEmpty) return;
    const { scale } = object.transform;
    const kind = kindOf(object, renderer.display?.solo);
    const order = kind === 'cutter' ? 0 : drawOrderOf(object, meshOf(renderChunk, 0));
    const cell = box.min.map((low, axis) =>
        Math.floor((low + box.max[axis]) / (2 * GROUP_BLOCKS * scale)),
    );
    // Only plain solids share groups, as Solo may want any one of the others.
    const key = `${kind} ${kind === 'solid' ? '' : object.id} ${scale} ${order} ${cell}`;
    const { byKey } = renderer.groups;
    if (!byKey.has(key)) {
        const contents = { box: null, triangles: null, pageLists: null, incomplete: null };
        const choice = { level: 0, blocksPerPoint: 0 };
        const members = new Set();
        byKey.set(key, {
            key,
            kind,
            objectId: object.id,
            scale,
            order,
            margin,
            members,
            ...contents,
            ...choice,
        });
    }
    renderChunk.group = byKey.get(key);
    renderChunk.group.members.add(renderChunk);
    noteChange(renderer, renderChunk);
}

export function pageListsOf(group, level) {
    group.pageLists[level] ??= listPages(
        Array.from(group.members, (member) => ({ slot: member.slot, mesh: meshOf(member, level) })),
        group.order,
        group.kind === 'cutter',
    );
    return group.pageLists[level];
}

function summarise(group) {
    const box = emptyBox();
    const triangles = [0, 0, 0, 0];
    const incomplete = [];
    // Tied ranks are drawn twice.
    const passes = group.order > 0 ? 2 : 1;
    group.members.forEach((member) => {
        growBox(box, member.box);
        for (let level = 0; level < 4; level++)
            triangles[level] += passes * meshOf(member, level).triangles;
        const isWhole = member.levels[0] !== null && !member.lacksEffects;
        if (!isWhole && member.preview === null) incomplete.push(member);
    });
    Object.assign(group, { box, triangles, incomplete, pageLists: [null, null, null, null] });
}

/** Brings the groups up to date with their members. */
export function refreshGroups({ groups }) {
    if (groups.stale.size === 0) return;
    groups.stale.forEach((group) => {
        if (group.members.size === 0) groups.byKey.delete(group.key);
        else summarise(group);
    });
    groups.stale.clear();
    groups.selections = {};
}

/**
 * The `solids`, in draw order, and `cutters` of the whole scene, or for a `solo` id of that object
 * alone. `bounds` are round them all and `solidBounds` round the solids, or null for none.
 */
export function selectGroups({ groups }, solo) {
    if (groups.selections[solo] !== undefined) return groups.selections[solo];
    const [solids, cutters, bounds, solidBounds] = [[], [], emptyBox(), emptyBox()];
    let margin = 0;
    groups.byKey.forEach((group) => {
        if (solo !== null && (group.kind === 'solid' || group.objectId !== solo)) return;
        growBox(bounds, group.box, group.margin);
        (group.kind === 'cutter' ? cutters : solids).push(group);
        if (group.kind === 'cutter') return;
        growBox(solidBounds, group.box);
        margin = Math.max(margin, group.margin);
    });
    return (groups.selections[solo] = {
        solo,
        solids: inDrawOrder(solids),
        cutters,
        margin,
        bounds: solids.length + cutters.length > 0 ? bounds : null,
        solidBounds: solids.length > 0 ? solidBounds : null,
    });
}
