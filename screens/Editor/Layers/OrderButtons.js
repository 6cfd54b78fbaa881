import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../components/Caption.js';
import IconButton from '../../../components/IconButton.js';
import { tryTreeEdit } from '../treeEdits.js';

/** Shows where `id` stands in `order`, and moves it with the `reorder` command. */
export default function OrderButtons({ id, order, reorder }) {
    const { t } = useTranslation();
    const place = order.indexOf(id) + 1;
    return (
        <View style={styles.row}>
            <View style={styles.caption}>
                <Caption
                    label={t('layers.order')}
                    value={t('layers.place', { place, total: order.length })}
                />
            </View>
            <IconButton
                small
                icon="up"
                label={t('layers.moveUp')}
                disabled={place === 1}
                onPress={() => tryTreeEdit(reorder, id, -1)}
            />
            <IconButton
                small
                icon="down"
                label={t('layers.moveDown')}
                disabled={place === order.length}
                onPress={() => tryTreeEdit(reorder, id, 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    caption: { flex: 1 },
});
