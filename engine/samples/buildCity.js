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
import { createBlueprint } from './city/blueprint.js';
import { BUILDINGS } from './city/buildings.js';
import { drawCityTiles } from './city/cityTiles.js';
import { gardens, lawns, pavement, streets, trees } from './city/ground.js';
import { CITY_SIDE, GROUND_SCALE, PAVEMENT_TOP, planSquares } from './city/layout.js';
import { createDice } from './dice.js';

// A piece is one object to be: its `kind`, which names it, its `layer`, its record's `fields`,
// and `draw(site)`.

const LAYERS = ['towers', 'offices', 'flats', 'houses', 'parks', 'streets'];
const LAYER_OF = { tower: 'towers', offices: 'offices', flats: 'flats', house: 'houses' };

function buildingPiece({ kind, height, width, depth, turns, x, z }) {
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

function squarePieces({ x, z, lots }) {
    const fields = { position: [x, PAVEMENT_TOP - GROUND_SCALE, z], scale: GROUND_SCALE };
    if (lots.length > 0) {
        const draw = lots.some(({ kind }) => kind === 'house') ? gardens : pavement;
        return [{ kind: 'pavement', layer: 'streets', fields, draw }, ...lots.map(buildingPiece)];
    }
    return [
        { kind: 'park', layer: 'parks', fields, draw: lawns },
        { kind: 'trees', layer: 'parks', fields: { position: [x, PAVEMENT_TOP, z] }, draw: trees },
    ];
}

function planPieces() {
    const fields = { position: [-CITY_SIDE / 2, 0, -CITY_SIDE / 2], scale: GROUND_SCALE };
    const roads = { kind: 'roads', layer: 'streets', fields, draw: streets };
    const counts = {};
    return [roads, ...planSquares().flatMap(squarePieces)].map((piece, seed) => {
        counts[piece.kind] = (counts[piece.kind] ?? 0) + 1;
        return { ...piece, seed, number: counts[piece.kind] };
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
    const pieces = planPieces().filter(isWanted);
    let done = 0;
    for (const layerKey of LAYERS) {
        const layer = createLayer(names(`samples.city.layers.${layerKey}`));
        const objects = [];
        for (const piece of pieces.filter((each) => each.layer === layerKey)) {
            const name = names(`samples.city.objects.${piece.kind}`, { number: piece.number });
            const object = createObject(name, layer.id, piece.fields);
            const blueprint = createBlueprint(project.palette);
            piece.draw({ blueprint, tiles, dice: createDice(piece.seed) });
            const writing = blueprint.writeTo(volumeOf(project, object.id));
            yield* asPart(writing, done / pieces.length, ++done / pieces.length);
            objects.push(object);
        }
        if (objects.length > 0) seedLayer(project, layer, objects);
    }
    return project;
}
