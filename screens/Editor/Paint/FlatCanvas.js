import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import PixelText from '../../../components/PixelText.js';
import PointerSurface from '../../../components/PointerSurface';
import { GAP, INK } from '../../../constants/index.js';
import { closePopover } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { mayUseTools } from '../../../data/store/toolStore.js';
import { flatView } from '../../../engine/paint/index.js';
import { useGestures } from '../../../hooks/gestures/useGestures.js';
import { activePaintTool } from '../tools/paint/paintTools.js';
import { highlightCell } from '../tools/rectangle.js';
import { YELLOW } from '../tools/highlight.js';
import FlatPicture from './FlatPicture.js';
import { useUnfolding } from './useUnfolding.js';

const ARROWS = ['left', 'up', 'down', 'right'];

/** The flat canvas, `side` points square, with its arrows below it or, in a `row`, beside it. */
export default function FlatCanvas({ stage, side, row }) {
    const { t } = useTranslation();
    const unfolding = useUnfolding(stage.document);
    const isZoomed = usePaintStore((state) => state.canvasZoomed);

    const startGesture = useCallback(
        (pointer) => {
            closePopover();
            if (unfolding === null || pointer.button || !mayUseTools(pointer)) return null;
            const cells = unfolding.size / side;
            const sample = ({ x, y, pressure }) => ({ x: x * cells, y: y * cells, pressure });
            return activePaintTool().gesture({ stage, view: flatView(unfolding), sample }, pointer);
        },
        [stage, unfolding, side],
    );

    function walk(arrow) {
        const anchor = unfolding.beside(arrow) ?? unfolding.anchor;
        usePaintStore.setState({ anchor });
        highlightCell(stage, anchor, YELLOW);
    }

    return (
        <View style={[styles.frame, row && styles.row]}>
            <PointerSurface
                testID="flat-canvas"
                style={[styles.canvas, { width: side, height: side }]}
                onPointer={useGestures(startGesture)}
            >
                <View style={styles.content}>
                    {unfolding === null ? (
                        <PixelText ink="muted" style={styles.empty}>
                            {t('paint.canvasEmpty')}
                        </PixelText>
                    ) : (
                        <FlatPicture document={stage.document} unfolding={unfolding} side={side} />
                    )}
                </View>
            </PointerSurface>
            <View style={!row && styles.row}>
                {ARROWS.map((arrow) => (
                    <IconButton
                        small
                        key={arrow}
                        icon={arrow}
                        label={t(`paint.walk.${arrow}`)}
                        disabled={unfolding === null}
                        onPress={() => walk(arrow)}
                    />
                ))}
                <IconButton
                    small
                    icon={isZoomed ? 'minus' : 'plus'}
                    label={t(isZoomed ? 'paint.zoomOut' : 'paint.zoomIn')}
                    disabled={unfolding === null}
                    onPress={() => usePaintStore.setState({ canvasZoomed: !isZoomed })}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', gap: GAP.tiny },
    row: { flexDirection: 'row' },
    canvas: { backgroundColor: INK.night },
    content: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
    empty: { padding: GAP.large, textAlign: 'center' },
});
