import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import { GAP } from '../../../constants/index.js';
import { mirrorAxes } from '../../../data/store/mirrorStore.js';
import { attempt } from '../../../data/store/toastStore.js';
import { centrePlanes } from '../../../engine/mirror/planes.js';
import Popover from '../Controls/Popover.js';
import AxisButtons from './AxisButtons.js';
import MakeSymmetric from './MakeSymmetric.js';
import { useShownPlanes } from './shownPlanes.js';

export default function MirrorPopover({ stage }) {
    const { t } = useTranslation();
    const { document } = stage;
    const planes = useShownPlanes(document.project);
    const centre = (edit) => centrePlanes(edit, planes[0].object.id, mirrorAxes());
    return (
        <Popover width={600} clearOfClose>
            <View style={styles.rows}>
                <View style={styles.row}>
                    <AxisButtons />
                    <LabelButton
                        label={t('mirror.centre')}
                        disabled={planes.length === 0}
                        onPress={() => attempt(() => document.run('mirrorPlane', centre))}
                    />
                </View>
                <MakeSymmetric stage={stage} planes={planes} style={styles.row} />
            </View>
        </Popover>
    );
}

const styles = StyleSheet.create({
    rows: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
    row: { flexDirection: 'row', gap: GAP.tiny },
});
