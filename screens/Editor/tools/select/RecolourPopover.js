import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../../components/Caption.js';
import Swatch from '../../../../components/Swatch.js';
import { STARTER_COLOURS } from '../../../../constants/colours.js';
import { closePopover } from '../../../../data/store/editorStore.js';
import { useToolStore } from '../../../../data/store/toolStore.js';
import { toHex } from '../../../../engine/project/colour.js';
import MaterialChoice from '../../Colour/MaterialChoice.js';
import Popover from '../../Controls/Popover.js';
import { recolour } from './blockActions.js';

const STARTERS = Object.entries(STARTER_COLOURS);

/** A tap on a swatch gives the selected blocks that colour, in the material that is chosen. */
export default function RecolourPopover() {
    const { t } = useTranslation();
    const current = useToolStore((state) => state.rgb);
    const isStarter = STARTERS.some(([, rgb]) => rgb === current);
    const swatches = isStarter ? STARTERS : [['mixed', current], ...STARTERS];

    function choose(rgb) {
        useToolStore.setState({ rgb });
        closePopover();
        recolour();
    }

    return (
        <Popover width={480} clearOfClose>
            <View>
                <Caption label={t('select.recolourCaption')} />
                <View style={styles.grid}>
                    {swatches.map(([name, rgb]) => (
                        <Swatch
                            key={name}
                            label={t(`editor.colour.names.${name}`)}
                            colour={toHex(rgb)}
                            selected={rgb === current}
                            onPress={() => choose(rgb)}
                        />
                    ))}
                </View>
            </View>
            <MaterialChoice />
        </Popover>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
