export default {
    boxTooLarge: 'Too large: cover at most {{limit, number}} blocks at once',
    noChange: 'There is nothing there to reshape',
    noEdge: 'This face has no outer edge to drag',
    noRoom: 'A block here would break the slope beside it',
    outOfRange: 'Blocks must stay within {{limit, number}} of the origin',
    pushTooLarge: 'Too large: push at most {{limit, number}} blocks at once',
    slopeTooDeep: 'Too large: a slope cuts away at most {{limit, number}} blocks',
    slopeTooWide: 'Too large: a slope crosses at most {{limit, number}} blocks',
    tooShort: 'Drag further to move it a step',
    wrongWay: 'It goes no further that way. Drag the other way',
};
