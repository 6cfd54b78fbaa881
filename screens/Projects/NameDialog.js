import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Dialog from '../../components/Dialog.js';
import PixelText from '../../components/PixelText.js';
import TextField from '../../components/TextField.js';
import { freeName } from '../../data/storage/projectNames.js';
import { checkedName } from '../../engine/tree/names.js';

/** Asks for a project's name. It stays open, with the reason, if `onSubmit(name)` is refused. */
export default function NameDialog({ title, action, initial = '', takenNames, onSubmit, onClose }) {
    const { t } = useTranslation();
    const [typed, setTyped] = useState(initial);
    const [error, setError] = useState(null);
    // The list gains the new name while it is being stored.
    const [taken] = useState(takenNames);
    const [isBusy, setBusy] = useState(false);
    const isTaken = taken.includes(typed.trim());

    async function submit() {
        if (isBusy) return;
        setBusy(true);
        try {
            await onSubmit(freeName(checkedName(typed), taken));
            onClose();
        } catch (refusal) {
            setError(t(refusal.code ?? 'common.saveFailed', refusal.values));
            setBusy(false);
        }
    }

    function change(text) {
        setTyped(text);
        setError(null);
    }

    return (
        <Dialog
            title={title}
            onClose={onClose}
            actions={[{ label: action, main: true, onPress: submit }]}
        >
            <TextField
                autoFocus
                selectTextOnFocus
                label={t('projects.name')}
                value={typed}
                error={error}
                onChangeText={change}
                onSubmitEditing={submit}
            />
            {isTaken && (
                <PixelText ink="muted">
                    {t('projects.nameTaken', { name: freeName(typed.trim(), taken) })}
                </PixelText>
            )}
        </Dialog>
    );
}
