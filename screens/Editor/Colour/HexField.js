import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { parseHex, toHex } from '../../../engine/project/colour.js';

export default function HexField({ style }) {
    const { t } = useTranslation();
    const rgb = useToolStore((state) => state.rgb);
    // What was typed stands until the colour is changed some other way.
    const [typed, setTyped] = useState(null);
    const shown = typed?.rgb === rgb ? typed : { text: toHex(rgb).toUpperCase() };

    function type(text) {
        const next = parseHex(text) ?? rgb;
        setTyped({ text, rgb: next });
        useToolStore.setState({ rgb: next });
    }

    const finish = () =>
        setTyped(parseHex(shown.text) === null ? { ...typed, isWrong: true } : null);

    return (
        <TextField
            label={t('editor.colour.hex')}
            caption={t('editor.colour.hexCaption')}
            value={shown.text}
            error={shown.isWrong && t('editor.colour.notHex')}
            autoCapitalize="characters"
            selectTextOnFocus
            style={style}
            onChangeText={type}
            onBlur={finish}
        />
    );
}
