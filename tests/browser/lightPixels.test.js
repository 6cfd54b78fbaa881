/* global addEffect, openObjects, reorderObject, setBlock, show, shown */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { openBareViewport } from '../support/bareViewport.js';
import { seededRandom } from '../support/random.js';

const SIZE = { width: 320, height: 240 };
const QUARTER = Math.PI / 2;
const [RED, GREEN, BLUE] = [0xff0000, 0x00ff00, 0x0000ff].map((rgb) => ({ rgb }));
const glass = (colour) => ({ ...colour, material: 'glass' });
const box = (x, y, z, right, top, front, colour) => [
    [x, y, z],
    [right, top, front],
    ...(colour ? [colour] : []),
];

let stage = null;
before(async () => (stage = await openBareViewport(SIZE)));
after(() => stage.close());

const look = (camera, display = {}) =>
    stage.run(
        ([view, changes]) => (shown.scene.setDisplay(changes), shown.look(view)),
        [camera, display],
    );

async function open(objects, camera, display, budgets) {
    await stage.run(async (given) => void (await show(openObjects(...given.objects), given)), {
        objects,
        camera,
        display: { background: 0, ...display },
        budgets,
    });
}

/** As `stage.coloursAt`, in a flat-lit still of the same view. */
const stillColoursAt = (points) =>
    stage.run(
        async ([list, size]) => {
            const camera = shown.values.camera.value;
            const lighting = { flatLight: true };
            const rgba = await shown.scene.capture({ camera, ...size, background: 0, lighting });
            return list.map(shown.toScreen).map(({ x, y }) => {
                const start = 4 * (Math.floor(x) + size.width * Math.floor(y));
                return [...rgba.subarray(start, start + 4)];
            });
        },
        [points, SIZE],
    );

const BLACK = [0, 0, 0];
const packed = ([red, green, blue]) => ({ rgb: (red << 16) | (green << 8) | blue });
/** Flat light shows half of a pane's own colour. */
const throughPane = (behind, own) => own.map((part, at) => (part + behind[at]) / 2);
/** Each pane's blend is rounded to eight bits. */
const isNear = (seen, expected) => expected.every((part, at) => Math.abs(part - seen[at]) <= 4);

const redsAt = async (points) => (await stage.coloursAt(points)).map(([red]) => red);
const rises = (values) => values.every((value, at) => at === 0 || value >= values[at - 1]);

test('light fades softly where a wall of another object meets a floor, and a slope too', async () => {
    const camera = { target: [0, 1, 1], yaw: 0, pitch: 0.7, distance: 24 };
    await open([[box(-6, 1, -3, 6, 7, 0)], [box(-9, 0, -3, 9, 1, 9)]], camera);
    const outwards = [0.15, 0.5, 0.9, 1.3, 4].map((z) => [0, 1, z]);
    const floor = await redsAt(outwards);
    assert.ok(rises(floor) && floor[0] < 242 && new Set(floor).size >= 4, `${floor}`);
    assert.equal(floor.at(-1), 255, 'an open, sunlit top is its exact colour');

    await stage.run(() => {
        const [, floorId] = shown.document.project.objects.keys();
        shown.document.run('push', (edit) => {
            for (let x = -9; x <= 9; x++) {
                for (let z = 1; z <= 9; z++) edit.setOffset(floorId, x, 1, z, (256 - z) << 8);
            }
        });
        return shown.settle();
    });
    const slope = await redsAt(outwards.map(([x, y, z]) => [x, y - z / 16, z]));
    assert.ok(rises(slope) && slope[0] < slope.at(-1) - 10, `${slope}`);
});

test('the sun casts soft shadows that stay in place, follow edits and reach the ground', async () => {
    const above = { target: [2, 1, -2], yaw: 0, pitch: 1.4, distance: 30 };
    await open([[box(-6, 0, -4, 8, 1, 6), box(0, 1, 0, 2, 8, 2)]], above, { background: 0xffffff });
    const spots = [
        [2.4, 1, -2],
        [-4, 1, -2],
        [3.7, 0, -4.9],
        [-4, 0, -6.5],
    ];
    for (const yaw of [0, 2, 4]) {
        await look({ yaw });
        const [shaded, lit, ground, clear] = await redsAt(spots);
        assert.ok(shaded < 200 && shaded > 140 && lit === 255, `${shaded} and ${lit}`);
        assert.ok(ground < 200 && clear === 255, `${ground} and ${clear}`);
    }
    await look({ yaw: 0, distance: 8, target: [3.5, 1, -2] });
    const edge = await redsAt(Array.from({ length: 30 }, (_, at) => [3.2 + at / 20, 1, -2]));
    assert.ok(edge.filter((red) => red > edge[0] + 8 && red < 247).length >= 3, `${edge}`);

    await look(above, { sunTurn: 180 });
    assert.equal((await redsAt(spots))[0], 255);
    await look(above, { sunTurn: 0 });
    await stage.run(() => {
        const [id] = shown.document.project.objects.keys();
        shown.document.run('erase', (edit) => {
            for (let at = 0; at < 28; at++)
                setBlock(edit, id, at & 1, 1 + (at >> 2), (at >> 1) & 1, 0);
        });
        return shown.settle();
    });
    assert.equal((await redsAt(spots))[0], 255);
});

test('sunlit faces have no acne, from one block to a kilometre, and far from the origin', async () => {
    for (const [at, side, distances] of [
        [0, 1, [1.2]],
        [2 ** 20 - 64, 40, [4, 50]],
        [0, 1000, [20, 300]],
    ]) {
        const [middle, thin] = [at + side / 2, Math.min(side, 200)];
        await open(
            [[box(at, 0, 0, at + side, thin, 1)], [box(at, -1, -thin - 2, at + side, 0, -2)]],
            {},
        );
        await stage.run(() => {
            const [, id] = shown.document.project.objects.keys();
            const object = shown.document.project.objects.get(id);
            // Out of the wall's shadow.
            shown.document.run('move', (edit) =>
                edit.setObject(id, { ...object, position: [0, 0, 600] }),
            );
        });
        const wall = { target: [middle, thin / 2, 1], yaw: 0.1, pitch: 0.1 };
        const floor = { target: [middle, 0, 598 - thin / 2], yaw: 0.1, pitch: 1.2 };
        for (const view of [wall, floor]) {
            for (const distance of distances) {
                await look({ ...view, distance });
                const pixels = await stage.screenshot();
                const [own] = pixels.at({ x: 160, y: 120 });
                const odd = pixels.find(([red]) => Math.abs(red - own) > 1, {
                    x: 80,
                    y: 50,
                    width: 160,
                    height: 140,
                });
                assert.ok(
                    own > 220 && odd.length === 0,
                    `${own}, ${odd.length} at ${side}, ${distance}`,
                );
            }
        }
    }
});

test('white stays white on every wall, and flat light gives exact colours', async () => {
    await open(
        [[box(0, 0, 0, 4, 4, 4), box(0, 4, 0, 1, 5, 1, { rgb: 0x123456, material: 'metal' })]],
        {},
    );
    const walls = [];
    for (const [turns, point] of [
        [2, 3, 4],
        [4, 3, 2],
        [2, 3, 0],
        [0, 3, 2],
    ].entries()) {
        await look({ yaw: turns * QUARTER + 0.3, pitch: 0.3 }, { flatLight: false });
        const [[red, green, blue]] = await stage.coloursAt([point]);
        assert.ok(red >= 190 && red === green && red === blue, `${red}`);
        walls.push(red);
    }
    assert.ok(
        walls.every((red, at) => Math.abs(red - walls.at(at - 1)) >= 6),
        `${walls}`,
    );
    await look({ yaw: 1, pitch: 0.5 }, { flatLight: true });
    const colours = await stage.coloursAt([
        [4, 0.3, 2],
        [1.2, 4, 0.5],
        [1, 4.5, 0.5],
    ]);
    assert.deepEqual(colours.map(String), ['255,255,255,255', '255,255,255,255', '18,52,86,255']);
});

test('emissive paint glows beyond its edge, by its strength', async () => {
    const halos = [];
    for (const emissiveStrength of [0, 1, 4, 10]) {
        const paint = emissiveStrength ? { ...RED, material: 'emissive', emissiveStrength } : RED;
        await open([[box(0, 0, 0, 1, 1, 1, paint)]], { yaw: 0, pitch: 0, distance: 14 });
        halos.push((await redsAt([[1.1, 0.5, 1]]))[0]);
    }
    assert.ok(
        halos[0] === 0 && halos.every((red, at) => at === 0 || red > halos[at - 1] + 10),
        `${halos}`,
    );
});

test('the nearer of two panes leads from both sides, in one object or two', async () => {
    const panes = [box(0, 0, 0, 4, 4, 1, glass(RED)), box(0, 0, 3, 4, 4, 4, glass(BLUE))];
    for (const objects of [[panes], panes.map((pane) => [pane])]) {
        await open(objects, { yaw: 0, pitch: 0 });
        const [front] = await stage.coloursAt([[2, 2, 2]]);
        await look({ yaw: Math.PI });
        const [back] = await stage.coloursAt([[2, 2, 2]]);
        assert.ok(front[2] > front[0] + 20 && front[0] > 50, `${front}`);
        assert.ok(back[0] > back[2] + 20 && back[2] > 50, `${back}`);
    }
});

test('a row of panes blends in order, on screen and in a still', async () => {
    const random = seededRandom(2);
    for (const count of [5, 14]) {
        const colours = Array.from({ length: count }, (_, at) =>
            [0, 1, 2].map((channel) => (channel === at % 3 ? 255 : random.between(0, 60))),
        );
        const objects = [[], []];
        colours.forEach((colour, at) =>
            objects[at & 1].push(box(0, 0, 2 * at, 9, 9, 2 * at + 1, glass(packed(colour)))),
        );
        await open(objects, {}, { flatLight: true });
        for (const yaw of [0.02, Math.PI]) {
            await look({ yaw, pitch: 0.02, distance: 60 });
            const expected = (yaw < 1 ? colours : colours.toReversed()).reduce(throughPane, BLACK);
            const middle = [[4.5, 4.5, count]];
            for (const [seen] of [await stage.coloursAt(middle), await stillColoursAt(middle)])
                assert.ok(isNear(seen, expected), `${seen} for ${expected}`);
        }
    }
});

test("a far window's opaque frame shows through the near glass", async () => {
    await open([[box(0, 0, 0, 1, 1, 4, glass({ rgb: 0x202020 }))]], {});
    await stage.run(() => {
        const [id] = shown.document.project.objects.keys();
        const bar = new Uint16Array(256).fill(shown.colour(0x00ff00), 96, 160);
        shown.document.run('paint', (edit) => edit.setTile(id, 0, 0, 0, 5, bar));
        return shown.look({ yaw: 0, pitch: 0, distance: 8 });
    });
    const [bar, pane] = await stage.coloursAt([
        [0.5, 0.5, 0],
        [0.5, 0.85, 0],
    ]);
    assert.ok(bar[1] > pane[1] + 60 && bar[1] > bar[0] + 60, `${bar} and ${pane}`);
});

test('of faces that coincide, those higher in Layers win', async () => {
    // Stripes give each object quads of other sizes, and so other rounding.
    const striped = (colour, step) =>
        Array.from({ length: 12 / step }, (_, at) =>
            box(at * step, 0, 0, (at + 1) * step, 5, 7, {
                rgb: colour.rgb & (at & 1 ? 0xfefefe : 0xffffff),
            }),
        );
    await open([striped(GREEN, 4), striped(RED, 12), striped(BLUE, 1)], {});
    async function assertOnly(channel) {
        for (const view of [
            { yaw: 0.7, pitch: 0.5 },
            { yaw: 3.3, pitch: 0.12 },
            { yaw: 5, pitch: 1.1, orthographic: true },
        ]) {
            await look({ orthographic: false, ...view });
            const pixels = await stage.screenshot();
            assert.ok(pixels.find((pixel) => pixel[channel] > 150).length > 5000);
            // Rounding may leave a few pixels of the outline to another.
            const wrong = pixels.find((pixel) => Math.max(...pixel.slice(0, 3)) > pixel[channel]);
            assert.ok(wrong.length <= 8, `${wrong.length} pixels`);
        }
    }
    await assertOnly(1);
    await stage.run(() => {
        const [id] = shown.document.project.objects.keys();
        shown.document.run('reorder', (edit) => reorderObject(edit, id, 1));
    });
    await assertOnly(0);
});

test('the higher wins all along a row of 40 overlapping objects, glass or not', async () => {
    const rgbOf = (at) => [(at * 97) % 256, (at * 53 + 90) % 256, (at * 151 + 30) % 256];
    const cells = Array.from({ length: 36 }, (_, at) => at + 3);
    const spots = cells.flatMap((x) =>
        [0.7, 1.6, 2.5, 3.3].flatMap((along) => [
            [x + 0.5, 4, along],
            [x + 0.5, along, 4],
        ]),
    );
    for (const isGlass of [() => false, (at) => at % 3 > 0]) {
        const objects = Array.from({ length: 40 }, (_, at) => {
            const colour = packed(rgbOf(at));
            return [box(at, 0, 0, at + 3, 4, 4, isGlass(at) ? glass(colour) : colour)];
        });
        const expectedAt = (x) =>
            [x, x - 1, x - 2].reduce(
                (behind, at) => (isGlass(at) ? throughPane(behind, rgbOf(at)) : rgbOf(at)),
                BLACK,
            );
        const wrongOf = (colours) =>
            colours.filter((seen, at) => !isNear(seen, expectedAt(spots[at][0] - 0.5)));
        const view = { yaw: 0.3, pitch: 0.6, distance: 75 };
        await open(objects, view, { flatLight: true });
        assert.deepEqual(wrongOf(await stage.coloursAt(spots)), []);
        await look({ yaw: -0.45, pitch: 0.9, distance: 68, orthographic: true });
        assert.deepEqual(wrongOf(await stage.coloursAt(spots)), []);
        // With no mesh held, a still draws them a few at a time.
        await open(objects, view, {}, { lod0Bytes: 1 });
        assert.deepEqual(wrongOf(await stillColoursAt(spots)), []);
    }
});

test('an orthographic view is to scale, behind the eye too, and Solo leaves captures whole', async () => {
    const front = { target: [0, 1, 0], yaw: 0, pitch: 0, distance: 12, orthographic: true };
    await open([[box(-3, 0, -90, -1, 2, -88, RED)], [box(1, 0, 60, 3, 2, 62, GREEN)]], front);
    async function areas() {
        const pixels = await stage.screenshot();
        return [0, 1].map((channel) => pixels.find((pixel) => pixel[channel] > 110).length);
    }
    const square = (SIZE.height / (12 * Math.tan(Math.PI / 12))) ** 2;
    assert.ok((await areas()).every((area) => Math.abs(area / square - 1) < 0.04));

    const solo = await stage.run(() => [...shown.document.project.objects.keys()][0]);
    await look({}, { solo });
    assert.deepEqual((await areas()).map(Boolean), [true, false]);
    const { greens, rebuilds } = await stage.run(async (camera) => {
        const rgba = await shown.scene.capture({ camera, width: 64, height: 48 });
        return {
            greens: rgba.filter((value, at) => at % 4 === 1 && value > 110).length,
            ...shown.scene.stats(),
        };
    }, front);
    assert.ok(greens > 150 && rebuilds === 0);
    await look({}, { solo: null });
    assert.deepEqual((await areas()).map(Boolean), [true, true]);
});

test('a still is the same when memory holds neither its meshes nor their effects', async () => {
    const pillars = Array.from({ length: 12 }, (_, at) =>
        box(
            32 * (at % 4),
            0,
            32 * (at >> 2),
            32 * (at % 4) + 2,
            2,
            32 * (at >> 2) + 2,
            at % 5 ? RED : glass(BLUE),
        ),
    );
    const [whole, starved, plain] = await stage.run(async (boxes) => {
        const pictures = [];
        for (const budgets of [{}, { lod0Bytes: 1, effectBytes: 40000 }, null]) {
            const opened = openObjects(boxes);
            const [layerId] = opened.project.layerOrder;
            if (budgets) opened.run('effect', (edit) => addEffect(edit, layerId, 'roughen'));
            const { scene, values } = await show(opened, { budgets });
            const camera = { ...values.camera.value, distance: 190 };
            const rgba = await scene.capture({
                camera,
                width: 400,
                height: 240,
                lighting: { groundShadow: false },
            });
            pictures.push(rgba.filter((_, at) => at % 4 === 3).join());
        }
        return pictures;
    }, pillars);
    assert.ok(whole === starved && whole !== plain);
});

test("a still's tiles join with no seam in the light, and it matches the screen", async () => {
    const camera = { target: [1, 1, 0], yaw: 0.4, pitch: 0.6, distance: 22 };
    const lamp = { rgb: 0xffcc00, material: 'emissive', emissiveStrength: 6 };
    await open(
        [[box(-5, 0, -4, 5, 1, 4), box(-1, 1, -2, 3, 4, 0), box(4, 1, 1, 5, 2, 2, lamp)]],
        camera,
        { background: 0x6688aa },
    );
    const rgba = await stage.run(async (view) => {
        const picture = await shown.scene.capture({
            camera: view,
            width: 640,
            height: 480,
            background: 0x6688aa,
        });
        return picture.filter((_, at) => at % 4 === 0).join();
    }, camera);
    const reds = rgba.split(',').map(Number);
    const stepAt = (x) =>
        Array.from({ length: 480 }, (_, y) =>
            Math.abs(reds[640 * y + x] - reds[640 * y + x - 1]),
        ).reduce((a, b) => a + b);
    assert.ok(stepAt(512) < 1.3 * Math.max(stepAt(511), stepAt(513)));
    const apart = (await stage.screenshot()).find(
        ([red], { x, y }) => Math.abs(red - reds[1280 * y + 2 * x]) > 16,
    );
    assert.ok(apart.length < 0.03 * 320 * 240, `${apart.length} pixels differ`);
});
