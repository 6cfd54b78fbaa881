import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Panel from '../../components/Panel.js';
import PixelText from '../../components/PixelText.js';
import { GAP } from '../../constants/index.js';
import { formatById } from '../../engine/formats/index.js';
import { useSurfaceSize } from './useSurfaceSize.js';

const rounded = (value) => Number(value.toPrecision(value < 1000 ? 4 : 7));

/** The size along the file's own x, y and z. */
function sizeText(t, size, { format, scope, voxelSizeM, upAxis }) {
    if (size === undefined) return t('exporting.measuring');
    if (size === null) return t(`exporting.emptyScope.${scope}`);
    const inMetres = formatById(format).holds === 'mesh' && voxelSizeM !== null;
    const [x, up, depth] = size.map((blocks) => rounded(inMetres ? blocks * voxelSizeM : blocks));
    const sides = upAxis === 'z' ? { x, y: depth, z: up } : { x, y: up, z: depth };
    return t(inMetres ? 'exporting.sizeInMetres' : 'exporting.sizeInBlocks', sides);
}

/** What the file will be, and the `warnings` of the last one made. */
export default function SummaryPanel({ project, settings, warnings, style }) {
    const { t } = useTranslation();
    const { format, scope, selection, upAxis } = settings;
    const { holds, upAxis: expectedAxis = upAxis } = formatById(format);
    const size = useSurfaceSize(project, scope, selection, holds === 'blocks');
    return (
        <Panel style={[styles.panel, style]}>
            <PixelText ink={size === null ? 'error' : 'white'}>
                {sizeText(t, size, settings)}
            </PixelText>
            {warnings.length === 0 && (
                <PixelText ink="muted">{t(`exporting.about.${format}`)}</PixelText>
            )}
            {upAxis !== expectedAxis && (
                <PixelText ink="yellow">
                    {t('exporting.onItsSide', {
                        name: t(`exporting.formats.${format}`),
                        axis: t(`exporting.axes.${expectedAxis}`),
                    })}
                </PixelText>
            )}
            {warnings.map(({ code, values }) => (
                <PixelText key={code} ink="yellow" role="alert">
                    {t(code, values)}
                </PixelText>
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: GAP.medium },
});
