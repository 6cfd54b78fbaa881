import { drawTile } from '../drawTile.js';
import { AWNINGS, WHITE } from './colours.js';

const MORTAR = 0xd8cfc0;
const ROAD_YELLOW = 0xf0c84a;

const isMiddle = (texel) => texel >= 6 && texel < 10;

/** The few tiles that the whole city shares. Their unpainted texels show each block's colour. */
export function drawCityTiles(palette) {
    const draw = (colourAt) => drawTile(palette, colourAt);
    const alongXAndZ = (isOn, colour) => [
        draw((u, v) => (isOn(v) ? colour : null)),
        draw((u) => (isOn(u) ? colour : null)),
    ];
    return {
        ashlar: draw((u, v) => (v % 8 === 0 || u === (v < 8 ? 0 : 8) ? MORTAR : null)),
        awnings: AWNINGS.map((colour) => draw((u) => (u < 8 ? colour : WHITE))),
        vent: draw((u, v) => (u > 1 && u < 14 && v % 4 === 1 ? 0x3a3f47 : null)),
        centreLine: alongXAndZ(isMiddle, ROAD_YELLOW),
        crossing: alongXAndZ((texel) => texel >= 4 && texel < 12, WHITE),
    };
}
