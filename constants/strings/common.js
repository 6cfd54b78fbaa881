export default {
    back: 'Back',
    cancel: 'Cancel',
    cancelled: 'Cancelled',
    caption: '{{label}}:',
    captionedValue: '{{label}}: {{value}}',
    close: 'Close',
    locked: '{{name}} is locked',
    notNumber: 'Enter a number',
    saveFailed: 'Could not save file',
};
