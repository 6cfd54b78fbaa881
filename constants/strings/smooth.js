export default {
    name: 'Smooth',
    all: 'Smooth all',
    squareUp: 'Square up',
    hint: 'brush stair steps into slopes',
    squareUpHint: 'brush to take pushes out',

    nothingHere: 'No stair steps to smooth there',
    smoothedOne: 'Smoothed {{name}}. Touch another object to smooth that',
    nothingLeft: '{{name}} has no stair steps left to smooth',
    nothingPushed: 'Nothing is pushed there',
    cannotSquare: 'That would break the slope beside it. Brush more of it at once.',
    noObject: 'Touch an object to smooth first',
    tooLarge: 'Too large: Smooth all takes up to {{limit, number}} blocks on edges. Use the brush.',
};
