// The paint engine's refusals and warnings. The Paint controls' words are in paint.js.

export default {
    blocksNeedColour:
        'Whole blocks take a colour, not a tile or an edge stencil. Choose another fill.',
    cutOff: 'Part of it did not fit, and was cut off',
    gradientNeedsDrag: 'Drag to lay a gradient',
    markNeedsDrag: 'Drag to mark an area',
    noPaint: 'There is no paint there to take',
    notPng: 'That file is not a PNG picture that can be read',
    nothingToFill: 'That fill changed nothing',
    pictureEmpty: 'That picture is wholly transparent',
    pictureTooLarge: 'That picture is too large. A stamp is at most {{limit}}×{{limit}} pixels.',
    posterised: 'That picture had too many colours, so they were rounded',
    textTooLarge: 'That text is too long. Place it in parts.',
    tooManyBlocks: 'Too large to fill: over {{limit, number}} blocks. Fill one plane instead.',
    tooManyColours: 'That mixes too many colours at once. Paint a smaller part.',
    tooManyFaces: 'Too large to fill: over {{limit, number}} faces. Fill a smaller part.',
    tooManyTiles: 'Too much detail to fill at once. Fill a smaller part.',
    wrapTooLong: 'Too far round to wrap: over {{limit, number}} blocks.',
};
