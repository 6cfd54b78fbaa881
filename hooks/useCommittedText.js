import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '../data/store/toastStore.js';
import { Refusal } from '../engine/Refusal.js';

// How to end each entry that is being typed.
const unfinished = new Set();
// The entries of the fields that have the keyboard, typed in or not.
const focused = new Set();

/**
 * For any other control that is used, since a touch on one does not always blur the field. Gives
 * whether a field was in use.
 */
export function commitTypedText() {
    if (unfinished.size + focused.size === 0) return false;
    for (const finish of [...unfinished]) finish();
    focused.clear();
    Keyboard.dismiss();
    return true;
}

/** Keeps a browser from ending an entry mid-click, when its error could move the button away. */
export const keepTyping = (mouseDown) => unfinished.size > 0 && mouseDown.preventDefault();

function refusalOf(action) {
    try {
        action();
        return null;
    } catch (error) {
        if (error instanceof Refusal) return error;
        throw error;
    }
}

/**
 * TextField props for editing `stored`, by the rule of all fields: an entry is taken whole, or
 * refused with a message and no change. It goes to `commit(text)` on Enter, on leaving the field, on
 * using another control and when the field goes away. If that throws a Refusal, the text stays and
 * `error` says why. With `check(text)`, which throws the same, the error shows while typing.
 */
export function useCommittedText(stored, commit, check) {
    const { t } = useTranslation();
    const [draft, setDraft] = useState(null);
    // `{ finish }` while it is typed, and `{ refusal }` once it is refused.
    const entry = useRef(null);

    // An undo, or another control, has changed the value under a refused text.
    if (draft?.isFinished && draft.stored !== stored) setDraft(null);

    useEffect(() => {
        if (entry.current?.refusal) entry.current = null;
    }, [stored]);

    useEffect(
        () => () => {
            focused.delete(entry);
            entry.current?.finish?.();
            const refusal = entry.current?.refusal;
            if (refusal) showToast('common.notChanged', { why: t(refusal.code, refusal.values) });
        },
        [t],
    );

    function onChangeText(text) {
        function finish() {
            unfinished.delete(finish);
            entry.current = null;
            const refusal = refusalOf(() => commit(text));
            const isLock = refusal?.code === 'common.locked';
            if (isLock) showToast(refusal.code, refusal.values);
            if (refusal === null || isLock) return setDraft(null);
            entry.current = { refusal };
            return setDraft({ text, refusal, stored, isFinished: true });
        }
        unfinished.delete(entry.current?.finish);
        unfinished.add(finish);
        entry.current = { finish };
        setDraft({ text, refusal: check && refusalOf(() => check(text)) });
    }

    const finishEntry = () => entry.current?.finish?.();
    return {
        value: draft?.text ?? String(stored),
        error: draft?.refusal ? t(draft.refusal.code, draft.refusal.values) : undefined,
        onChangeText,
        onSubmitEditing: finishEntry,
        onFocus: () => focused.add(entry),
        onBlur() {
            focused.delete(entry);
            finishEntry();
        },
    };
}
