import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../components/Caption.js';
import ChoiceRow from '../../../components/ChoiceRow.js';
import LabelButton from '../../../components/LabelButton.js';
import NumberField from '../../../components/NumberField.js';
import PixelText from '../../../components/PixelText.js';
import { AXIS_NAMES, GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { requireNumber } from '../../../engine/parseNumber.js';
import { PIVOTS } from '../../../engine/project/pivot.js';
import {
    setCoordinate,
    setPivot,
    setScale,
    standingPoint,
    turnObjects,
} from '../../../engine/tree/placement.js';
import { useCommittedText } from '../../../hooks/useCommittedText.js';
import { runJob } from '../runJob.js';
import { runOnRecord, tryTreeEdit } from '../treeEdits.js';

const useCoordinate = (id, position, axis) =>
    useCommittedText(position[axis], (text) =>
        runOnRecord(setCoordinate, id, axis, requireNumber(text)),
    );

/** An object's exact place, scale, rotation and pivot. */
export default function PlacementFields({ project, object }) {
    const { t } = useTranslation();
    // Building moves an object's corner, though not its record.
    useEditorStore(({ undoCursor, blockCount }) => `${undoCursor} ${blockCount}`);
    const position = standingPoint(project, object);
    const coordinates = [
        useCoordinate(object.id, position, 0),
        useCoordinate(object.id, position, 1),
        useCoordinate(object.id, position, 2),
    ];
    const positionError = coordinates.find(({ error }) => error)?.error;
    const scale = useCommittedText(object.scale, (text) =>
        runOnRecord(setScale, object.id, requireNumber(text)),
    );

    return (
        <>
            <View style={styles.row}>
                {coordinates.map(({ error, ...field }, axis) => (
                    <NumberField
                        key={axis}
                        signed
                        label={t('layers.position', { axis: AXIS_NAMES[axis] })}
                        caption={AXIS_NAMES[axis]}
                        invalid={Boolean(error)}
                        style={styles.third}
                        {...field}
                    />
                ))}
            </View>
            {positionError && (
                <PixelText ink="error" role="alert">
                    {positionError}
                </PixelText>
            )}
            <NumberField label={t('layers.scale')} {...scale} />
            <View style={styles.group}>
                <Caption label={t('layers.rotation')} />
                <View style={styles.row}>
                    {object.rotation.map((turns, axis) => (
                        <LabelButton
                            key={axis}
                            label={t('layers.turn', { axis: AXIS_NAMES[axis] })}
                            text={t('layers.angle', {
                                axis: AXIS_NAMES[axis],
                                degrees: 90 * turns,
                            })}
                            style={styles.third}
                            onPress={() =>
                                runJob('tree', (edit) => turnObjects(edit, [object.id], axis))
                            }
                        />
                    ))}
                </View>
            </View>
            <View style={styles.group}>
                <Caption
                    label={t('layers.pivot')}
                    value={object.pivot ? undefined : t('layers.ownPivot')}
                />
                <ChoiceRow
                    options={PIVOTS.map((value) => {
                        const text = t(`layers.pivots.${value}`);
                        return {
                            value,
                            text,
                            label: t('layers.pivotAt', { place: text.toLowerCase() }),
                        };
                    })}
                    value={object.pivot}
                    onChange={(pivot) => tryTreeEdit(setPivot, object.id, pivot)}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    group: { gap: GAP.tiny },
    row: { flexDirection: 'row', gap: GAP.tiny },
    third: { flex: 1 },
});
