export default {
    cannotDraw: 'This device cannot draw the 3D view. It needs OpenGL ES 3.',
    effectsLimited: 'This is too large to show with effects everywhere. Far parts are drawn plain.',
    tooMuchGlass:
        'Too much glass with effects to draw at once. Hide some layers, or switch an effect off.',
};
