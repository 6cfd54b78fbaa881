import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField.js';
import { chooseColour, useToolStore } from '../../../data/store/toolStore.js';
import { parseHex, toHex } from '../../../engine/project/colour.js';
import { Refusal } from '../../../engine/Refusal.js';
import { useCommittedText } from '../../../hooks/useCommittedText.js';

function chooseHex(text) {
    const rgb = parseHex(text);
    if (rgb === null) throw new Refusal('editor.colour.notHex');
    chooseColour({ rgb });
}

export default function HexField({ style }) {
    const { t } = useTranslation();
    const rgb = useToolStore((state) => state.rgb);
    const field = useCommittedText(toHex(rgb).toUpperCase(), chooseHex);
    return (
        <TextField
            label={t('editor.colour.hex')}
            caption={t('editor.colour.hexCaption')}
            autoCapitalize="characters"
            selectTextOnFocus
            style={style}
            {...field}
        />
    );
}
