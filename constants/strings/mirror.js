export default {
    name: 'Mirror',
    settings: 'Mirror settings',
    along: 'Mirror along',
    off: 'Off',
    axis: 'Mirror along {{axis}}',
    centre: 'Centre',
    makeSymmetric: 'Make symmetric',
    swapHalf: 'Swap half',
    swap: 'Swap',
    planeAt: '{{axis}} plane at {{place}}',

    missed: 'The mirrored edit had nowhere to land',
    heldByPlane: 'The mirror plane holds that in place',
    clash: 'That would run into its own mirror image',
    tooLarge: 'With Mirror on, one edit can change up to {{limit, number}} blocks and corners',
    emptyHalf: 'That half has no blocks to copy',
    alreadySymmetric: 'It is symmetric already',
};
