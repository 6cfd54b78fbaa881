import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { attempt, showToast } from '../data/store/toastStore.js';
import { Refusal } from '../engine/Refusal.js';

/**
 * TextField props for editing `stored`. What is typed goes to `commit(text)` on Enter, on leaving
 * the field and when it goes away. If that is refused, the text stays and `error` says why.
 */
export function useCommittedText(stored, commit) {
    const { t } = useTranslation();
    const [draft, setDraft] = useState(null);
    const pending = useRef(null);

    // On a device, closing a sheet does not blur its input first.
    useEffect(() => () => void attempt(() => pending.current?.()), []);

    // An undo has changed the value under a refused text.
    if (draft?.refusal && draft.stored !== stored) setDraft(null);

    function finish() {
        const commitTyped = pending.current;
        if (commitTyped === null) return;
        pending.current = null;
        try {
            commitTyped();
            setDraft(null);
        } catch (refusal) {
            if (!(refusal instanceof Refusal)) throw refusal;
            const isLock = refusal.code === 'common.locked';
            if (isLock) showToast(refusal.code, refusal.values);
            setDraft((typed) => (isLock ? null : { ...typed, refusal, stored }));
        }
    }

    return {
        value: draft?.text ?? String(stored),
        error: draft?.refusal && t(draft.refusal.code, draft.refusal.values),
        onChangeText(text) {
            pending.current = () => commit(text);
            setDraft({ text });
        },
        onSubmitEditing: finish,
        onBlur: finish,
    };
}
