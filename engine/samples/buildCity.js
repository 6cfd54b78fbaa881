import { asPart } from '../jobs.js';
import {
    createLayer,
    createObject,
    createProject,
    seedLayer,
    volumeOf,
} from '../project/project.js';
import { directionToWorld, transformOf } from '../project/transform.js';
import { subtract } from '../vector.js';
import { createVolumeBuilder } from './city/volumeBuilder.js';
import { BUILDINGS } from './city/buildings.js';
import { drawCityTiles } from './city/cityTiles.js';
import { gardens, lawns, pavement, streets, trees } from './city/ground.js';
import { CITY_SIDE, GROUND_SCALE, PAVEMENT_TOP, planSquares } from './city/layout.js';
import { createRandom } from './random.js';

// A plan is one object to be: its `kind`, which names it, its `layer`, its record's `fields`,
// and `draw(site)`.

const LAYERS = ['towers', 'offices', 'flats', 'houses', 'parks', 'streets'];
const LAYER_OF = { tower: 'towers', offices: 'offices', flats: 'flats', house: 'houses' };

function buildingPlan({ kind, height, width, depth, turns, x, z }) {
    const rotation = [0, turns, 0];
    const middle = [width >> 1, 0, depth >> 1];
    const turned = directionToWorld(transformOf({ rotation }), middle);
    const plot = { x0: 0, x1: width, z0: 0, z1: depth };
    return {
        kind,
        layer: LAYER_OF[kind],
        fields: { rotation, position: subtract([x, PAVEMENT_TOP, z], turned) },
        draw: (site) => BUILDINGS[kind](site, plot, height),
    };
}

function squarePlans({ x, z, lots }) {
    const fields = { position: [x, PAVEMENT_TOP - GROUND_SCALE, z], scale: GROUND_SCALE };
    if (lots.length > 0) {
        const draw = lots.some(({ kind }) => kind === 'house') ? gardens : pavement;
        return [{ kind: 'pavement', layer: 'streets', fields, draw }, ...lots.map(buildingPlan)];
    }
    return [
        { kind: 'park', layer: 'parks', fields, draw: lawns },
        { kind: 'trees', layer: 'parks', fields: { position: [x, PAVEMENT_TOP, z] }, draw: trees },
    ];
}

function planObjects() {
    const fields = { position: [-CITY_SIDE / 2, 0, -CITY_SIDE / 2], scale: GROUND_SCALE };
    const roads = { kind: 'roads', layer: 'streets', fields, draw: streets };
    const counts = {};
    return [roads, ...planSquares().flatMap(squarePlans)].map((plan, seed) => {
        counts[plan.kind] = (counts[plan.kind] ?? 0) + 1;
        return { ...plan, seed, number: counts[plan.kind] };
    });
}

/**
 * A job that gives a city of over 100 million blocks, the same every time, with its chunks packed.
 * `names(key, values)` gives the strings under `samples`. With `only`, such as
 * `{ kind: 'flats', number: 12 }`, it holds just that object, as it is in the whole city.
 */
export function* buildCity(names, { only } = {}) {
    const project = createProject(names('samples.city.name'));
    const tiles = drawCityTiles(project.palette);
    yield 0;
    const isWanted = ({ kind, number }) => !only || (only.kind === kind && only.number === number);
    const plans = planObjects().filter(isWanted);
    let done = 0;
    for (const layerKey of LAYERS) {
        const layer = createLayer(names(`samples.city.layers.${layerKey}`));
        const objects = [];
        for (const plan of plans.filter((each) => each.layer === layerKey)) {
            const name = names(`samples.city.objects.${plan.kind}`, { number: plan.number });
            const object = createObject(name, layer.id, plan.fields);
            const builder = createVolumeBuilder(project.palette);
            plan.draw({ builder, tiles, random: createRandom(plan.seed) });
            const writing = builder.writeTo(volumeOf(project, object.id));
            yield* asPart(writing, done / plans.length, ++done / plans.length);
            objects.push(object);
        }
        if (objects.length > 0) seedLayer(project, layer, objects);
    }
    return project;
}
