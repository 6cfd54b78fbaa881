export default {
    badName: 'A name has 1 to {{limit}} characters',
    badParam: 'Enter a number from 0 to {{most}}',
    badWholeParam: 'Enter a whole number from 0 to {{most}}',
    cutsItself: 'An object cannot cut itself',
    positionNotWhole: 'A position is a whole number of blocks',
    positionTooFar: 'A position must stay within ±{{limit}}',
    scaleNotPositive: 'The scale must be more than 0',
    scaleOutOfRange: 'The scale must be from {{least}} to {{most}}',
};
