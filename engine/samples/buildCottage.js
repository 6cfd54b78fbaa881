import { createEdit } from '../history/edit.js';
import { createLayer, createObject, createProject, seedLayer } from '../project/project.js';
import { appleTree, bushes, ground, lantern, sign, signPosts } from './cottage/garden.js';
import {
    chimney,
    doorstep,
    roof,
    VANE_SCALE,
    walls,
    weathervane,
    windowBoxes,
} from './cottage/house.js';
import { createObjectTools } from './cottage/objectTools.js';
import { createRandom } from './random.js';

// Each object's maker, by layer. The keys name them in the strings.
const LAYERS = {
    house: { walls, roof, chimney, weathervane, windowBoxes, doorstep },
    garden: { lantern, sign, signPosts, appleTree, bushes, ground },
};

// The house is centred on the origin, on a lawn one block thick.
const POSITION = [-4, 1, -3];
const SCALES = { weathervane: VANE_SCALE };

/** A job that gives the painted cottage. `names(key)` gives the strings under `samples`. */
export function* buildCottage(names) {
    const project = createProject(names('samples.cottage.name'));
    const edit = createEdit(project, 'sample');
    const random = createRandom(1);
    const work = Object.entries(LAYERS).flatMap(([layerKey, makers]) => {
        const layer = createLayer(names(`samples.cottage.layers.${layerKey}`));
        const objects = Object.keys(makers).map((key) =>
            createObject(names(`samples.cottage.objects.${key}`), layer.id, {
                position: POSITION,
                scale: SCALES[key] ?? 1,
            }),
        );
        seedLayer(project, layer, objects);
        return Object.values(makers).map((make, at) => ({ make, objectId: objects[at].id }));
    });
    for (const [done, { make, objectId }] of work.entries()) {
        yield done / work.length;
        make(createObjectTools(edit, objectId, random));
    }
    edit.close();
    return project;
}
