// The paint engine's refusals. The Paint controls' words are in paint.js.

export default {
    blocksNeedColour: 'Whole blocks take a colour, not a picked tile. Choose another fill.',
    textTooLarge: 'That text is too long. Place it in parts.',
    tooManyBlocks: 'Too large to fill: over {{limit}} blocks. Fill one plane instead.',
    tooManyColours: 'That mixes too many colours at once. Paint a smaller part.',
    tooManyFaces: 'Too large to fill: over {{limit}} faces. Fill a smaller part.',
    tooManyTiles: 'Too much detail to fill at once. Fill a smaller part.',
    wrapTooLong: 'Too far round to wrap: over {{limit}} blocks.',
};
