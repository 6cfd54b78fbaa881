export default {
    cutOff: 'The file is cut off or damaged',
    loop: 'The file is damaged: a group contains itself',
    noModels: 'File has no models',
    tooManyChunks: 'The file has more than {{limit, number}} chunks',
    tooDeep: 'The file nests groups more than {{limit}} deep',
    tooManyObjects: 'The file places more than {{limit, number}} objects',
    tooManyBlocks: 'The file places more than {{limit, number}} blocks',
    tooSpreadOut: 'The file spreads its blocks over too much space',
    unknownChunks: 'Skipped unknown chunks: {{names}}',
    invalidChunks: 'Skipped invalid chunks: {{names}}',

    blocksOnly: 'This format holds whole blocks only: paint and slopes are lost, as are effects',
    quantised: '{{count, number}} colours were reduced to the {{limit}} that VOX holds',
    resampled: 'Scaled objects were rebuilt from whole blocks',
    nothingLeft: 'There are no blocks to export',
    exportTooManyBlocks: 'Too large for this format, which takes up to {{limit, number}} blocks',
    exportTooManyModels: 'Too large for VOX, which takes up to {{limit, number}} models',
    schemTooLarge:
        'Too large for SCHEM: the box round the model can be {{side, number}} blocks long and hold {{cells, number}} cells',
};
