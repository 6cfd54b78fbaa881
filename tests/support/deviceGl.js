/**
 * An init script that makes expo-gl's contexts in a browser refuse what expo-gl lacks, ignores or
 * gets wrong on a device. Other contexts, such as Skia's, are left alone.
 */
export function refuseWhatDevicesLack() {
    const MISSING = `getBufferSubData getFramebufferAttachmentParameter getRenderbufferParameter
        renderbufferStorageMultisample getUniform getVertexAttrib getVertexAttribOffset fenceSync
        isSync deleteSync clientWaitSync waitSync getSyncParameter getActiveUniformBlockParameter
        getTexParameter getIndexedParameter
        compressedTexImage2D compressedTexSubImage2D compressedTexImage3D compressedTexSubImage3D
        drawingBufferStorage`.split(/\s+/);
    const GL = globalThis.WebGL2RenderingContext.prototype;
    const isArray = ArrayBuffer.isView;
    const TYPED = { fv: Float32Array, iv: Int32Array, uiv: Uint32Array };

    // Each gives whether a call with these arguments does the same on a device.
    const RULES = {
        pixelStorei: ([name]) => name === GL.UNPACK_FLIP_Y_WEBGL || name === GL.UNPACK_ALIGNMENT,
        bufferData: (args) => args.length === 3,
        bufferSubData: (args) => args.length === 3,
        texImage2D: (args) => args.length === 9 && (args[8] === null || isArray(args[8])),
        texSubImage2D: (args) => args.length === 9 && isArray(args[8]),
        readPixels: (args) =>
            args.length === 7 && args[4] === GL.RGBA && args[5] === GL.UNSIGNED_BYTE,
        // iOS's screen is multisampled.
        blitFramebuffer: (args, gl) =>
            GL.getParameter.call(gl, GL.DRAW_FRAMEBUFFER_BINDING) !== null,
        getParameter: ([name]) =>
            !Object.keys(GL).some(
                (key) => /_BINDING/.test(key) && !/ARRAY_BUFFER/.test(key) && GL[key] === name,
            ),
        // expo-gl's own web view uses this one as it unmounts.
        getExtension: ([name]) => name === 'WEBGL_lose_context',
    };

    function ruleFor(name) {
        if (MISSING.includes(name)) return () => false;
        const uniform = /^uniform(Matrix)?\d(?:x\d)?(\w+)$/.exec(name);
        if (uniform === null) return RULES[name];
        const [, isMatrix, suffix] = uniform;
        return (args) => {
            // A null location is taken for location 0.
            if (args[0] === null) return false;
            const values = args[args.length - 1];
            if (!TYPED[suffix]) return true;
            const isRightKind = Array.isArray(values) || values instanceof TYPED[suffix];
            return isRightKind && args.length === (isMatrix ? 3 : 2);
        };
    }

    function guard(gl) {
        for (const name of Object.keys(GL)) {
            const allows = ruleFor(name);
            if (allows === undefined) continue;
            gl[name] = (...args) => {
                if (!allows(args, gl)) throw new Error(`A device would not take this gl.${name}.`);
                return GL[name].apply(gl, args);
            };
        }
        for (const name of ['drawingBufferWidth', 'drawingBufferHeight']) {
            Object.defineProperty(gl, name, {
                get() {
                    throw new Error(`On a device gl.${name} does not follow a resize.`);
                },
            });
        }
    }

    // Giving a context this method is the first thing that expo-gl does with it.
    Object.defineProperty(GL, 'endFrameEXP', {
        set(value) {
            Object.defineProperty(this, 'endFrameEXP', { value, writable: true });
            guard(this);
        },
    });
}
