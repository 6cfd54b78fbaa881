import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '../../../constants/index.js';
import { toHex } from '../../../engine/project/colour.js';
import { moveSwatch } from '../../../engine/swatches/swatches.js';
import { clamp } from '../../../engine/vector.js';
import { DRAG_STYLE, useDragResponder } from '../../../hooks/useDragResponder.js';
import ColourSwatch from './ColourSwatch.js';
import { changeSwatches, chooseSwatch } from './paletteActions.js';

export const COLUMNS = 6;
const NAME = 'colours.paletteSwatch';

const cornerOf = (place) => ({
    left: (place % COLUMNS) * TOUCH_SIZE,
    top: Math.floor(place / COLUMNS) * TOUCH_SIZE,
});

/** All the project's swatches. The `chosen` one can be dragged to another place; the rest scroll. */
export default function PaletteGrid({ document, swatches, chosen }) {
    const { t } = useTranslation();
    const home = swatches.indexOf(chosen);
    // The ref serves a drag that ends before it has been drawn.
    const drag = useRef(null);
    const [dragged, setDragged] = useState(null);
    const place = dragged ?? home;

    const responder = useDragResponder({
        onMove({ x, y }) {
            drag.current ??= { x, y };
            const across = Math.round((x - drag.current.x) / TOUCH_SIZE);
            const down = Math.round((y - drag.current.y) / TOUCH_SIZE);
            const column = clamp((home % COLUMNS) + across, 0, COLUMNS - 1);
            const row = Math.max(0, Math.floor(home / COLUMNS) + down);
            drag.current.place = Math.min(column + row * COLUMNS, swatches.length - 1);
            setDragged(drag.current.place);
        },
        onEnd() {
            const end = drag.current.place;
            drag.current = null;
            setDragged(null);
            changeSwatches(document, (old) => moveSwatch(old, chosen, end));
            chooseSwatch(chosen);
        },
    });

    return (
        <View style={styles.grid}>
            {(home < 0 ? swatches : moveSwatch(swatches, chosen, place)).map((rgb) =>
                rgb === chosen ? (
                    <View key={rgb} style={styles.cell} />
                ) : (
                    <ColourSwatch key={rgb} rgb={rgb} name={NAME} onChoose={chooseSwatch} />
                ),
            )}
            {home >= 0 && (
                <View
                    accessible
                    role="button"
                    aria-label={t(NAME, { hex: toHex(chosen) })}
                    style={[styles.handle, DRAG_STYLE, cornerOf(place)]}
                    {...responder}
                >
                    <View aria-hidden style={styles.inert}>
                        <ColourSwatch marked rgb={chosen} name={NAME} onChoose={chooseSwatch} />
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { width: COLUMNS * TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: TOUCH_SIZE, height: TOUCH_SIZE },
    handle: { position: 'absolute' },
    inert: { pointerEvents: 'none' },
});
