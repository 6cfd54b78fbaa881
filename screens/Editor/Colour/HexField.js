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

/** The field's props, and `rgb`: the colour in hand, or the one that is being typed to replace it. */
export function useHexEntry() {
    const inHand = useToolStore((state) => state.rgb);
    const field = useCommittedText(toHex(inHand).toUpperCase(), chooseHex);
    return { field, rgb: parseHex(field.value) ?? inHand };
}

export default function HexField({ field, style }) {
    const { t } = useTranslation();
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
