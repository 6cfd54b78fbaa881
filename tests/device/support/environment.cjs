const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment, with the CanvasKit that Skia's own Jest set-up draws through. */
module.exports = class extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.CanvasKit = await loadCanvasKit({});
    }
};
