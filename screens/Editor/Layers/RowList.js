import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import PixelText from '../../../components/PixelText.js';
import { GAP, ICON_SIZE } from '../../../constants/index.js';

const ROW_HEIGHT = ICON_SIZE.phone.cell + GAP.tiny;

// Enough to fill a tablet's sheet.
const FIRST_ROWS = 16;

const rowLayout = (_, index) => ({ length: ROW_HEIGHT, offset: ROW_HEIGHT * index, index });

/** Rows of one height, mounted only near the view. It opens with row `startAt` in sight. */
export default function RowList({ records, renderRow, emptyText, startAt = 0, ...list }) {
    const [firstRow] = useState(records.length > FIRST_ROWS ? Math.max(0, startAt - 2) : 0);
    if (records.length === 0) {
        return (
            <PixelText ink="muted" style={styles.empty}>
                {emptyText}
            </PixelText>
        );
    }
    return (
        <FlatList
            data={records}
            renderItem={({ item }) => (
                <View role="listitem" style={styles.row}>
                    {renderRow(item)}
                </View>
            )}
            role="list"
            getItemLayout={rowLayout}
            initialNumToRender={FIRST_ROWS}
            initialScrollIndex={firstRow}
            windowSize={3}
            indicatorStyle="white"
            style={styles.list}
            {...list}
        />
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    row: { height: ROW_HEIGHT, justifyContent: 'center' },
    empty: { flex: 1, padding: GAP.tiny },
});
