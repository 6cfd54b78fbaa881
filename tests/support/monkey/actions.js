import { setTimeout as pause } from 'node:timers/promises';

import { WINDOWS } from '../browser.js';

// An action takes the monkey, `{ app, random, view, note }`, where `view` is what it last saw.

const TYPED = ['0', '1', '2', '-3', '0,5', '0.25', '16', '24', '1e9', '-', '', 'abc', '#ff8800'];
const WORDS = ['Hi', 'INN', 'é/"\\', '漢字', '<b>{{name}}</b>', 'x'.repeat(70)];
const KEYS = ['Control+z', 'Control+z', 'Control+y', 'Escape', 'Tab', 'ArrowLeft', 'ArrowRight'];
const SIZES = [
    ...Object.values(WINDOWS),
    { width: 1024, height: 700 },
    { width: 667, height: 375 },
];

// How often a control is pressed, against 1 for the rest. The city is too slow to audit.
const WEIGHTS = [
    [/^Large city$/, 0],
    [/^(Delete|Hide|Lock)|^(Export|Render|Back|Samples|Import .vox)$/, 0.6],
    [/^(Place|Push|Paint|Select|Brush|Line|Text|Fill|Apply|Layers|Effects|Stylus only)$/, 4],
    [/^(View|Close|Create|Done|Cancel)$/, 4],
    [/^(Show|Unlock|Edit|Add|Lettering)/, 3],
];

// Presses that lead to each kind of work, which chance alone would seldom get to.
const ROUTES = [
    'Done, Place',
    'Done, Erase',
    'Done, Push',
    'Done, Select',
    'Done, Cut',
    'Paint, Brush',
    'Paint, Line',
    'Paint, Fill',
    'Paint, Text, Lettering',
    'Paint, Text, Lettering',
    'Apply',
    'Effects, Add Bevel',
    'Effects, Add Roughen',
    'Layers, Add object, Close, Done, Place',
    'Layers, Edit object',
    'Stylus only',
];

export function weighted(random, items, weightOf) {
    let left = random.next() * items.reduce((sum, item) => sum + weightOf(item), 0);
    return items.find((item) => (left -= weightOf(item)) < 0);
}

const weightOf = ({ name }) => WEIGHTS.find(([pattern]) => pattern.test(name))?.[1] ?? 1;

/** Among another screen's controls, Back or the first project's card. */
export const wayToEditor = (controls) =>
    controls.find(
        ({ name }) => name === 'Back' || controls.some((at) => at.name === `Actions for ${name}`),
    );

function somePoint({ app, random, view }, onCanvas) {
    const near = (middle, reach) => middle + (random.next() + random.next() - 1) * reach;
    const { x = 0, y = 0, width, height } = onCanvas ? view.canvas : app.page.viewportSize();
    const reach = height * (onCanvas ? 0.5 : 0.35);
    const pressure = 0.1 + 0.9 * random.next();
    const spot = !onCanvas && random.next() < 0.85 && random.pick(view.spots);
    if (spot) return { x: near(spot.x, 20), y: near(spot.y, 20), pressure };
    return { x: near(x + width / 2, reach), y: near(y + height / 2, reach), pressure };
}

function somePath(monkey, length) {
    const onCanvas = monkey.view.canvas !== null && monkey.random.next() < 0.3;
    return Array.from({ length }, () => somePoint(monkey, onCanvas));
}

// A pen is rare, since fingers stop using the tools once one has been seen.
const someDevice = ({ app, random }) =>
    random.next() < 0.02 ? app.pen : random.pick([app.mouse, app.fingers]);

async function type({ app, random, note }) {
    const text = random.pick(random.next() < 0.6 ? TYPED : WORDS);
    note(`"${text}"`);
    await app.page.keyboard.press('Control+a');
    await (text === '' ? app.page.keyboard.press('Delete') : app.page.keyboard.insertText(text));
    if (random.next() < 0.6) await app.page.keyboard.press('Enter');
}

async function useControl(monkey) {
    const { random, view, note } = monkey;
    // Most of the time is for the Editor, so other screens are soon left.
    const way = view.projectId === null && random.next() < 0.3 && wayToEditor(view.controls);
    const control = way || weighted(random, view.controls, weightOf);
    if (control === undefined) return pause(100);
    note(control.name);
    const { centre, width, role } = control;
    const along = () => ({ x: centre.x + (random.next() - 0.5) * width, y: centre.y });
    if (role === 'slider') return interrupted(monkey, [along(), along(), along()], 0.5);
    await someDevice(monkey).tap(centre);
    if (role === 'input') await type(monkey);
}

/** Presses a control as a hardware keyboard would, so that a gesture can go on meanwhile. */
function clickControl({ app, random, view, note }) {
    const name = weighted(random, view.controls, weightOf)?.name;
    note(name);
    const click = (wanted) =>
        window.probe
            .controls()
            .find((control) => control.name === wanted)
            ?.element.click();
    return app.page.evaluate(click, name);
}

function pressKey({ app, random, note }) {
    const key = random.pick(KEYS);
    note(key);
    return app.page.keyboard.press(key);
}

async function leaveAndReturn({ app, random }) {
    await app.page.evaluate(() => window.probe.hide(true));
    await pause(random.between(0, 80));
    await app.page.evaluate(() => window.probe.hide(false));
}

const resize = ({ app, random }) => app.page.setViewportSize(random.pick(SIZES));

const INTERRUPTIONS = [pressKey, pressKey, clickControl, clickControl, leaveAndReturn];

async function interrupted(monkey, [first, second, third], chance = 1) {
    const { random, note } = monkey;
    const device = someDevice(monkey);
    await device.down(first);
    if (random.next() < 0.25) await pause(400);
    await device.move(second);
    if (random.next() < chance) {
        const interruption = random.next() < 0.05 ? resize : random.pick(INTERRUPTIONS);
        note(interruption.name);
        await interruption(monkey);
    }
    await device.move(third);
    await device.up();
}

async function addFinger(monkey) {
    const { fingers } = monkey.app;
    const [first, second, other] = somePath(monkey, 3);
    await fingers.down(first);
    await fingers.move(second);
    await fingers.down([second, other]);
    await fingers.up();
}

function pinch(monkey) {
    const nudged = ({ x, y }) => ({ x: x + monkey.random.between(-30, 30), y });
    const paths = somePath(monkey, 2).map((point) => [point, nudged(point)]);
    return monkey.app.fingers.dragMany(paths, { steps: 2 });
}

async function followRoute(monkey) {
    const { app, random, note } = monkey;
    const route = random.pick(ROUTES);
    note(route);
    for (const name of ['Close', ...route.split(', ')]) {
        const control = (await monkey.look()).controls.find((at) => at.name === name);
        if (control === undefined) continue;
        await app.mouse.tap(control.centre);
        if (control.role === 'input') await type(monkey);
        else await pause(150);
    }
}

function findModel({ app, view }) {
    const button = view.controls.find(({ name }) => name === 'View');
    return button && app.mouse.tap(button.centre);
}

const drag = (monkey, options) =>
    someDevice(monkey).drag(somePath(monkey, monkey.random.between(2, 3)), {
        steps: 2,
        ...options,
    });

/** `[weight, action]` by name, for anywhere. */
export const ACTIONS = {
    control: [22, useControl],
    key: [2, pressKey],
    background: [1, leaveAndReturn],
    resize: [0.4, resize],
};

/** The same, for the Editor. */
export const GESTURES = {
    route: [7, followRoute],
    findModel: [3, findModel],
    tap: [18, (monkey) => someDevice(monkey).tap(somePath(monkey, 1)[0])],
    drag: [10, drag],
    holdAndDrag: [3, (monkey) => drag(monkey, { holdMs: 450 })],
    interrupted: [12, (monkey) => interrupted(monkey, somePath(monkey, 3))],
    addFinger: [2, addFinger],
    pinch: [1, pinch],
    manyFingers: [
        2,
        (monkey) => monkey.app.fingers.tapMany(somePath(monkey, monkey.random.between(2, 4))),
    ],
    otherButton: [
        1,
        (monkey) =>
            monkey.app.mouse.drag(somePath(monkey, 2), {
                steps: 2,
                button: monkey.random.pick(['right', 'middle']),
            }),
    ],
    wheel: [
        1,
        (monkey) => monkey.app.mouse.wheel(somePoint(monkey), monkey.random.between(-300, 300)),
    ],
};
