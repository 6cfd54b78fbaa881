import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/IconButton.js';
import { usePaintStore } from '../../../../data/store/paintStore.js';
import { YELLOW } from '../../tools/highlight.js';
import { highlightCell } from '../../tools/rectangle.js';
import { LARGEST_SCALE, leastScale } from './flatCamera.js';

const ARROWS = ['left', 'up', 'down', 'right'];
export const ZOOM_IN = { name: 'paint.zoomIn', icon: 'plus', factor: 2 };
export const ZOOM_OUT = { name: 'paint.zoomOut', icon: 'minus', factor: 1 / 2 };

/** The arrows that walk a flat canvas from face to face, and a button for each of `zooms`. */
export default function FlatButtons({ stage, canvas: { size, frame, follower }, zooms }) {
    const { t } = useTranslation();
    const canZoom = (factor) =>
        factor > 1 ? frame.scale < LARGEST_SCALE : frame.scale > leastScale(size);

    function walk(arrow) {
        follower.walk(arrow);
        highlightCell(stage, usePaintStore.getState().anchor, YELLOW);
    }

    return (
        <>
            {ARROWS.map((arrow) => (
                <IconButton
                    small
                    key={arrow}
                    icon={arrow}
                    label={t(`paint.walk.${arrow}`)}
                    disabled={frame === null}
                    onPress={() => walk(arrow)}
                />
            ))}
            {zooms.map(({ name, icon, factor }) => (
                <IconButton
                    small
                    key={name}
                    icon={icon}
                    label={t(name)}
                    disabled={frame === null || !canZoom(factor)}
                    onPress={() => follower.zoom(factor)}
                />
            ))}
        </>
    );
}
