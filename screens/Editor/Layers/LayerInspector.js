import { useTranslation } from 'react-i18next';

import FormScroll from '../../../components/FormScroll.js';
import LabelButton from '../../../components/LabelButton.js';
import { deleteLayer, renameLayer, reorderLayer } from '../../../engine/tree/layers.js';
import NameField from './NameField.js';
import OrderButtons from './OrderButtons.js';
import { runJob } from '../runJob.js';

export default function LayerInspector({ project, record: layer }) {
    const { t } = useTranslation();
    return (
        <FormScroll>
            <NameField record={layer} rename={renameLayer} />
            <OrderButtons id={layer.id} order={project.layerOrder} reorder={reorderLayer} />
            <LabelButton
                destructive
                label={t('layers.layer.delete')}
                onPress={() => runJob('tree', (edit) => deleteLayer(edit, layer.id))}
            />
        </FormScroll>
    );
}
