import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import PixelText from '../../../components/PixelText.js';
import SpringButton from '../../../components/SpringButton.js';
import { BORDER_WIDTH, CORNER, GAP, ICON_SIZE, INK } from '../../../constants/index.js';
import { activateLayer, activateObject, setFolded } from '../../../data/store/editorStore.js';
import { tapObject } from '../../../data/store/selectStore.js';
import { changeLayer, changeObject } from '../../../engine/tree/records.js';
import { tryTreeEdit } from '../treeEdits.js';

const KINDS = {
    layer: { change: changeLayer, choose: activateLayer },
    object: { change: changeObject, choose: tapObject },
};

/**
 * A layer or an object. Its eye and padlock turn white while it is hidden or locked, and close, but
 * stay black, while only its layer is.
 */
function TreeRow({ record, active, folded, layerHidden, layerLocked, onOpen }) {
    const { t } = useTranslation();
    const { id, name, visible, locked, isCutter } = record;
    const isLayer = record.objectOrder !== undefined;
    const kind = isLayer ? 'layer' : 'object';
    const { change, choose } = KINDS[kind];
    const button = (icon, action, onPress, light) => (
        <IconButton
            small
            icon={icon}
            light={light}
            label={t(`layers.${kind}.${action}`)}
            accessibilityHint={name}
            onPress={onPress}
        />
    );
    const flip = (field) => () => tryTreeEdit(change, id, { [field]: !record[field] });
    const note = [
        isCutter && t('layers.cuts', { count: record.cutTargets.length }),
        layerHidden && t('layers.layerHidden'),
        layerLocked && t('layers.layerLocked'),
    ].find(Boolean);
    const isShown = visible && !layerHidden;

    function edit() {
        if (!isLayer) activateObject(id);
        onOpen(kind, id);
    }

    return (
        <View style={[styles.row, isLayer ? styles.layer : styles.object]}>
            {isLayer &&
                button(folded ? 'right' : 'down', folded ? 'unfold' : 'fold', () =>
                    setFolded(id, !folded),
                )}
            <SpringButton
                label={name}
                selected={active}
                style={styles.name}
                faceStyle={[styles.nameFace, active && styles.active]}
                onPress={() => choose(id)}
            >
                <PixelText numberOfLines={note ? 1 : 2} ink={isShown ? 'white' : 'muted'}>
                    {name}
                </PixelText>
                {note && (
                    <PixelText numberOfLines={1} ink="muted">
                        {note}
                    </PixelText>
                )}
            </SpringButton>
            {button(
                isShown ? 'shown' : 'hidden',
                visible ? 'hide' : 'show',
                flip('visible'),
                !visible,
            )}
            {button(
                locked || layerLocked ? 'locked' : 'unlocked',
                locked ? 'unlock' : 'lock',
                flip('locked'),
                locked,
            )}
            {button('settings', 'edit', edit)}
        </View>
    );
}

export default memo(TreeRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    layer: { backgroundColor: INK.band, borderRadius: CORNER.panel },
    object: { paddingLeft: GAP.large },
    name: { flex: 1 },
    nameFace: {
        height: ICON_SIZE.phone.cell,
        paddingHorizontal: GAP.tiny,
        justifyContent: 'center',
        overflow: 'hidden',
        borderColor: INK.clear,
        borderRadius: CORNER.control,
        borderWidth: BORDER_WIDTH,
    },
    active: { borderColor: INK.yellow },
});
