import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { keepAppOffline } from './data/offline.web.js';

// Skia binds to CanvasKit when it is first imported, so the app is required only afterwards.
LoadSkiaWeb({ locateFile: (file) => new URL(file, document.baseURI).href }).then(() => {
    registerRootComponent(require('./App.js').default);
    if (!__DEV__) keepAppOffline();
});
