import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SkiaCanvas from '../../../components/SkiaCanvas';
import SpringButton from '../../../components/SpringButton.js';
import { INK } from '../../../constants/index.js';
import { pictureOfTile, thumbnailOf } from '../../../engine/paint/index.js';
import { drawTexels } from './Flat/drawUnfolding.js';

const SIDE = 48;

export default function TrayItem({ item: { picture, tile }, number, onPress }) {
    const { t } = useTranslation();
    const canvas = useRef(null);
    useEffect(() => {
        const pixels = () => thumbnailOf(picture ?? pictureOfTile(tile), SIDE);
        canvas.current.show((skia) => drawTexels(skia, { width: SIDE, height: SIDE, pixels }, 1));
    }, [picture, tile]);
    return (
        <SpringButton
            label={t(picture ? 'paint.tray.stamp' : 'paint.tray.tile', { number })}
            faceStyle={styles.face}
            onPress={onPress}
        >
            <SkiaCanvas ref={canvas} width={SIDE} height={SIDE} />
        </SpringButton>
    );
}

const styles = StyleSheet.create({
    face: { width: SIDE, height: SIDE, backgroundColor: INK.track },
});
