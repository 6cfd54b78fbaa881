// The project's palette and its files.

const READ = '.gpl, .hex, .pal, paint.net .txt and PNG strips';

export default {
    palette: 'Palette',
    count_one: '{{count}} colour',
    count_other: '{{count}} colours',
    swatch: 'Colour {{hex}}',
    paletteSwatch: 'Palette {{hex}}',
    add: 'Add to palette',
    replace: 'Replace swatch',
    remove: 'Remove from palette',
    earlier: 'Move swatch left',
    later: 'Move swatch right',
    revert: 'Undo palette change',
    starters: 'Add starter colours',
    import: 'Import palette',
    importText: 'Import',
    export: 'Export palette',
    exportText: 'Export',

    imported_one: 'Imported {{count}} colour',
    imported_other: 'Imported {{count}} colours',
    full: 'A palette holds at most {{limit}} colours',
    tooMany: 'That file has over {{limit}} colours, the most that a palette holds',
    notPalette: `That file is not a palette that can be read. These are: ${READ}.`,
    tooLarge: `That file is too large to be a palette. These are read: ${READ}.`,
    noColours: 'That palette has no colours in it',
    cutShort: 'That palette is cut short: it has fewer colours than it says',
    badLine: `Line {{number}}, "{{text}}", is not a colour. These are read: ${READ}.`,
    unclearAlpha:
        'Those colours have 8 digits. Name the file .txt if alpha is first, or .hex if it is last.',

    spared: 'Locked and hidden objects keep the old colour',
};
