import { FLAT_SCALE, SIDE_PANEL_WIDTH } from '../../constants/spacing.js';
import { frameBox } from '../../screens/Editor/Stage/framing.js';
import { EMPTY_VIEW, orbit, toScreen } from '../../viewport/camera.js';
import { openApp, WINDOWS } from './browser.js';
import { readGlb } from './exportReaders.js';

const HOLD_MS = 600;

// Yaw and pitch, in quarter turns.
const SIDES = {
    Front: [0, 0],
    Rear: [2, 0],
    Side: [1, 0],
    'Other side': [-1, 0],
    Top: [0, 1],
    Bottom: [0, -1],
};

// The starter colours, in any light.
export const isOrange = ([red, green, blue]) => red > 110 && red > green + 30 && green > blue + 30;
export const isBlue = ([red, green, blue]) => blue > 110 && blue > red + 65 && blue > green + 30;

/**
 * Opens the app on a new project, or an imported `vox`, with gestures aimed at points of the world.
 * It follows the camera by the same sums as the app, and counts every tap, drag and typed entry in
 * `gestures`.
 */
export async function openArtist({ name = 'Test', size = 'tablet', vox, ...options } = {}) {
    const app = await openApp({ size, ...options });
    const window = WINDOWS[size];
    let camera = EMPTY_VIEW;

    const counted =
        (action) =>
        (...values) => {
            artist.gestures++;
            return action(...values);
        };
    const at = (point) => (Array.isArray(point) ? toScreen(camera, window, point) : point);
    const centreOf = async (locator) => {
        const box = await locator.boundingBox();
        return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    };

    async function framing() {
        const hasPanel = size === 'tablet' && (await app.button('Brush').isVisible());
        return { covered: hasPanel ? SIDE_PANEL_WIDTH : 0, orthographic: camera.orthographic };
    }

    const artist = {
        app,
        gestures: 0,
        at,
        centreOf,
        press: counted(app.press),
        type: counted(app.fill),
        tap: counted((point) => app.pointer.tap(at(point))),
        drag: counted((...points) => app.pointer.drag(points.map(at))),
        cover: counted((from, to) => app.pointer.drag([at(from), at(to)], { holdMs: HOLD_MS })),
        /** Drags from a point of the model along `direction`, all the way or until it reads `depth`. */
        push: counted(async (point, direction, depth = 16) => {
            const from = at(point);
            const toward = at(point.map((value, axis) => value + direction[axis] / 100));
            const stride = 5 / Math.hypot(toward.x - from.x, toward.y - from.y);
            const readout = app.page.getByText(`${depth}/16`, { exact: true });
            await app.pointer.down(from);
            for (let step = depth; step < 60 && !(await readout.isVisible()); step++) {
                const along = (side) => from[side] + (toward[side] - from[side]) * stride * step;
                await app.pointer.move({ x: along('x'), y: along('y') });
            }
            await app.pointer.up();
        }),
        /** Drags Select's arrow along `axis`, 0 to 2, by whole blocks. `centre` is the selection's. */
        shift: counted(async (centre, axis, blocks) => {
            const grip = await centreOf(app.page.getByTestId(`gizmo-${'xyz'[axis]}`));
            const from = at(centre);
            const toward = at(centre.map((value, on) => value + (on === axis ? 0.01 : 0)));
            const along = (side) => grip[side] + (toward[side] - from[side]) * 100 * blocks;
            await app.pointer.drag([grip, { x: along('x'), y: along('y') }]);
        }),
        slide: counted(async (label, share) => {
            const slider = app.page.getByRole('slider', { name: label, exact: true });
            await slider.scrollIntoViewIfNeeded();
            const { x, y, width, height } = await slider.boundingBox();
            await app.pointer.tap({ x: x + 8 + (width - 16) * share, y: y + height / 2 });
        }),
        /** Taps View, which frames the model; `min` and `max` say where that is. */
        frame: counted(async (min, max) => {
            await app.press('View');
            artist.expectFramed(min, max, await framing());
        }),
        /** Turns a switch under Views over, such as Orthographic or Solo. It counts as three taps. */
        async switchView(name) {
            await artist.press('Views');
            await counted(() => app.page.getByRole('switch', { name }).click())();
            await artist.press('Close');
            if (name === 'Orthographic') camera = { ...camera, orthographic: !camera.orthographic };
        },
        /** Chooses one of SIDES under Views; `min` and `max` say what that frames. */
        async lookFrom(side, min, max) {
            await artist.press('Views');
            await artist.press(side);
            const [yaw, pitch] = SIDES[side].map((quarters) => (quarters * Math.PI) / 2);
            artist.expectFramed(min, max, { ...(await framing()), yaw, pitch });
        },
        /** Exports a GLB with a block to the metre, returns to the Editor and reads the file. */
        async exported() {
            await app.press('Export');
            await app.fill('Voxel size', '1');
            const { bytes } = await app.download('Save file');
            await app.press('Back');
            await app.button('View').waitFor();
            const read = readGlb(bytes);
            return {
                ...read,
                bytes,
                triangles: read.objects.flatMap(({ triangles }) => triangles),
            };
        },
        /** Gives a function to the screen from the 48 by 48 cells about a fresh flat canvas's middle. */
        async canvasPoints() {
            const { x, y, width, height } = await app.page.getByTestId('flat-canvas').boundingBox();
            const scale = width === height ? width / 48 : FLAT_SCALE[size];
            return (across, down) => ({
                x: x + width / 2 + (across - 24) * scale,
                y: y + height / 2 + (down - 24) * scale,
            });
        },
        /** Waits until the pixel at a point of the world passes `isWanted`. */
        seeAt: (point, isWanted) => app.seePixels((pixels) => isWanted(pixels.at(at(point)))),
        expectFramed: (min, max, options) => (camera = frameBox({ min, max }, window, options)),
        /** Drags from View by `dx` and `dy`. */
        orbit: counted(async (dx, dy) => {
            const from = await centreOf(app.button('View'));
            await app.pointer.drag([from, { x: from.x + dx, y: from.y + dy }]);
            camera = orbit(camera, camera.target, dx, dy);
        }),
    };

    if (vox) {
        await app.chooseFile('Import .vox', { name: `${name}.vox`, bytes: vox });
        await app.button('View').waitFor();
    } else {
        await app.createProject(name);
    }
    return artist;
}
