export default {
    back: 'Back',
    busy: 'Still working. Wait a moment, or stop it with Undo.',
    cancel: 'Cancel',
    cancelled: 'Cancelled',
    caption: '{{label}}:',
    captionedValue: '{{label}}: {{value}}',
    close: 'Close',
    locked: '{{name}} is locked',
    notChanged: 'Not changed. {{why}}',
    notNumber: 'Enter a number',
    saveFailed: 'Could not save file',
    // The arrow also sets the text apart from the icon's accessible name.
    tooltip: { above: '▼ {{label}}', left: '{{label}} ▶', right: '◀ {{label}}' },
    unclearComma: 'Type {{whole}} or {{fraction}}, with no comma',
    updateReady: 'An update is ready for the next start',
};
