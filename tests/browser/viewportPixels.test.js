/* global openBoxes, openObjects, setBlock, show, shown */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { openBareViewport } from '../support/bareViewport.js';

const SIZE = { width: 480, height: 360 };
const MAGENTA = 0xff00ff;

let stage = null;
before(async () => (stage = await openBareViewport(SIZE)));
after(() => stage.close());

const brightness = ([red, green, blue]) => red + green + blue;

test('four materials on one face look plainly different', async () => {
    await stage.run(async () => {
        const { document, objectId } = openBoxes([
            [0, 0, 0],
            [1, 1, 1],
        ]);
        const { colour } = await show(document);
        const inks = ['matte', 'glass', 'metal', 'emissive'].map((name) => colour(0xc06020, name));
        const stripes = new Uint16Array(256).map((_, texel) => inks[(texel & 15) >> 2]);
        document.run('paint', (edit) => {
            edit.setTile(objectId, 0, 0, 0, 4, stripes);
            edit.setTile(objectId, 0, 0, 0, 5, new Uint16Array(256).fill(inks[1]));
        });
    });
    const stripes = [1, 3, 5, 7].map((eighths) => [eighths / 8, 0.5, 1]);
    const seen = [];
    for (const [yaw, background] of [
        [-0.5, 0],
        [-0.25, 0],
        [0, 0],
        [0.25, 0],
        [0.5, 0],
        [0, 0x00ff00],
    ]) {
        await stage.run(
            (view) => {
                shown.scene.setDisplay({ background: view.background });
                return shown.look({ yaw: view.yaw, pitch: 0, distance: 4 });
            },
            { yaw, background },
        );
        seen.push(await stage.coloursAt(stripes));
    }
    const swing = (stripe) => {
        const values = seen.map((colours) => brightness(colours[stripe]));
        return Math.max(...values) - Math.min(...values);
    };
    const [matte, glass, , emissive] = seen[2];
    assert.ok(seen[5][1][1] > glass[1] + 120, 'glass shows what is behind it');
    assert.deepEqual(seen[5][0], matte);
    assert.ok(swing(2) > 2.5 * swing(0), 'metal catches the light as the camera turns');
    assert.ok(swing(3) <= 3 && brightness(emissive) > 1.5 * brightness(matte), 'emissive glows');
});

test('no crack shows between merged, pushed and far-off faces', async () => {
    for (const corner of [0, 2 ** 20 - 64]) {
        await stage.run(
            async ({ at, background }) => {
                const { document, objectId } = openBoxes([
                    [at - 40, 0, at - 40],
                    [at + 40, 1, at + 40],
                ]);
                const { colour, scene } = await show(document);
                document.run('scatter', (edit) => {
                    for (let step = 0; step < 500; step++) {
                        const [x, z] = [37, 53].map(
                            (stride, axis) => at - 30 + ((step * stride) % (59 + 2 * axis)),
                        );
                        if (step % 4 === 0) edit.setOffset(objectId, x, 1, z, 253 << 8);
                        else setBlock(edit, objectId, x, 0, z, colour(0x008000 + 256 * (step % 7)));
                    }
                });
                scene.setDisplay({ background });
            },
            { at: corner, background: MAGENTA },
        );
        for (const yaw of [0.3, 1.1, 4]) {
            await stage.run((turn) => shown.look({ yaw: turn, pitch: 0.9, distance: 50 }), yaw);
            const tinged = (await stage.screenshot()).find(([red, green]) => red > green + 8);
            assert.deepEqual(tinged, []);
        }
    }
});

test('every texel of a turned object is where its tile says, on all six faces', async () => {
    const FACES = [
        [Math.PI / 2, 0],
        [-Math.PI / 2, 0],
        [0, 0],
        [Math.PI, 0],
        [0, 1.57],
        [0, -1.57],
    ];
    await stage.run(async () => {
        const { document, project, objectId } = openBoxes([
            [-2, -2, -2],
            [0, 0, 0],
        ]);
        const { colour } = await show(document);
        document.run('paint', (edit) => {
            edit.setObject(objectId, {
                ...project.objects.get(objectId),
                rotation: [1, 0, 3],
                scale: 1.5,
            });
            for (let at = 0; at < 48; at++) {
                const cell = [0, 1, 2].map((axis) => ((at >> axis) & 1) - 2);
                const inks = [0xff0000, 0x00ff00, 0x0000ff].map((rgb) => colour(rgb));
                const texels = new Uint16Array(256).map(
                    (_, texel) => inks[(at + texel + ((texel * texel) >> 5)) % 3],
                );
                edit.setTile(objectId, ...cell, at >> 3, texels);
            }
        });
    });
    for (const [yaw, pitch] of FACES) {
        const samples = await stage.run(
            async (angles) => {
                await shown.look({ ...angles, target: shown.centre(), distance: 7.5 });
                return Array.from({ length: 900 }, (_, at) => {
                    const point = { x: 90.5 + 10 * (at % 30), y: 30.5 + 10 * Math.floor(at / 30) };
                    return { point, ...shown.texelUnder(point) };
                }).filter(({ uv }) => uv.every((along) => Math.abs((along % 1) - 0.5) < 0.3));
            },
            { yaw, pitch },
        );
        const pixels = await stage.screenshot();
        assert.ok(samples.length > 100);
        for (const { point, rgb } of samples) {
            const [red, green, blue] = pixels.at(point).map((value) => (value > 100 ? 255 : 0));
            assert.equal((red << 16) | (green << 8) | blue, rgb);
        }
    }
});

test('a 256x256 wall with every tile different draws each, and their mean from afar', async () => {
    await stage.run(async () => {
        const { document, objectId } = openBoxes([
            [0, 0, 0],
            [256, 256, 1],
        ]);
        const { colour } = await show(document);
        const [red, blue] = [0xff0000, 0x0000ff].map((rgb) => colour(rgb, 'emissive'));
        document.run('paint', (edit) => {
            for (let number = 0; number < 65536; number++) {
                // The lower half spells the tile's number in binary, and the upper its inverse.
                const texels = new Uint16Array(256);
                for (let texel = 0; texel < 256; texel++)
                    texels[texel] = ((number >> (texel & 15)) ^ (texel >> 7)) & 1 ? red : blue;
                edit.setTile(objectId, number & 255, number >> 8, 0, 4, texels);
            }
        });
    });
    for (const [x, y] of [
        [0, 0],
        [255, 255],
        [97, 200],
    ]) {
        await stage.run(
            (target) => shown.look({ target, yaw: 0, pitch: 0, distance: 3 }),
            [x + 0.5, y + 0.5, 1],
        );
        const bits = await stage.coloursAt(
            Array.from({ length: 16 }, (_, bit) => [x + (bit + 0.5) / 16, y + 0.25, 1]),
        );
        assert.equal(
            bits.reduce((sum, [red], bit) => sum + (red > 128 ? 2 ** bit : 0), 0),
            x + 256 * y,
        );
    }
    for (const distance of [300, 6000]) {
        await stage.run((away) => shown.look({ target: [128, 128, 1], distance: away }), distance);
        for (const [red, , blue] of await stage.coloursAt([
            [128, 128, 1],
            [90, 170, 1],
        ])) {
            assert.ok(Math.abs(red - blue) < 6 && red > 140, `${red} and ${blue} at ${distance}`);
        }
    }
});

test('a capture is top-down with straight alpha and smooth edges, and its tiles join', async () => {
    const { top, bottom, corner, edges, seam } = await stage.run(async () => {
        const { document, objectId } = openBoxes([
            [0, 0, 0],
            [1, 2, 1],
        ]);
        const { scene, colour } = await show(document);
        scene.setDisplay({ grid: true, blockLines: true });
        scene.setOverlay('tool', { lines: [-9, 1, 2, 9, 1, 2], colour: [0, 1, 0, 1], width: 9 });
        document.run('paint', (edit) => setBlock(edit, objectId, 0, 1, 0, colour(0xff0000)));
        const camera = { target: [0.5, 1, 0.5], yaw: 0.5, pitch: 0.3, distance: 5 };
        const lighting = { groundShadow: false };
        const rgba = await scene.capture({ camera, width: 1030, height: 600, lighting });
        const at = (x, y) => [...rgba.subarray(4 * (x + 1030 * y), 4 * (x + 1030 * y) + 4)];
        const edges = [];
        for (let red = 0; red < rgba.length; red += 4) {
            if (rgba[red + 3] > 0 && rgba[red + 3] < 255) edges.push(rgba[red]);
        }
        const rows = Array.from({ length: 600 }, (_, y) => y);
        return {
            top: at(500, 220),
            bottom: at(500, 420),
            corner: at(1029, 599),
            edges,
            seam: [510, 511, 512, 513].map((x) => rows.findIndex((y) => at(x, y)[3] > 0)),
        };
    });
    assert.ok(top[0] > 150 && top[1] === 0 && top[3] === 255);
    assert.ok(bottom[0] === bottom[1] && bottom[3] === 255);
    assert.equal(corner[3], 0);
    assert.ok(edges.length > 300 && edges.every((red) => red > 60));
    assert.ok(Math.max(...seam) - Math.min(...seam) <= 2);
});

test('nothing is drawn while nothing changes, but for one final frame of glass', async () => {
    const draws = await stage.run(async () => {
        const counts = [];
        for (const material of ['matte', 'glass']) {
            await show(openObjects([[[0, 0, 0], [1, 1, 1], { rgb: 0xffffff, material }]]));
            for (let frame = 0; frame < 4; frame++) await shown.nextFrame();
            await shown.settle();
            let count = 0;
            document.querySelector('canvas').getContext('webgl2').endFrameEXP = () => count++;
            await shown.look({ yaw: 1 });
            const moved = count;
            for (let frame = 0; frame < 20; frame++) await shown.nextFrame();
            counts.push(moved, count - moved);
        }
        return counts;
    });
    assert.deepEqual(draws, [1, 0, 2, 0]);
});
