import { useTranslation } from 'react-i18next';

import PixelText from './PixelText.js';

/** "Size:" or "Size: 8", above a control that bears `label` as its own accessible name. */
export default function Caption({ label, value }) {
    const { t } = useTranslation();
    return (
        <PixelText ink="muted" numberOfLines={1} aria-hidden>
            {t(value === undefined ? 'common.caption' : 'common.captionedValue', { label, value })}
        </PixelText>
    );
}
