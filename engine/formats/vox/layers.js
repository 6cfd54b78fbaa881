import { createLayer, createObject, NAME_LIMIT, seedLayer } from '../../project/project.js';
import { remembered } from '../../remembered.js';

const CONTROLS = /[\u0000-\u001f\u007f]+/g;
const HALF_A_PAIR = /[\ud800-\udbff]$/;

export const fitName = (name) =>
    name.replace(CONTROLS, ' ').trim().slice(0, NAME_LIMIT).replace(HALF_A_PAIR, '').trim();

/** "Layer" and "Layer 1" both give "Layer 3" for 3. */
const numbered = (name, number) => `${name.replace(/\s*\d+$/, '')} ${number}`;

/**
 * Gives the project an object for each instance, on the file's layers that hold one.
 * An instance has its `position` and its `volume` by now.
 */
export function seedInstances(project, instances, fileLayers, { layerName, objectName }) {
    const byLayer = new Map();
    for (const instance of instances) {
        remembered(byLayer, instance.layerId, () => []).push(instance);
    }
    let unnamed = 0;
    for (const layerId of [...byLayer.keys()].sort((a, b) => a - b)) {
        const labels = fileLayers.get(layerId) ?? { name: '', hidden: false };
        const layer = createLayer(
            fitName(labels.name) || numbered(layerName, project.layers.size + 1),
            { visible: !labels.hidden },
        );
        const objects = byLayer.get(layerId).map(({ name, hidden, position, volume }) => {
            const object = createObject(
                fitName(name) || numbered(objectName, ++unnamed),
                layer.id,
                {
                    visible: !hidden,
                    position,
                },
            );
            project.volumes.set(object.id, volume);
            return object;
        });
        seedLayer(project, layer, objects);
    }
}
