import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import LabelButton from '../../../components/LabelButton.js';
import { GAP } from '../../../constants/index.js';
import {
    activateLayer,
    activateObject,
    setFolded,
    useEditorStore,
} from '../../../data/store/editorStore.js';
import { useProjectTree } from '../../../hooks/useProjectTree.js';
import RowList from './RowList.js';
import { addNumberedLayer, addNumberedObject, tryTreeEdit } from '../treeEdits.js';
import TreeRow from './TreeRow.js';

function rowsOf(project, folded) {
    const rows = [];
    for (const layerId of project.layerOrder) {
        const layer = project.layers.get(layerId);
        rows.push(layer);
        if (!folded.includes(layerId))
            layer.objectOrder.forEach((id) => rows.push(project.objects.get(id)));
    }
    return rows;
}

/** Every layer with its objects, but for those of the folded layers. */
export default function TreeList({ startId, onOpen }) {
    const { t } = useTranslation();
    const project = useProjectTree();
    const activeLayerId = useEditorStore((state) => state.activeLayerId);
    const activeObjectId = useEditorStore((state) => state.activeObjectId);
    const selection = useEditorStore((state) => state.selection);
    const folded = useEditorStore((state) => state.foldedLayerIds);
    const selected = useMemo(() => new Set(selection), [selection]);
    // The list starts again at each new thing, which may be far out of sight.
    const [addedId, setAddedId] = useState(null);
    const rows = rowsOf(project, folded);
    const wantedId = addedId ?? startId ?? activeObjectId;

    function createLayer() {
        const id = tryTreeEdit(addNumberedLayer);
        if (id === undefined) return;
        setAddedId(id);
        activateLayer(id);
    }

    function createObject() {
        const id = tryTreeEdit(addNumberedObject, activeLayerId);
        if (id === undefined) return;
        setFolded(project.objects.get(id).layerId, false);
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
                        active={record.id === activeLayerId || selected.has(record.id)}
                        folded={folded.includes(record.id)}
                        layerHidden={project.layers.get(record.layerId)?.visible === false}
                        layerLocked={project.layers.get(record.layerId)?.locked}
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
                <IconButton
                    small
                    icon="import"
                    label={t('layers.addFrom')}
                    onPress={() => onOpen('sources', null)}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', alignItems: 'center', gap: GAP.tiny },
    button: { flexGrow: 1 },
});
