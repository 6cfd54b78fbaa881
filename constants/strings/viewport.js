export default {
    effectsLimited: 'This is too large to show with effects everywhere. Far parts are drawn plain.',
};
