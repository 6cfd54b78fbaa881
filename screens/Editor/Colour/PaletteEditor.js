import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../components/Caption.js';
import IconButton from '../../../components/IconButton.js';
import LabelButton from '../../../components/LabelButton.js';
import PixelText from '../../../components/PixelText.js';
import { GAP } from '../../../constants/index.js';
import { moveSwatch, withoutSwatch, withSwatches } from '../../../engine/swatches/swatches.js';
import {
    changeSwatches,
    revertSwatches,
    STARTERS,
    useCanRevert,
    useChosenSwatch,
    useSwatches,
} from './paletteActions.js';
import PaletteFileButtons from './PaletteFileButtons.js';
import PaletteGrid from './PaletteGrid.js';

/** The project's palette, with all that changes it but adding and replacing a colour. */
export default function PaletteEditor({ document }) {
    const { t } = useTranslation();
    const swatches = useSwatches(document);
    const chosen = useChosenSwatch(swatches);
    const place = swatches.indexOf(chosen);
    const change = (how) => () => changeSwatches(document, how);
    const moveBy = (step) => change((old) => moveSwatch(old, chosen, place + step));
    const buttons = [
        ['earlier', 'left', place > 0, moveBy(-1)],
        ['later', 'right', place >= 0 && place < swatches.length - 1, moveBy(1)],
        ['remove', 'delete', place >= 0, change((old) => withoutSwatch(old, chosen))],
        ['revert', 'undo', useCanRevert(document), () => revertSwatches(document)],
    ];
    return (
        <View style={styles.column}>
            <View style={styles.row}>
                <Caption label={t('colours.palette')} />
                <PixelText>{t('colours.count', { count: swatches.length })}</PixelText>
            </View>
            <PaletteFileButtons document={document} swatches={swatches} />
            <View style={styles.row}>
                {buttons.map(([name, icon, isEnabled, onPress]) => (
                    <IconButton
                        small
                        key={name}
                        icon={icon}
                        label={t(`colours.${name}`)}
                        disabled={!isEnabled}
                        onPress={onPress}
                    />
                ))}
            </View>
            <PaletteGrid document={document} swatches={swatches} chosen={chosen} />
            {STARTERS.some((rgb) => !swatches.includes(rgb)) && (
                <LabelButton
                    label={t('colours.starters')}
                    onPress={change((old) => withSwatches(old, STARTERS))}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: GAP.tiny },
    row: { flexDirection: 'row', justifyContent: 'space-between' },
});
