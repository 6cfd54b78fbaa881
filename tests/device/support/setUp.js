import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { Alert } from 'react-native';

jest.mock('react-native-worklets', () =>
    require('./uiRuntime.js').isolateWorklets(require('react-native-worklets/src/mock')),
);
jest.mock('react-native-reanimated', () =>
    require('./uiRuntime.js').isolateHooks(jest.requireActual('react-native-reanimated')),
);
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-gl', () => require('./glStandIn.js'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let problems = [];

beforeEach(() => {
    problems = [];
    const note = (...parts) => problems.push(parts.join(' '));
    jest.spyOn(console, 'error').mockImplementation(note);
    jest.spyOn(console, 'warn').mockImplementation(note);
    // Android asks how to hand a file over.
    jest.spyOn(Alert, 'alert').mockImplementation((title, message, buttons) =>
        buttons.find(({ text }) => text === 'Share').onPress(),
    );
    jest.spyOn(console, 'debug').mockImplementation(() => {});
});

afterEach(() => expect(problems).toEqual([]));
