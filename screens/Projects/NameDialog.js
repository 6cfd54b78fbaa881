import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Dialog from '../../components/Dialog.js';
import PixelText from '../../components/PixelText.js';
import TextField from '../../components/TextField.js';
import { checkedName, freeName } from '../../data/storage/projectNames.js';
import { NAME_LIMIT } from '../../engine/project/project.js';

/** Asks for a project's name. It stays open, with the reason, if `onSubmit(name)` is refused. */
export default function NameDialog({ title, action, initial = '', takenNames, onSubmit, onClose }) {
    const { t } = useTranslation();
    const [typed, setTyped] = useState(initial);
    const [error, setError] = useState(null);
    // The list gains the new name while it is being stored.
    const [taken] = useState(takenNames);
    const [isBusy, setBusy] = useState(false);
    const wanted = checkedName(typed);
    const name = wanted && freeName(wanted, taken);

    function submit() {
        if (isBusy) return;
        if (name === null) {
            setError(t('projects.nameLength', { limit: NAME_LIMIT }));
            return;
        }
        setBusy(true);
        onSubmit(name).then(onClose, (refusal) => {
            setError(t(refusal.code ?? 'common.saveFailed'));
            setBusy(false);
        });
    }

    function change(text) {
        setTyped(text);
        setError(null);
    }

    return (
        <Dialog title={title} onClose={onClose} actions={[{ label: action, onPress: submit }]}>
            <TextField
                autoFocus
                selectTextOnFocus
                label={t('projects.name')}
                value={typed}
                error={error}
                onChangeText={change}
                onSubmitEditing={submit}
            />
            {name !== wanted && (
                <PixelText ink="muted">{t('projects.nameTaken', { name })}</PixelText>
            )}
        </Dialog>
    );
}
