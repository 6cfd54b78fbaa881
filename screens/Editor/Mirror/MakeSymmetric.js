import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import { showToast } from '../../../data/store/toastStore.js';
import { halfOfBox, makeSymmetric } from '../../../engine/mirror/makeSymmetric.js';
import { objectSummary } from '../../../engine/project/bounds.js';
import { toLocal, transformOf } from '../../../engine/project/transform.js';
import { runJob } from '../runJob.js';
import { boxLines, YELLOW } from '../tools/highlight.js';

/** The side of each plane to keep: at first the one last touched, and then each other in turn. */
function keptSides(stage, planes, bounds, turns) {
    const sides = [1, 1, 1];
    const touched = stage.shared.touched.get();
    planes.forEach(({ object, axis, span }, at) => {
        const [hasLow, hasHigh] = [2 * bounds.min[axis] < span, 2 * bounds.max[axis] > span];
        const isLow = touched !== null && 2 * toLocal(transformOf(object), touched)[axis] < span;
        const isKeptLow = hasLow && hasHigh ? isLow !== Boolean((turns >> at) & 1) : hasLow;
        if (isKeptLow) sides[axis] = -1;
    });
    return sides;
}

/** Make symmetric, with the half that it will copy outlined on the model. */
export default function MakeSymmetric({ stage, planes, style }) {
    const { t } = useTranslation();
    const { scene, document } = stage;
    const [turns, setTurns] = useState(0);
    const objectId = planes[0]?.object.id;
    const bounds = objectId ? objectSummary(document.project, objectId).bounds : null;
    const sides = bounds && keptSides(stage, planes, bounds, turns);

    useEffect(() => {
        if (bounds === null) return undefined;
        const kept = planes.reduce(
            (box, { axis, span }) => halfOfBox(box, axis, span, sides[axis]),
            bounds,
        );
        scene.setOverlay('keptHalf', { objectId, lines: boxLines(kept), colour: YELLOW, width: 3 });
        return () => scene.setOverlay('keptHalf', null);
    });

    function copyHalf() {
        const axes = planes.map(({ axis }) => axis);
        const { history } = document;
        const last = history.patches[history.cursor - 1];
        runJob(
            'symmetry',
            (edit) => makeSymmetric(edit, objectId, axes, sides),
            () =>
                history.patches[history.cursor - 1] === last &&
                showToast('mirror.alreadySymmetric'),
        );
    }

    return (
        <View style={style}>
            <LabelButton
                main
                label={t('mirror.makeSymmetric')}
                disabled={bounds === null}
                onPress={copyHalf}
            />
            <LabelButton
                label={t('mirror.swapHalf')}
                text={t('mirror.swap')}
                disabled={bounds === null}
                onPress={() => setTurns(turns + 1)}
            />
        </View>
    );
}
