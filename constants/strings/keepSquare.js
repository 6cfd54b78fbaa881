export default {
    offer: 'That bent to fit the slope',
    name: 'Keep square',
};
