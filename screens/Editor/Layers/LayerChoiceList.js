import LabelButton from '../../../components/LabelButton.js';
import { moveObjectToLayer } from '../../../engine/tree/objects.js';
import RowList from './RowList.js';
import { tryTreeEdit } from '../treeEdits.js';

/** The layers that an object can be moved to, with its own marked. */
export default function LayerChoiceList({ project, record: object }) {
    return (
        <RowList
            records={project.layerOrder.map((id) => project.layers.get(id))}
            startAt={project.layerOrder.indexOf(object.layerId)}
            renderRow={(layer) => (
                <LabelButton
                    label={layer.name}
                    selected={layer.id === object.layerId}
                    onPress={() => tryTreeEdit(moveObjectToLayer, object.id, layer.id)}
                />
            )}
        />
    );
}
