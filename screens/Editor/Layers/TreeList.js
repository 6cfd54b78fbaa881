import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import { GAP } from '../../../constants/index.js';
import { activateLayer, activateObject, useEditorStore } from '../../../data/store/editorStore.js';
import { without } from '../../../engine/tree/order.js';
import { useProjectTree } from '../../../hooks/useProjectTree.js';
import RowList from './RowList.js';
import { addNumberedLayer, addNumberedObject, tryTreeEdit } from '../treeEdits.js';
import TreeRow from './TreeRow.js';

const rowsOf = (project, folded) =>
    project.layerOrder.flatMap((layerId) => {
        const layer = project.layers.get(layerId);
        const objectIds = folded.includes(layerId) ? [] : layer.objectOrder;
        return [layer, ...objectIds.map((id) => project.objects.get(id))];
    });

/** Every layer with its objects, but for those of the `folded` layers. */
export default function TreeList({ startId, folded, onFold, onOpen }) {
    const { t } = useTranslation();
    const project = useProjectTree();
    const activeLayerId = useEditorStore((state) => state.activeLayerId);
    const activeObjectId = useEditorStore((state) => state.activeObjectId);
    // The list starts again at each new thing, which may be far out of sight.
    const [addedId, setAddedId] = useState(null);
    const rows = rowsOf(project, folded);
    const wantedId = addedId ?? startId ?? activeObjectId;

    const toggleFold = useCallback(
        (id) => onFold((ids) => (ids.includes(id) ? without(ids, id) : [...ids, id])),
        [onFold],
    );

    function createLayer() {
        const id = tryTreeEdit(addNumberedLayer);
        setAddedId(id);
        activateLayer(id);
    }

    function createObject() {
        const id = tryTreeEdit(addNumberedObject, activeLayerId);
        if (id === undefined) return;
        onFold(without(folded, project.objects.get(id).layerId));
        setAddedId(id);
        activateObject(id);
    }

    return (
        <>
            <RowList
                key={addedId}
                records={rows}
                startAt={rows.findIndex(({ id }) => id === wantedId)}
                emptyText={t('layers.empty')}
                renderRow={(record) => (
                    <TreeRow
                        record={record}
                        active={record.id === activeLayerId || record.id === activeObjectId}
                        folded={folded.includes(record.id)}
                        onFold={toggleFold}
                        onOpen={onOpen}
                    />
                )}
            />
            <View style={styles.buttons}>
                <LabelButton
                    label={t('layers.addLayer')}
                    style={styles.button}
                    onPress={createLayer}
                />
                <LabelButton
                    label={t('layers.addObject')}
                    style={styles.button}
                    onPress={createObject}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: GAP.small },
    button: { flex: 1 },
});
