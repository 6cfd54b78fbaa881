// Three shapes made through the interface alone, from the view that a project opens with.
import assert from 'node:assert/strict';

const [UP, DOWN] = [
    [0, 1, 0],
    [0, -1, 0],
];
const STRIDE = 4;
// Chromium reports no shorter move of a finger.
const FIRST_STRIDE = 16;
const FURTHEST = 600;

/** Drags from a point on screen, the way that `direction` runs at `point`, until it reads `text`. */
async function dragUntil(artist, from, point, direction, text) {
    const { app } = artist;
    const here = artist.at(point);
    const there = artist.at(point.map((value, axis) => value + direction[axis] / 100));
    const span = Math.hypot(there.x - here.x, there.y - here.y);
    const readout = app.page.getByText(text, { exact: true });
    const moveTo = (travel) =>
        app.pointer.move({
            x: from.x + ((there.x - here.x) * travel) / span,
            y: from.y + ((there.y - here.y) * travel) / span,
        });
    artist.gestures++;
    await app.pointer.down(from);
    await moveTo(FIRST_STRIDE);
    const stride = text.endsWith('/16') ? STRIDE : Math.max(STRIDE, span * 100 * 0.4);
    for (let travel = FIRST_STRIDE; !(await readout.isVisible());) {
        assert.ok(travel < FURTHEST, `The drag never read ${text}`);
        await moveTo((travel += stride));
        await app.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await app.pointer.up();
}

/** Drags from a point of the model along `direction` until the readout is `text`. */
export const dragTo = (artist, point, direction, text) =>
    dragUntil(artist, artist.at(point), point, direction, text);

/** Drags the height arrow, which stands at `point`, until it reads `text`. */
export async function dragArrow(artist, point, direction, text) {
    const grip = await artist.centreOf(artist.app.page.getByTestId('height-arrow'));
    await dragUntil(artist, grip, point, direction, text);
}

export async function buildHouse(artist) {
    await artist.cover([-3.5, 0, -2.5], [4.5, 0, 3.5]);
    await dragArrow(artist, [0.5, 0.5, 0.5], UP, '9x7x7');
    await artist.frame([-4, 0, -3], [5, 7, 4]);
    for (const name of ['Push', 'Slope', 'Ring']) await artist.press(name);
    await dragTo(artist, [0.5, 7, 3.6], DOWN, '4 by 4');
    await artist.app.see('305 blocks');
}

export async function buildBarrel(artist) {
    await artist.cover([1.5, 0, 1.5], [4.5, 0, 4.5]);
    await dragArrow(artist, [3, 0.5, 3], UP, '4x5x4');
    for (const name of ['Push', 'Slope', 'Mirror']) await artist.press(name);
    await dragTo(artist, [4.8, 2.5, 5], [-1, 0, 0], '1 by 1');
    await dragTo(artist, [5, 2.5, 1.2], [0, 0, 1], '1 by 1');
    for (const name of ['Nudge', 'Ring']) await artist.press(name);
    await dragTo(artist, [3.5, 5, 4.7], [0, 0, -1], '6/16');
    await artist.orbit(0, -140);
    await dragTo(artist, [3.5, 0, 4.7], [0, 0, -1], '6/16');
}

/** The box round the pickup, whose bonnet is toward +x. */
export const PICKUP_BOX = [
    [-7, 0, -4],
    [7, 7, 4],
];

async function mirrorAlong(artist, axis) {
    await artist.press('Mirror settings');
    await artist.press(`Mirror along ${axis}`);
}

export async function buildPickup(artist) {
    // One wheel and a quarter of the body, mirrored both ways.
    await artist.press('Mirror');
    await mirrorAlong(artist, 'Z');
    await artist.press('Black');
    await artist.cover([3.5, 0, -3.5], [5.5, 0, -3.5]);
    await dragArrow(artist, [4.5, 0.5, -3.5], UP, '3x3x1');
    await artist.press('Red');
    await artist.cover([4.5, 1.5, -3], [0.5, 3.5, -3]);
    await dragArrow(artist, [2.5, 2.5, -2.5], [0, 0, 1], '5x3x3');
    await artist.frame([-6, 0, -4], [6, 4, 4]);

    await artist.press('Push');
    await artist.press('Slope');
    // Each of a wheel's four edges is taken from whichever wheel shows it best.
    await dragTo(artist, [6, 2.8, 3.5], DOWN, '1 by 1');
    await dragTo(artist, [3.2, 3, 3.5], DOWN, '1 by 1');
    await dragTo(artist, [6, 0.2, -3.5], UP, '1 by 1');
    await dragTo(artist, [-3, 0.2, 3.5], UP, '1 by 1');
    await artist.press('Extrude');
    await dragTo(artist, [5, 2.5, 0.5], [1, 0, 0], '+2');

    await mirrorAlong(artist, 'X');
    await artist.cover([-5.5, 4, 1.5], [-2.5, 4, 0.5]);
    await dragTo(artist, [-3.5, 4, 1.5], DOWN, '-2');
    await artist.cover([-0.5, 4, 2.5], [2.5, 4, 0.5]);
    await dragTo(artist, [1.5, 4, 1.5], UP, '+3');
    await artist.frame(...PICKUP_BOX);

    await artist.press('Slope');
    await artist.press('1:3');
    await dragTo(artist, [2.8, 7, 0.5], [-1, 0, 0], '1 by 3');
    await dragTo(artist, [6.8, 4, 0.5], DOWN, '1 by 3');
}
