import { useEffect } from 'react';

import { activateObject } from '../../../data/store/editorStore.js';
import { mirrorAxes } from '../../../data/store/mirrorStore.js';
import { hideToast, showToast, useToastStore } from '../../../data/store/toastStore.js';
import { mirrorEdit } from '../../../engine/mirror/mirrorEdit.js';
import { mirrorSpans } from '../../../engine/mirror/planes.js';
import { hasMisshapen, keepSquare, placedBox } from '../../../engine/sculpt/keepSquare.js';
import { addObjectLike } from '../../../engine/tree/duplicate.js';
import { changeObject } from '../../../engine/tree/records.js';
import { runJob } from '../runJob.js';
import { nextObjectName } from '../treeEdits.js';

const LABEL = 'keepSquare.name';

const isOffered = () => useToastStore.getState().toast?.action?.label === LABEL;

function withdraw() {
    if (isOffered()) hideToast();
}

/** A message's button, which runs the job `build(edit, twinId)` on a new object that lies and cuts just as another does. */
function buildOnTwin(objectId, build) {
    function* job(edit) {
        const twinId = addObjectLike(edit, objectId, nextObjectName(edit.project));
        const mirrorPlanes = mirrorAxes().length > 0 ? mirrorSpans(edit.project, objectId) : null;
        changeObject(edit, twinId, { mirrorPlanes });
        yield* build(edit, twinId);
        return twinId;
    }
    return { label: LABEL, run: () => runJob('keepSquare', job, activateObject) };
}

/** Runs Place's job `place(edit, objectId)`. If shared corners leave no room, the refusal makes the offer. */
export function* placeOrOffer(edit, objectId, place) {
    try {
        yield* place(edit, objectId);
    } catch (error) {
        if (error.code === 'sculpt.noRoom') {
            error.action = buildOnTwin(objectId, (own, twinId) =>
                mirrorEdit(own, twinId, mirrorAxes(), () => place(own, twinId)),
            );
        }
        throw error;
    }
}

const touches = (a, b) =>
    a.min.every((low, axis) => low <= b.max[axis] && b.min[axis] <= a.max[axis]);

/**
 * Offers to keep square the blocks that Place has bent. While the offer stands, blocks built onto them
 * join it, so that a whole chimney can follow. Any other change withdraws it.
 */
export function useKeepSquare(document) {
    useEffect(() => {
        let last = null;
        const unsubscribe = document.subscribe(({ type, patch }) => {
            if (type === 'draft' || type === 'cancel') return;
            const box = type === 'edit' && patch.kind === 'place' ? placedBox(patch) : null;
            const stands = last !== null && useToastStore.getState().toast?.action === last.action;
            const joins = stands && box !== null && touches(box, last.box);
            withdraw();
            if (!joins && !(box !== null && hasMisshapen(document.project, patch))) return;
            const patches = [...(joins ? last.patches : []), patch];
            const action = buildOnTwin(patch.chunks[0].objectId, (edit, twinId) =>
                keepSquare(edit, twinId, patches),
            );
            last = { box, patches, action };
            showToast('keepSquare.offer', {}, action);
        });
        return () => {
            unsubscribe();
            withdraw();
        };
    }, [document]);
}
