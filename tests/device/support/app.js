import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Dimensions } from 'react-native';

import App from '../../../App.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { useProjectIndexStore } from '../../../data/store/projectIndexStore.js';
import { onUI } from './uiRuntime.js';

const WINDOWS = { tablet: { width: 1180, height: 820 }, phone: { width: 844, height: 390 } };

const PATIENCE_MS = 30000;
const MENU_SLIDE_MS = 300;

export const wait = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

/** Lets timers, frames and promises run, inside `act`, until `look()` stops throwing. */
export async function eventually(look) {
    const deadline = Date.now() + PATIENCE_MS;
    for (;;) {
        await wait(20);
        try {
            return look();
        } catch (error) {
            if (Date.now() > deadline) throw error;
        }
    }
}

// Captions are hidden from screen readers, which hear their controls instead.
export const see = (text) =>
    eventually(() => screen.getAllByText(text, { includeHiddenElements: true }));

export const control = (role, name) => eventually(() => screen.getAllByRole(role, { name })[0]);

export async function press(name, role = 'button') {
    const button = await eventually(() => screen.getAllByRole(role, { name, disabled: false })[0]);
    await act(async () => void fireEvent.press(button));
}

export async function fill(name, text) {
    const field = await eventually(() => screen.getByLabelText(name));
    await act(async () => fireEvent.changeText(field, text));
}

/** Opens an action sheet and presses a row, once it has stopped sliding. */
export async function pressInMenu(opener, row) {
    await press(opener);
    await wait(MENU_SLIDE_MS);
    await press(row);
    await wait(MENU_SLIDE_MS);
}

export const resize = (size) =>
    act(async () => Dimensions.set({ window: { ...WINDOWS[size], scale: 2, fontScale: 1 } }));

export const openDocument = () => useEditorStore.getState().document;
export const firstOf = (table) => [...openDocument().project[table].values()][0];
export const firstChunk = () => [...firstOf('volumes').chunks.values()][0];

/** Starts the app with empty storage. */
export async function startApp(size = 'tablet') {
    await resize(size);
    for (const entry of Paths.document.list()) entry.delete();
    await AsyncStorage.clear();
    useProjectIndexStore.setState(useProjectIndexStore.getInitialState());
    render(<App />);
    await see('No projects yet');
}

/** Jest lays nothing out, so this tells every view that asks that it fills the window. */
export async function layOut() {
    const { width, height } = Dimensions.get('window');
    const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} };
    const views = screen.root.findAll(
        ({ type, props }) => typeof type === 'string' && props.onLayout,
    );
    await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

/** Calls the viewport's gesture callback of this name on the UI runtime, as the native side would. */
export async function reportGesture(name, event) {
    let node = screen.getByTestId('viewport');
    while (node.props.gesture === undefined) node = node.parent;
    const { handlers } = node.props.gesture.toGestureArray().find((pan) => pan.handlers[name]);
    await act(async () => onUI(handlers[name])(event));
}

/** Reports one finger, or another `pointerType`, at `point`. */
export function reportTouch(name, point, pointerType) {
    const touches = [{ id: 0, ...point }];
    return reportGesture(name, { changedTouches: touches, allTouches: touches, pointerType });
}

export async function touchViewport(...path) {
    await reportTouch('onTouchesDown', path[0]);
    for (const point of path.slice(1)) await reportTouch('onTouchesMove', point);
    await reportTouch('onTouchesUp', path.at(-1));
}

export async function frameModel() {
    const view = await control('button', 'View');
    await act(async () => fireEvent(view, 'accessibilityTap'));
}

/** A short way down from the top face of the one block, once it is framed. */
export function pathOnBlock() {
    const { x, y } = windowCentre();
    return [0, 15, 30, 45].map((down) => ({ x, y: y * 0.75 + down }));
}

export function windowCentre() {
    const { width, height } = Dimensions.get('window');
    return { x: width / 2, y: height / 2 };
}

/** Starts the app, and opens a new project, "Hut", with one block in it. */
export async function startWithBlock(size) {
    await startApp(size);
    await press('New');
    await fill('Name', 'Hut');
    await press('Create');
    await see('0 blocks');
    await layOut();
    await touchViewport(windowCentre());
    await see('1 block');
}
