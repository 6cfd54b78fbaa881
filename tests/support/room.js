// A room with one barrel and one pillar, and how it is furnished through the interface alone.
import { filledModel, sceneFile } from './voxFiles.js';

const DOWN = [0, -1, 0];

export const ROOM_BOX = [
    [-11, 0, -8],
    [11, 8, 8],
];

const BARREL_BOX = [
    [-9, 1, 0],
    [-6, 4, 3],
];

const isWall = (x, y, z) => z < 4 && (x === 0 || y === 15);

export const ROOM_VOX = sceneFile([
    [
        filledModel([22, 16, 4], (x, y, z) => (z === 0 ? 250 : isWall(x, y, z) ? 248 : 0)),
        [0, 0, 2],
        { _name: 'Room' },
    ],
    [filledModel([3, 3, 3], () => 95), [-8, -2, 2], { _name: 'Barrel' }],
    [filledModel([2, 2, 7], () => 246), [-8, 5, 4], { _name: 'Pillar' }],
]);

/** Chamfers the barrel's top, and paints a hoop round it. */
export async function finishBarrel(artist) {
    artist.expectFramed(...ROOM_BOX);
    await artist.press('Select');
    await artist.tap([-7.5, 4, 1.5]);
    await artist.frame(...BARREL_BOX);
    await artist.press('Push');
    for (const edge of [
        [-7.5, 4, 0.06],
        [-8.94, 4, 1.5],
        [-7.5, 3.95, 3],
        [-6, 3.95, 1.5],
    ]) {
        await artist.push(edge, DOWN, 8);
    }
    await artist.press('Paint');
    await artist.press('Line');
    await artist.press('Wrap');
    await artist.drag([-8, 2.2, 3], [-7, 2.2, 3]);
    if (await artist.app.button('Done').isVisible()) await artist.press('Done');
    await artist.press('Place');
    await artist.frame(...ROOM_BOX);
}

/** Two rows of four barrels, and a row of four pillars. */
export async function furnishRoom(artist) {
    await artist.press('Select');
    await artist.tap([-7.5, 2.5, 3]);
    await artist.press('Duplicate');
    await artist.shift([-3.5, 2.5, 1.5], 2, 4);
    await artist.shift([-3.5, 2.5, 5.5], 0, -4);
    await artist.press('Add to selection');
    await artist.tap([-7.5, 4, 1.5]);
    for (let pair = 1; pair < 4; pair++) await artist.press('Duplicate');
    await artist.press('Add to selection');

    await artist.tap([-8, 7, -4]);
    await artist.press('Duplicate');
    await artist.shift([-5, 4.5, -5], 0, 2);
    for (let pillar = 2; pillar < 4; pillar++) await artist.press('Duplicate');
}
