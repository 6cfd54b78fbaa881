import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import Sheet from '../../../components/Sheet.js';
import { useProjectTree } from '../../../hooks/useProjectTree.js';
import CutTargetList from './CutTargetList.js';
import LayerChoiceList from './LayerChoiceList.js';
import LayerInspector from './LayerInspector.js';
import ObjectInspector from './ObjectInspector.js';
import SourceList from './SourceList.js';
import TreeList from './TreeList.js';

// The pages that open over the list. Each goes back to its `parent`, and most are about a record.
const PAGES = {
    layer: { Page: LayerInspector, table: 'layers', parent: null },
    object: { Page: ObjectInspector, table: 'objects', parent: null },
    targets: { Page: CutTargetList, table: 'objects', parent: 'object' },
    sources: { Page: SourceList, parent: null },
    home: { Page: LayerChoiceList, table: 'objects', parent: 'object' },
};

export default function LayersSheet({ stage, onClose }) {
    const { t } = useTranslation();
    const project = useProjectTree();
    const [{ page, id }, setPlace] = useState({ page: null, id: null });
    const open = useCallback((next, nextId) => setPlace({ page: next, id: nextId }), []);
    if (!project) return null;

    const { Page, table, parent } = PAGES[page] ?? {};
    const record = project[table]?.get(id);
    // Its record was deleted, here or by an undo.
    const isGone = table !== undefined && record === undefined;
    if (isGone) open(null, null);

    if (page === null || isGone) {
        return (
            <Sheet title={t('layers.title')} onClose={onClose}>
                <TreeList startId={id} onOpen={open} />
            </Sheet>
        );
    }
    const back = (
        <IconButton
            small
            icon="left"
            label={t('layers.previous')}
            onPress={() => open(parent, id)}
        />
    );
    return (
        <Sheet
            title={t(`layers.pages.${page}`, { name: record?.name })}
            leading={back}
            onClose={onClose}
        >
            <Page stage={stage} project={project} record={record} onOpen={open} />
        </Sheet>
    );
}
