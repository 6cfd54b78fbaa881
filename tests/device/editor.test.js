import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { selectObjects } from '../../data/store/editorStore.js';
import { toggleCutTarget } from '../../engine/tree/cutters.js';
import {
    control,
    eventually,
    fill,
    firstChunk,
    firstOf,
    frameModel,
    layOut,
    openDocument,
    pathOnBlock,
    press,
    see,
    startWithBlock,
    touchViewport,
    windowCentre,
} from './support/app.js';
import { glCalls } from './support/glStandIn.js';

test.each(['tablet', 'phone'])(
    'on a %s, a block is drawn, erased, and kept with its history',
    async (size) => {
        glCalls.clear();
        await startWithBlock(size);
        await eventually(() => expect(glCalls.get('drawElements')).toBeGreaterThan(0));
        expect(glCalls.get('endFrameEXP')).toBeGreaterThan(0);

        await frameModel();
        await press('Erase');
        await touchViewport(windowCentre());
        await see('0 blocks');
        await see('Saved');
        await press('Back');
        await press('Hut');
        await press('Undo');
        await see('1 block');
    },
);

const dragOnBlock = () => touchViewport(...pathOnBlock());

test.each(['tablet', 'phone'])('on a %s, a drag pushes and a drag paints', async (size) => {
    await startWithBlock(size);
    await frameModel();
    await press('Push');
    await dragOnBlock();
    await eventually(() => expect(firstChunk().offsets.size).toBeGreaterThan(0));
    await press('Undo');

    await press('Place');
    await press('Green');
    await press('Paint');
    await layOut();
    await dragOnBlock();
    await eventually(() => expect(firstChunk().tiles.size).toBeGreaterThan(0));
    for (const tool of ['Eraser', 'Line', 'Fill', 'Eyedropper', 'Text', 'Brush']) {
        await press(tool);
        expect(await control('button', tool)).toBeSelected();
    }
});

test('Merge joins the selected solids, and leaves a cutter among them cutting', async () => {
    await startWithBlock();
    await press('Select');
    await press('Duplicate');
    await press('Duplicate');
    await see('3 blocks');
    const { objects } = openDocument().project;
    const [cutterId, targetId] = objects.keys();
    await act(async () => {
        openDocument().run('cut', (edit) => toggleCutTarget(edit, cutterId, targetId));
        selectObjects([...objects.keys()]);
    });
    await press('Merge');
    await eventually(() => expect(objects.size).toBe(2));
    const [, mergedId] = objects.keys();
    expect(objects.get(cutterId).cutTargets).toEqual([mergedId]);
});

test('a sheet commits typed text when it closes without a blur', async () => {
    await startWithBlock();
    await press('Layers');
    await press('Edit object');
    await fill('Position X', '12');
    await fill('Scale', '0');
    await press('Close');
    await see('Not changed. The scale must be more than 0');
    expect(firstOf('objects')).toMatchObject({ position: [12, 0, 0], scale: 1 });
});

test('a screen reader steps an effect slider, and a lock refuses it', async () => {
    await startWithBlock();
    const stepUp = async () => {
        const slider = await control('slider', 'Radius');
        const event = { nativeEvent: { actionName: 'increment' } };
        await act(async () => fireEvent(slider, 'accessibilityAction', event));
    };
    await press('Effects');
    await press('Add Bevel');
    await stepUp();
    await see('Radius: 0.16');

    await press('Layers');
    await press('Lock layer');
    await press('Effects');
    await stepUp();
    await see('Layer 1 is locked');
    expect(firstOf('layers').effects[0].params).toEqual({ radius: 0.16 });
    expect(openDocument().openEdit()).toBe(null);
});

test('the inspector makes room for the keyboard', async () => {
    await startWithBlock('phone');
    await press('Layers');
    await press('Edit object');
    await act(async () =>
        DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 200 } }),
    );
    let form = screen.getByLabelText('Scale');
    while (form.type !== 'RCTScrollView') form = form.parent;
    if (Platform.OS === 'ios') expect(form.props.automaticallyAdjustKeyboardInsets).toBe(true);
    else expect(form).toHaveStyle({ marginBottom: 200 });
});
