import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import PixelText from '../../../components/PixelText.js';
import { GAP, ICON_SIZE } from '../../../constants/index.js';

const ROW_HEIGHT = ICON_SIZE.phone.cell + GAP.tiny;

// Enough to fill a tablet's sheet.
const FIRST_ROWS = 16;
// As many as show on a phone.
const ROWS_IN_SIGHT = 5;

const rowLayout = (_, index) => ({ length: ROW_HEIGHT, offset: ROW_HEIGHT * index, index });

/** Rows of one height, mounted only near the view. It opens with row `startAt` in sight. */
export default function RowList({ records, renderRow, emptyText, startAt }) {
    const list = useRef(null);
    const hasStarted = useRef(false);

    // With initialScrollIndex, a browser's list stays blank after a jump to its very top.
    function scrollToStart() {
        if (!hasStarted.current && startAt >= ROWS_IN_SIGHT) {
            list.current.scrollToIndex({ index: startAt - 2, animated: false });
        }
        hasStarted.current = true;
    }

    if (records.length === 0) {
        return (
            <PixelText ink="muted" style={styles.empty}>
                {emptyText}
            </PixelText>
        );
    }
    return (
        <FlatList
            ref={list}
            data={records}
            renderItem={({ item }) => (
                <View role="listitem" style={styles.row}>
                    {renderRow(item)}
                </View>
            )}
            role="list"
            getItemLayout={rowLayout}
            initialNumToRender={FIRST_ROWS}
            onContentSizeChange={scrollToStart}
            windowSize={3}
            indicatorStyle="white"
            style={styles.list}
        />
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    row: { height: ROW_HEIGHT, justifyContent: 'center' },
    empty: { flex: 1, padding: GAP.tiny },
});
