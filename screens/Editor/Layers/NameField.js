import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField.js';
import { useCommittedText } from '../../../hooks/useCommittedText.js';
import { runOnRecord } from '../treeEdits.js';

export default function NameField({ record, rename }) {
    const { t } = useTranslation();
    const field = useCommittedText(record.name, (text) => runOnRecord(rename, record.id, text));
    return <TextField label={t('layers.name')} selectTextOnFocus {...field} />;
}
