import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField.js';
import { closePopover } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { TEXT_LIMIT } from '../../../engine/paint/index.js';
import { STEPS } from '../../../engine/project/lattice.js';
import Popover from '../Controls/Popover.js';
import { useLettering } from './useLettering.js';

export default function LetteringPopover() {
    const { t } = useTranslation();
    const words = usePaintStore((state) => state.words);
    const missing = useLettering()?.missing ?? [];
    return (
        <Popover width={400} clearOfClose high>
            <TextField
                autoFocus
                label={t('paint.lettering')}
                value={words}
                maxLength={TEXT_LIMIT.width / STEPS}
                error={
                    missing.length > 0 && t('paint.missingLetters', { letters: missing.join(' ') })
                }
                onChangeText={(typed) => usePaintStore.setState({ words: typed })}
                onSubmitEditing={() => missing.length === 0 && closePopover()}
            />
        </Popover>
    );
}
