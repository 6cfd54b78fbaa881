import { useEffect } from 'react';

import { activateObject } from '../../../data/store/editorStore.js';
import { attempt, hideToast, showToast, useToastStore } from '../../../data/store/toastStore.js';
import { hasMisshapen, keepSquare, placedBox } from '../../../engine/sculpt/keepSquare.js';
import { addNumberedObject } from '../treeEdits.js';

const OFFER = 'keepSquare.offer';

const touches = (a, b) =>
    a.min.every((low, axis) => low <= b.max[axis] && b.min[axis] <= a.max[axis]);

function withdraw() {
    if (useToastStore.getState().toast?.code === OFFER) hideToast();
}

function accept(document, patches) {
    const { layerId } = document.project.objects.get(patches[0].chunks[0].objectId);
    const objectId = document.run('keepSquare', (edit) => {
        const id = addNumberedObject(edit, layerId);
        keepSquare(edit, id, patches);
        return id;
    });
    activateObject(objectId);
}

/**
 * Offers to keep square the blocks that Place has bent. While the offer stands, blocks built onto them
 * join it, so that a whole chimney can follow.
 */
export function useKeepSquare(document) {
    useEffect(() => {
        let last = null;
        const unsubscribe = document.subscribe(({ type, patch }) => {
            if (type === 'draft' || type === 'cancel') return;
            const box = type === 'edit' && patch.kind === 'place' ? placedBox(patch) : null;
            const stands = last !== null && useToastStore.getState().toast?.code === OFFER;
            const joins = stands && box !== null && touches(box, last.box);
            withdraw();
            if (!joins && !(box !== null && hasMisshapen(document.project, patch))) return;
            const patches = [...(joins ? last.patches : []), patch];
            last = { box, patches };
            const run = () => attempt(() => accept(document, patches));
            showToast(OFFER, {}, { label: 'keepSquare.name', run });
        });
        return () => {
            unsubscribe();
            withdraw();
        };
    }, [document]);
}
