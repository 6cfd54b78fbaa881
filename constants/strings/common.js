export default {
    cancelled: 'Cancelled',
    locked: '{{name}} is locked',
    saveFailed: 'Could not save file',
};
