import { beforeEach, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { documentFiles } from '../../data/storage/files';
import { contentsOf } from '../support/projects.js';
import { restart } from '../support/storage.js';
import {
    eventually,
    fill,
    firstChunk,
    frameModel,
    layOut,
    openDocument,
    pathOnBlock,
    press,
    reportTouch,
    resize,
    see,
    startWithBlock,
    touchViewport,
    wait,
} from './support/app.js';
import { glCalls, surface } from './support/glStandIn.js';

const listeners = new Set();

beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((event, listener) => {
        if (event === 'change') listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
});

async function becomeAppState(state) {
    AppState.currentState = state;
    await act(async () => [...listeners].forEach((listener) => listener(state)));
}

/** The project as it would open if the app were killed now. */
async function storedProject() {
    const { id } = openDocument().project;
    const contents = new Map();
    for (const name of await documentFiles.list(`projects/${id}`)) {
        contents.set(`projects/${id}/${name}`, await documentFiles.read(`projects/${id}/${name}`));
    }
    return (await restart(contents, id)).project;
}

/** Android's way with a nearly full disk: part of the file, and no error. */
function fillDisk() {
    const { write } = File.prototype;
    return jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
        write.call(this, bytes.subarray(0, bytes.length >> 1));
    });
}

const drawn = () => eventually(() => expect(glCalls.get('drawElements')).toBeGreaterThan(0));

test('going to the background mid-stroke saves the stroke, and the next one works', async () => {
    await startWithBlock();
    await frameModel();
    await press('Green');
    await press('Paint');
    const path = pathOnBlock();
    await reportTouch('onTouchesDown', path[0]);
    await reportTouch('onTouchesMove', path[2]);
    await eventually(() => expect(openDocument().openEdit()).not.toBe(null));
    await becomeAppState('background');
    expect(firstChunk().tiles.size).toBeGreaterThan(0);
    expect(contentsOf(await storedProject())).toEqual(contentsOf(openDocument().project));

    // The finger is never heard to lift.
    await becomeAppState('active');
    await press('Erase');
    await touchViewport(path[0]);
    await see('0 blocks');
});

test('a render waits while the app is inactive, and then finishes', async () => {
    await startWithBlock();
    await press('Render');
    await fill('Width', '64');
    await fill('Height', '64');
    glCalls.clear();
    // Once for the preview's room, and once for the viewport that then fills it.
    await layOut();
    await layOut();
    await drawn();
    shareAsync.mockClear();
    await becomeAppState('inactive');
    await press('Save file');
    await wait(300);
    expect(shareAsync).not.toHaveBeenCalled();
    await becomeAppState('active');
    await eventually(() => expect(shareAsync).toHaveBeenCalled());
});

test('a new GL context is filled again with no meshing', async () => {
    glCalls.clear();
    await startWithBlock();
    await drawn();
    glCalls.clear();
    console.debug.mockClear();
    await act(async () => surface.recreate());
    await drawn();
    expect(console.debug).not.toHaveBeenCalled();
});

test('a resize redraws at the new size, and taps still land', async () => {
    await startWithBlock('tablet');
    await eventually(() => expect(surface.viewport).toEqual([0, 0, 2360, 1640]));
    await resize('phone');
    await layOut();
    await eventually(() => expect(surface.viewport).toEqual([0, 0, 1688, 780]));
    await frameModel();
    await touchViewport(pathOnBlock()[0]);
    await see('2 blocks');
});

test('on a full disk an edit is kept and saved later, and no cut-off export is shared', async () => {
    await startWithBlock();
    await frameModel();
    await see('Saved');
    const fullDisk = fillDisk();
    await touchViewport(pathOnBlock()[0]);
    await see('Could not save file');
    await press('Export');
    shareAsync.mockClear();
    await press('Save file');
    await see('Retry');
    expect(shareAsync).not.toHaveBeenCalled();

    fullDisk.mockRestore();
    await press('Back');
    await see('Saved');
    await see('2 blocks');
    expect(contentsOf(await storedProject())).toEqual(contentsOf(openDocument().project));
});
