import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Panel from '../../components/Panel.js';
import PixelText from '../../components/PixelText.js';
import { GAP } from '../../constants/index.js';
import { scopedObjects } from '../../engine/formats/exportSettings.js';
import { fileName } from '../../engine/formats/fileName.js';
import { formatById } from '../../engine/formats/index.js';
import { shortenMiddle } from '../../engine/shortenMiddle.js';
import { useSurfaceSize } from './useSurfaceSize.js';

const NAMES_SHOWN = 4;
const NAME_LENGTH = 20;

const rounded = (value) => Number(value.toPrecision(value < 1000 ? 4 : 7));

/** The size along the file's own x, y and z. */
function sizeText(t, size, objects, { format, scope, voxelSizeM, upAxis }) {
    if (size === undefined) return t('exporting.measuring');
    if (objects.length === 0) return t(`exporting.emptyScope.${scope}`);
    if (size === null) return t('exporting.allCutAway');
    const inMetres = formatById(format).holds === 'mesh' && voxelSizeM !== null;
    const [x, up, depth] = size.map((blocks) => rounded(inMetres ? blocks * voxelSizeM : blocks));
    const sides = upAxis === 'z' ? { x, y: depth, z: up } : { x, y: up, z: depth };
    return t(inMetres ? 'exporting.sizeInMetres' : 'exporting.sizeInBlocks', sides);
}

function contentsText(t, project, objects, { extension }) {
    const names = objects.slice(0, NAMES_SHOWN).map(({ name }) => shortenMiddle(name, NAME_LENGTH));
    return t(objects.length > NAMES_SHOWN ? 'exporting.contentsAndMore' : 'exporting.contents', {
        file: shortenMiddle(fileName(project.name, extension), NAME_LENGTH),
        names: names.join(', '),
        more: objects.length - NAMES_SHOWN,
    });
}

/** What the file will be, and the `warnings` of the last one made. */
export default function SummaryPanel({ project, settings, warnings, style }) {
    const { t } = useTranslation();
    const { format, scope, selection, upAxis } = settings;
    const chosen = formatById(format);
    const expectedAxis = chosen.upAxis ?? upAxis;
    const objects = useMemo(
        () => scopedObjects(project, scope, selection),
        [project, scope, selection],
    );
    const size = useSurfaceSize(project, objects, chosen.holds === 'blocks');
    const note = chosen.note?.(objects, scope);
    return (
        <Panel style={[styles.panel, style]}>
            {objects.length > 0 && (
                <PixelText>{contentsText(t, project, objects, chosen)}</PixelText>
            )}
            <PixelText ink={size === null ? 'error' : 'white'}>
                {sizeText(t, size, objects, settings)}
            </PixelText>
            {warnings.length === 0 && (
                <PixelText ink="muted">{t(`exporting.about.${format}`)}</PixelText>
            )}
            {note && <PixelText ink="yellow">{t(note)}</PixelText>}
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
