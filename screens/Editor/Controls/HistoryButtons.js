import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { useEditorStore } from '../../../data/store/editorStore.js';

export default function HistoryButtons({ document }) {
    const { t } = useTranslation();
    const canUndo = useEditorStore((state) => state.undoCursor > 0);
    const canRedo = useEditorStore((state) => state.undoCursor < state.undoLength);
    return (
        <>
            <IconButton
                icon="undo"
                label={t('editor.undo')}
                disabled={!canUndo}
                onPress={document.undo}
            />
            <IconButton
                icon="redo"
                label={t('editor.redo')}
                disabled={!canRedo}
                onPress={document.redo}
            />
        </>
    );
}
