import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK } from '../../constants/index.js';
import { closePopover, useEditorStore } from '../../data/store/editorStore.js';
import { retireToast } from '../../data/store/toastStore.js';
import { slicedEditEnded } from '../../engine/history/slicedEdit.js';
import { useUndoKeys } from '../../hooks/useUndoKeys';
import { useWindowSize } from '../../hooks/useWindowSize.js';
import EffectsSheet from './Effects/EffectsSheet.js';
import ImportWarnings from './ImportWarnings.js';
import LayersSheet from './Layers/LayersSheet.js';
import PhoneControls from './Controls/PhoneControls.js';
import TabletControls from './Controls/TabletControls.js';
import ModelView from './Stage/ModelView.js';
import SelectionOutline from './Stage/SelectionOutline.js';
import ToolCanvas from './Stage/ToolCanvas.js';
import { useRoomForSheet } from './Stage/useRoomForSheet.js';
import { useStage } from './Stage/useStage.js';
import { useViewSettings } from './Views/useViewSettings.js';
import { useSaveOnLeaving } from './useSaveOnLeaving.js';
import { useStepBack } from './useStepBack.js';
import { useThumbnailRefresh } from './useThumbnailRefresh.js';

/** The Editor once its project is open. */
export default function Workspace({ document, saveThumbnail, save }) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { isPhone } = useWindowSize();
    const stage = useStage(document);
    const [sheet, setSheet] = useState(null);
    const hasPopover = useEditorStore((state) => state.popover !== null);
    // A popover would open behind the sheet, so each closes the other.
    if (hasPopover && sheet !== null) setSheet(null);
    const refreshThumbnail = useThumbnailRefresh(stage, saveThumbnail, isFocused);
    useSaveOnLeaving(document, refreshThumbnail, save);
    useRoomForSheet(stage, isPhone && sheet !== null);
    useViewSettings(stage);
    useStepBack(isFocused && sheet === null);
    useUndoKeys(document, isFocused);

    // Export and Render lie over this screen, which keeps its stage and gives up the GL surface.
    if (!isFocused) return <View style={styles.screen} />;

    async function open(place) {
        closePopover();
        if (place === 'layers' || place === 'effects') {
            setSheet(place === sheet ? null : place);
        } else {
            await slicedEditEnded(document);
            document.flush();
            retireToast();
            navigation.navigate(place === 'export' ? 'Export' : 'Render', {
                camera: stage.camera(),
            });
        }
    }

    const Controls = isPhone ? PhoneControls : TabletControls;
    const closeSheet = () => setSheet(null);
    return (
        <View style={styles.screen}>
            <ModelView stage={stage} />
            <ToolCanvas stage={stage} />
            <Controls stage={stage} sheet={sheet} onOpen={open} onBack={navigation.goBack} />
            <ImportWarnings />
            {sheet === 'layers' && <SelectionOutline stage={stage} />}
            {sheet === 'layers' && <LayersSheet stage={stage} onClose={closeSheet} />}
            {sheet === 'effects' && <EffectsSheet onClose={closeSheet} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: INK.night },
});
