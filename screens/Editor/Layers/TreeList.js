import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import { GAP } from '../../../constants/index.js';
import { activateLayer, activateObject, useEditorStore } from '../../../data/store/editorStore.js';
import { addLayer } from '../../../engine/tree/layers.js';
import { unusedName } from '../../../engine/tree/names.js';
import { addObject } from '../../../engine/tree/objects.js';
import { without } from '../../../engine/tree/order.js';
import { useProjectTree } from '../../../hooks/useProjectTree.js';
import RowList from './RowList.js';
import { tryTreeEdit } from './treeEdits.js';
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
    const list = useRef(null);
    const addedToId = useRef(null);
    const rows = rowsOf(project, folded);
    const rowOf = (id) => rows.findIndex((record) => record.id === id);

    // New things come first in their list, which may be out of sight.
    useEffect(() => {
        const index = rowOf(addedToId.current);
        if (index < 0) return;
        addedToId.current = null;
        list.current.scrollToIndex({ index, animated: false });
    });

    const toggleFold = useCallback(
        (id) => onFold((ids) => (ids.includes(id) ? without(ids, id) : [...ids, id])),
        [onFold],
    );

    const nextName = (table, code) => unusedName(table, (number) => t(code, { number }));
    const addNamedLayer = (edit) => addLayer(edit, nextName(project.layers, 'layers.layerName'));

    function createLayer() {
        addedToId.current = tryTreeEdit(addNamedLayer);
        activateLayer(addedToId.current);
    }

    function createObject() {
        const name = nextName(project.objects, 'layers.objectName');
        const id = tryTreeEdit((edit) =>
            addObject(edit, activeLayerId ?? addNamedLayer(edit), name),
        );
        if (id === undefined) return;
        addedToId.current = project.objects.get(id).layerId;
        onFold(without(folded, addedToId.current));
        activateObject(id);
    }

    return (
        <>
            <RowList
                ref={list}
                records={rows}
                startAt={rowOf(startId ?? activeObjectId)}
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
