import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../../components/Caption.js';
import { closePopover } from '../../../../data/store/editorStore.js';
import { useToolStore } from '../../../../data/store/toolStore.js';
import MaterialChoice from '../../Colour/MaterialChoice.js';
import { useSwatches } from '../../Colour/paletteActions.js';
import SwatchRow from '../../Colour/SwatchRow.js';
import Popover from '../../Controls/Popover.js';
import { recolour } from './blockActions.js';

function choose(rgb) {
    useToolStore.setState({ rgb });
    closePopover();
    recolour();
}

/** A tap on a swatch gives the selected blocks that colour, in the material that is chosen. */
export default function RecolourPopover({ stage }) {
    const { t } = useTranslation();
    const swatches = useSwatches(stage.document);
    return (
        <Popover width={480} clearOfClose>
            <View>
                <Caption label={t('select.recolourCaption')} />
                <View style={styles.grid}>
                    <SwatchRow swatches={swatches} onChoose={choose} />
                </View>
            </View>
            <MaterialChoice />
        </Popover>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
