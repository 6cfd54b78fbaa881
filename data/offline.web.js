import { showToast } from './store/toastStore.js';

// With no server in reach there is no update, which is no fault.
const ignore = () => {};

/** Stores the build for starts with no server, and fetches updates: see public/serviceWorker.js. */
export function keepAppOffline() {
    // Browsers offer it on https and localhost alone.
    const { serviceWorker } = navigator;
    if (serviceWorker === undefined) return;

    let isStored = serviceWorker.controller !== null;
    serviceWorker.addEventListener('controllerchange', () => {
        if (isStored) showToast('common.updateReady');
        isStored = true;
    });
    serviceWorker.controller?.postMessage({ scripts: [...document.scripts].map(({ src }) => src) });
    serviceWorker.register('serviceWorker.js').catch(ignore);

    // An app on the home screen may go for weeks without a new start.
    document.addEventListener('visibilitychange', async () => {
        if (!document.hidden) (await serviceWorker.getRegistration())?.update().catch(ignore);
    });
}
