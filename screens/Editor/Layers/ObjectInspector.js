import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormScroll from '../../../components/FormScroll.js';
import LabelButton from '../../../components/LabelButton.js';
import Toggle from '../../../components/Toggle.js';
import { GAP } from '../../../constants/index.js';
import { setCutter } from '../../../engine/tree/cutters.js';
import { deleteObject, renameObject, reorderObject } from '../../../engine/tree/objects.js';
import NameField from './NameField.js';
import OrderButtons from './OrderButtons.js';
import PlacementFields from './PlacementFields.js';
import { tryTreeEdit } from '../treeEdits.js';

export default function ObjectInspector({ project, record: object, onOpen }) {
    const { t } = useTranslation();
    const { objectOrder } = project.layers.get(object.layerId);
    return (
        <FormScroll>
            <NameField record={object} rename={renameObject} />
            <PlacementFields project={project} object={object} />
            <View style={styles.row}>
                <Toggle
                    label={t('layers.cutter')}
                    value={object.isCutter}
                    style={styles.half}
                    onChange={(isCutter) => tryTreeEdit(setCutter, object.id, isCutter)}
                />
                <LabelButton
                    label={t('layers.targets')}
                    text={t('layers.targetCount', { count: object.cutTargets.length })}
                    style={styles.half}
                    onPress={() => onOpen('targets', object.id)}
                />
            </View>
            <OrderButtons id={object.id} order={objectOrder} reorder={reorderObject} />
            <LabelButton
                label={t('layers.moveToLayer')}
                disabled={project.layerOrder.length === 1}
                onPress={() => onOpen('home', object.id)}
            />
            <LabelButton
                destructive
                label={t('layers.object.delete')}
                onPress={() => tryTreeEdit(deleteObject, object.id)}
            />
        </FormScroll>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.small },
    half: { flex: 1 },
});
