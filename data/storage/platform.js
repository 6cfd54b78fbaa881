// What a browser needs to keep projects safe (see platform.web.js). An app on a device runs once,
// and its documents stay until it is uninstalled, so there is nothing to do here.

export const lockProject = async () => () => null;

export const askToKeepStorage = () => null;

export const isStorageKept = async () => true;

export const warnBeforeQuitting = () => null;
