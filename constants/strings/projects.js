export default {
    title: 'Projects',
    empty: 'No projects yet',
    emptyHint: 'Start with a single block, bring in a model, or look round a sample.',
    new: 'New',
    import: 'Import .vox',
    openFile: 'Open project file',
    saveFile: 'Save project file',
    samples: 'Samples',
    likeButton: 'Project {{name}}',
    actionsFor: 'Actions for {{name}}',
    rename: 'Rename',
    duplicate: 'Duplicate',
    delete: 'Delete',
    editedThisYear:
        '{{date, datetime(month: short; day: numeric; hour: numeric; minute: numeric)}}',
    editedEarlier: '{{date, datetime(year: numeric; month: short; day: numeric)}}',
    cannotOpen: 'Cannot be opened',
    isDamaged: 'Damaged',
    notSaved: 'Not saved',
    unsavedWarning:
        'Changes to {{names}} could not be saved. Keep the app open, and free some space or use Save project file.',
    storageWarning:
        "This browser may clear your projects. Keep copies with Save project file, in a card's menu.",
    nameless: 'Unknown project',

    newTitle: 'New project',
    renameTitle: 'Rename project',
    name: 'Name',
    create: 'Create',
    nameTaken: 'That name is taken, so this will be "{{name}}"',
    copySuffix: ' copy',
    layerName: 'Layer',
    objectName: 'Object',

    menuTitle: 'Project: {{name}}',
    deleteTitle: 'Delete this project?',
    deleteWarning: '"{{name}}" and its undo history will be gone for good.',
    samplesTitle: 'Make a sample project',
    cottage: 'Painted cottage',
    city: 'Large city',
    importing: 'Importing {{name}}',
    building: 'Building {{name}}',
    copying: 'Copying {{name}}',
    saving: 'Saving {{name}}',
    progress: 'Progress',

    file: {
        saved: 'Saved {{name}}',
        damaged: 'This project file is damaged or cut off',
        squared_one: 'One block had an impossible shape, and was squared up',
        squared_other: '{{count, number}} blocks had impossible shapes, and were squared up',
        newer: 'This project file is from a newer version of the app. Update the app to open it',
        fileTooLarge: 'A project file can be at most {{limit}} MB',
        tooMany: {
            megabytes: 'A project file can hold at most {{limit}} MB of blocks and paint',
            objects: 'A project file can hold at most {{limit, number}} objects',
            layers: 'A project file can hold at most {{limit, number}} layers',
            chunks: 'A project file can reach into at most {{limit, number}} cubes of 32 blocks a side',
            details:
                'A project file can hold at most {{limit, number}} pushed corners and painted faces',
        },
    },

    damaged: 'This project is damaged and cannot be opened',
    newerFormat: 'This project was saved by a newer version of the app. Update the app to open it',
    unreadable: 'Could not read from storage. Try again',
    fileUnreadable: 'Could not read the file',
    deleteFailed: 'Could not delete the project',
    gone: 'This project no longer exists',
    openElsewhere: 'This project is open in another tab. Close it there first',
    historyDamaged: 'Part of the undo history was damaged and is gone. The model is whole',
    recovered: 'Recovered',
    damageTitle: 'This project was damaged',
    changesLost:
        'The last {{count}} changes are missing. All before them is whole, and the damaged files are kept.',
    laterRecovered_one:
        'One recent change is missing. Your work after it was put back, so look it over: Undo takes all of that away. The damaged files are kept.',
    laterRecovered_other:
        '{{count}} recent changes are missing. Your work after them was put back, so look it over: Undo takes all of that away. The damaged files are kept.',
    salvaged:
        'All that could be read is here. Some blocks, paint, colours or placements may be missing, and the undo history is gone. The damaged files are kept.',
    salvagedNameless_one: 'One object lost its name and place, and is now called Recovered.',
    salvagedNameless_other:
        '{{count}} objects lost their names and places, and are now called Recovered.',
    salvagedEmpty: 'These have no blocks: {{names}}',
    rewritten: 'Storage was cleared, so this project is being saved again',
    rewrittenShorter:
        'Storage was cleared, so this project is being saved again. Older undo steps are gone',
    interrupted: 'The app stopped while saving, so the very last change is missing',
};
