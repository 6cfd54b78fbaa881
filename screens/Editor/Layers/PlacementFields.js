import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../components/Caption.js';
import LabelButton from '../../../components/LabelButton.js';
import NumberField from '../../../components/NumberField.js';
import PixelText from '../../../components/PixelText.js';
import { AXIS_NAMES, GAP } from '../../../constants/index.js';
import { requireNumber } from '../../../engine/parseNumber.js';
import { setCoordinate, setScale, turnObject } from '../../../engine/tree/placement.js';
import { useCommittedText } from '../../../hooks/useCommittedText.js';
import { runOnRecord, tryTreeEdit } from '../treeEdits.js';

const useCoordinate = ({ id, position }, axis) =>
    useCommittedText(position[axis], (text) =>
        runOnRecord(setCoordinate, id, axis, requireNumber(text)),
    );

/** An object's exact position, scale and rotation. */
export default function PlacementFields({ object }) {
    const { t } = useTranslation();
    const coordinates = [
        useCoordinate(object, 0),
        useCoordinate(object, 1),
        useCoordinate(object, 2),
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
                            onPress={() => tryTreeEdit(turnObject, object.id, axis)}
                        />
                    ))}
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    group: { gap: GAP.tiny },
    row: { flexDirection: 'row', gap: GAP.tiny },
    third: { flex: 1 },
});
