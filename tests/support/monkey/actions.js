import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';

import { WINDOWS } from '../browser.js';
import { someRoute } from './routes.js';

// An action takes the monkey, `{ app, random, view, note }`, where `view` is what it last saw.

const TYPED = ['0', '1', '2', '-3', '0,5', '0.25', '16', '24', '1e9', '-', '', 'abc', '#ff8800'];
const WORDS = ['Hi', 'INN', 'é/"\\', '漢字', '<b>{{name}}</b>', 'x'.repeat(70)];
const KEYS = ['Control+z', 'Control+z', 'Control+y', 'Escape', 'Tab', 'ArrowLeft', 'ArrowRight'];
const SIZES = [
    ...Object.values(WINDOWS),
    { width: 1024, height: 700 },
    { width: 667, height: 375 },
];
const SLIDES_IN = ['Layers', 'Effects', 'Add from'];
const SHEET_MS = 400;

// How often a control is pressed, against 1 for the rest. The city is too slow to audit.
const WEIGHTS = [
    [/^Large city$/, 0],
    [/^(Delete|Hide|Lock)|^(Export|Render|Back|Samples|Import .vox|Open project file)$/, 0.6],
    [/^(Palette|Colour|Recent|Model colour) #/, 0.2],
    [/^(Place|Push|Paint|Select|Brush|Line|Text|Fill|Apply|Layers|Effects|Stylus only)$/, 4],
    [/^(View|Close|Create|Done|Cancel)$/, 4],
    [/^(Show|Unlock|Edit|Add|Lettering)/, 3],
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
    const { canvas, spots } = monkey.view;
    const onCanvas = canvas !== null && (spots.length === 0 || monkey.random.next() < 0.3);
    return Array.from({ length }, () => somePoint(monkey, onCanvas));
}

// A pen is rare, since fingers stop using the tools once one has been seen.
const someDevice = ({ app, random }) =>
    random.next() < 0.02 ? app.pen : random.pick([app.mouse, app.fingers]);

async function type({ app, random, note }, text = random.pick(random.pick([TYPED, WORDS]))) {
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

/** Taps a control at once, but not so soon after the last that it is half of a double tap. */
export async function tapControl({ app }, { centre }) {
    await app.mouse.tap(centre);
    app.lastPress = { ...centre, time: Date.now() };
}

async function followRoute(monkey) {
    const { random, note } = monkey;
    const route = someRoute(random);
    note(route.join(', '));
    for (const step of route) {
        const { controls, projectId } = await monkey.look();
        const control = controls.find(({ name }) => name === step || name.startsWith(`${step} #`));
        if (step in GESTURES && projectId) await GESTURES[step][1](monkey);
        if (control === undefined) continue;
        await tapControl(monkey, control);
        if (control.role === 'input') await type(monkey, random.pick(WORDS));
        else await pause(SLIDES_IN.includes(step) ? SHEET_MS : 50);
    }
}

async function tapTwice(monkey) {
    const { random, view, note } = monkey;
    const control = random.next() < 0.75 && weighted(random, view.controls, weightOf);
    const [point, device] = [control ? control.centre : somePoint(monkey), someDevice(monkey)];
    note(control?.name);
    await device.tap(point);
    await pause(random.between(0, 200));
    await device.tap(point);
}

/** What is greyed out must keep the tap from the model behind it. */
async function tapGreyed(monkey) {
    const { app, random, view, note } = monkey;
    const control = random.pick(view.greyed);
    if (control === undefined || !view.isAtRest) return;
    note(control.name);
    await app.mouse.tap(control.centre);
    const { events, greyed } = await monkey.look();
    if (greyed.some(({ name }) => name === control.name))
        assert.deepEqual(events, [], 'A greyed control did something.');
}

/** Drags an arrow of Select, the height arrow or a mirror plane's handle. */
function dragGrip(monkey) {
    const { random, view } = monkey;
    const grip = random.pick(view.grips);
    if (grip === undefined) return null;
    const away = () => ({
        x: grip.x + random.between(-90, 90),
        y: grip.y + random.between(-90, 90),
    });
    return interrupted(monkey, [grip, away(), away()], 0.25);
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
    tapTwice: [3, tapTwice],
    greyed: [2, tapGreyed],
    key: [2, pressKey],
    background: [1, leaveAndReturn],
    resize: [0.4, resize],
};

/** The same, for the Editor. */
export const GESTURES = {
    route: [16, followRoute],
    grip: [3, dragGrip],
    findModel: [3, findModel],
    tap: [12, (monkey) => someDevice(monkey).tap(somePath(monkey, 1)[0])],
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
