import { MASKED } from './ink.js';

export const draftOf = (edit, { surface, x, y, z, direction }) =>
    edit.draftTile(surface.objectId, x, y, z, direction);

function differs({ texels, before }) {
    for (let at = 0; at < texels.length; at++) {
        if (texels[at] !== (before === null ? 0 : before[at])) return true;
    }
    return false;
}

/** The objects on which any draft, in a Map by face, differs from what was there. */
export function changedObjects(drafts) {
    const objectIds = new Set();
    drafts.forEach((draft, { surface: { objectId } }) => {
        if (!objectIds.has(objectId) && differs(draft)) objectIds.add(objectId);
    });
    return [...objectIds];
}

/** Paints some rows of a tile's texels, in place, at full coverage. */
export function paintTexels(texels, rows, ink, block, mix) {
    let [lastBefore, lastInk, result] = [-1, MASKED, 0];
    for (let row = 0; row < 16; row++) {
        for (let bits = rows[row], texel = row << 4; bits !== 0; bits >>= 1, texel++) {
            if ((bits & 1) === 0 || ink[texel] === MASKED) continue;
            if (texels[texel] !== lastBefore || ink[texel] !== lastInk) {
                lastBefore = texels[texel];
                lastInk = ink[texel];
                result = mix(lastBefore, block, lastInk, 0);
            }
            texels[texel] = result;
        }
    }
}

/** For a preview that is drawn whole each time. */
export function createDraftSet(edit) {
    let drafts = new Map();
    return {
        /** A job that takes the last back, and calls `paint(face, texels, before)` for `faces`. */
        *redraw(faces, paint) {
            for (const draft of drafts.values()) {
                if (draft.before === null) draft.texels.fill(0);
                else draft.texels.set(draft.before);
                edit.touchDraft(draft);
            }
            drafts = new Map();
            for (const face of faces) {
                const draft = draftOf(edit, face);
                drafts.set(face, draft);
                paint(face, draft.texels, draft.before);
                edit.touchDraft(draft);
                yield 0;
            }
        },
        changedObjects: () => changedObjects(drafts),
    };
}
