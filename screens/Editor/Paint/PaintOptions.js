import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../components/ChoiceRow.js';
import IconButton from '../../../components/IconButton.js';
import Slider from '../../../components/Slider.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { FILL_MODES, LARGEST_SIZE } from '../../../engine/paint/index.js';
import OptionPanel from '../Controls/OptionPanel.js';
import TextOptions from './TextOptions.js';

const SIZED_TOOLS = ['brush', 'eraser', 'line'];

/** The active paint tool's own settings, in the options bar. */
export default function PaintOptions({ document }) {
    const { t } = useTranslation();
    const { paintTool, size, wrap, fillMode } = usePaintStore();
    if (paintTool === 'eyedropper' || paintTool === 'tile') return null;
    return (
        <OptionPanel>
            {SIZED_TOOLS.includes(paintTool) && (
                <Slider
                    inline
                    label={t('paint.size')}
                    value={size}
                    min={1}
                    max={LARGEST_SIZE}
                    onChange={(next) => usePaintStore.setState({ size: next })}
                />
            )}
            {paintTool === 'line' && (
                <IconButton
                    small
                    icon="wrap"
                    label={t('paint.wrap')}
                    selected={wrap}
                    onPress={() => usePaintStore.setState({ wrap: !wrap })}
                />
            )}
            {paintTool === 'fill' && (
                <ChoiceRow
                    options={FILL_MODES.map((value) => ({
                        value,
                        label: t(`paint.fillModes.${value}`),
                    }))}
                    value={fillMode}
                    onChange={(next) => usePaintStore.setState({ fillMode: next })}
                />
            )}
            {paintTool === 'text' && <TextOptions document={document} />}
        </OptionPanel>
    );
}
