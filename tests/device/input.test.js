import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEditorStore } from '../../data/store/editorStore.js';
import { usePaintStore } from '../../data/store/paintStore.js';
import { useToolStore } from '../../data/store/toolStore.js';
import {
    control,
    eventually,
    firstChunk,
    firstOf,
    frameModel,
    openDocument,
    pathOnBlock,
    press,
    reportGesture,
    reportTouch,
    see,
    startWithBlock,
    touchViewport,
    wait,
    windowCentre,
} from './support/app.js';

const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parent)] : []);
const stylesOf = (nodes) =>
    nodes
        .filter(({ type }) => type === 'View')
        .map(({ props }) => StyleSheet.flatten(props.style) ?? {});

test('two fingers undo, and a drag on the gizmo moves an object', async () => {
    await startWithBlock();
    await frameModel();
    await touchViewport(pathOnBlock()[0]);
    await see('2 blocks');
    const fingers = [0, 1].map((id) => ({ id, x: 200 + 80 * id, y: 200 }));
    for (const name of ['onTouchesDown', 'onTouchesUp']) {
        await reportGesture(name, { changedTouches: fingers, allTouches: fingers });
    }
    await see('1 block');
    await see('Undone: placing blocks');

    await press('Select');
    const { x, y } = windowCentre();
    await touchViewport({ x, y });
    await eventually(() => screen.getByTestId('gizmo-y'));
    await touchViewport(...[50, 100, 300].map((up) => ({ x, y: y - up })));
    await eventually(() => expect(firstOf('objects').position[1]).toBeGreaterThan(0));
});

test('a light touch of a stylus paints lightly, whatever lands beside it', async () => {
    await startWithBlock();
    await frameModel();
    await press('Green');
    await press('Paint');
    await act(async () => usePaintStore.setState({ size: 8, pressure: true }));
    const [point] = pathOnBlock();
    const [pen, palm] = [point, { x: point.x + 20, y: point.y + 90 }].map((at, id) => ({
        id,
        ...at,
    }));
    const pointerType = PointerType.STYLUS;

    async function texelsPainted(pressure) {
        const begin = () => reportGesture('onBegin', { stylusData: { pressure } });
        if (Platform.OS === 'android') await begin();
        await reportTouch('onTouchesDown', point, pointerType);
        if (Platform.OS === 'ios') await begin();
        for (const name of ['onTouchesDown', 'onTouchesUp']) {
            await reportGesture(name, {
                changedTouches: [palm],
                allTouches: [pen, palm],
                pointerType,
            });
        }
        await reportTouch('onTouchesUp', point, pointerType);
        await eventually(() => expect(openDocument().history.cursor).toBe(2));
        const texels = [...firstChunk().tiles.values()].flatMap((tile) => [...tile]);
        await press('Undo');
        return texels.filter(Boolean).length;
    }
    const [heavy, light] = [await texelsPainted(1), await texelsPainted(0.05)];
    // An ordinary touch of an Apple Pencil.
    if (Platform.OS === 'ios') expect(await texelsPainted(0.24)).toBe(heavy);
    await act(async () => useToolStore.setState({ stylusSeen: false }));
    expect(light).toBeGreaterThan(0);
    expect(light).toBeLessThan(heavy / 4);
});

test('a second tap, and a palm on Undo while the pen is down, change nothing', async () => {
    await startWithBlock();
    await frameModel();
    const [point] = pathOnBlock();
    const root = screen.getByTestId('root').props;
    const touchOn = (target, timestamp) => ({
        nativeEvent: { identifier: 0, pageX: point.x, pageY: point.y, target, timestamp },
    });
    const isTaken = (target, timestamp) =>
        root.onStartShouldSetResponderCapture(touchOn(target, timestamp));
    expect(isTaken('first', 1000)).toBe(false);
    root.onTouchEnd(touchOn('first', 1050));
    await touchViewport({ ...point, absoluteX: point.x, absoluteY: point.y });
    expect([isTaken('other', 1200), isTaken('first', 1200)]).toEqual([true, false]);

    await reportGesture('onBegin', { stylusData: { pressure: 1 } });
    await reportTouch('onTouchesDown', point, PointerType.STYLUS);
    await wait(20);
    const undo = await control('button', 'Undo');
    await act(async () =>
        ['pressIn', 'pressOut', 'press'].forEach((name) => fireEvent(undo, name)),
    );
    await reportTouch('onTouchesUp', point, PointerType.STYLUS);
    await see('2 blocks');
    expect(openDocument().history.cursor).toBe(2);
    await press('Undo');
    await see('1 block');
    await act(async () => useToolStore.setState({ stylusSeen: false }));
});

test.each(['tablet', 'phone'])('on a %s, the controls keep inside the safe area', async (size) => {
    const before = useSafeAreaInsets.getMockImplementation();
    useSafeAreaInsets.mockImplementation(() => ({ top: 24, right: 59, bottom: 21, left: 47 }));
    await startWithBlock(size);
    const padding = { paddingTop: 24, paddingRight: 59, paddingBottom: 21, paddingLeft: 47 };
    const expectInside = async (name) =>
        expect(stylesOf(ancestorsOf(await control('button', name)))).toContainEqual(
            expect.objectContaining(padding),
        );
    for (const name of ['Undo', 'Place', 'Back', 'Export']) await expectInside(name);
    await press('Export');
    await expectInside('Save file');
    useSafeAreaInsets.mockImplementation(before);
});

if (Platform.OS === 'android') {
    test('no touch on a button, even a disabled one, reaches the viewport behind it', async () => {
        await startWithBlock();
        expect(await control('button', 'Redo')).toBeDisabled();
        for (const name of ['Redo', 'Erase', 'Layers', 'Back']) {
            const inside = (await control('button', name)).findAll(() => true);
            const cover = stylesOf(inside).find(({ backgroundColor }) => backgroundColor);
            expect(cover).toMatchObject(StyleSheet.absoluteFill);
        }
    });

    test('the back button closes one thing at a time, and then saves and leaves', async () => {
        const listeners = [];
        jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
            // Android asks the newest listener first.
            listeners.unshift(listener);
            return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
        });
        const goBack = () => act(async () => listeners.some((listener) => listener()));
        const shown = () => {
            const { popover, tool } = useEditorStore.getState();
            const hasSheet = screen.queryByText('Layers and objects') !== null;
            return [hasSheet, popover, usePaintStore.getState().canvasShown, tool.id];
        };
        await startWithBlock('phone');
        await press('Push');
        await press('Paint');
        await press('Layers');
        await goBack();
        expect(shown()).toEqual([false, null, false, 'paint']);
        await press('Flat canvas');
        await press('Brush settings');
        for (const expected of [
            [false, null, true, 'paint'],
            [false, null, false, 'paint'],
            [false, null, false, 'push'],
        ]) {
            await goBack();
            expect(shown()).toEqual(expected);
        }
        await goBack();
        await press('Hut');
        await see('1 block');
    });
}
