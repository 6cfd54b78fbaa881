export default {
    boxTooLarge: 'Too large: cover at most {{limit}} blocks at once',
    noRoom: 'A block here would break the slope beside it',
    outOfRange: 'Blocks must stay within {{limit}} of the origin',
    pushTooLarge: 'Too large: push at most {{limit}} blocks at once',
};
