'worklet';

import {
    FILL_FRAGMENT,
    FILL_VERTEX,
    GRID_FRAGMENT,
    GRID_VERTEX,
    STROKE_FRAGMENT,
    STROKE_VERTEX,
} from '../shaders/guides.js';
import {
    CAPTURE_FRAGMENT,
    LOUPE_FRAGMENT,
    PRESENT_FRAGMENT,
    SCREEN_VERTEX,
} from '../shaders/present.js';
import {
    CUTTER_FRAGMENT,
    FRAME_FRAGMENT,
    GLASS_FRAGMENT,
    SOLID_FRAGMENT,
} from '../shaders/surfaceFragment.js';
import { QUAD_VERTEX, TRIANGLE_VERTEX } from '../shaders/surfaceVertex.js';

/** The texture unit of each sampler. */
export const UNITS = { uMemory: 0, uRecords: 1, uPages: 2, uPalette: 3, uAtlas: 4, uFrame: 5 };

const SOURCES = {
    solidQuads: [QUAD_VERTEX, SOLID_FRAGMENT],
    solidTriangles: [TRIANGLE_VERTEX, SOLID_FRAGMENT],
    frameQuads: [QUAD_VERTEX, FRAME_FRAGMENT],
    frameTriangles: [TRIANGLE_VERTEX, FRAME_FRAGMENT],
    glassQuads: [QUAD_VERTEX, GLASS_FRAGMENT],
    glassTriangles: [TRIANGLE_VERTEX, GLASS_FRAGMENT],
    cutterQuads: [QUAD_VERTEX, CUTTER_FRAGMENT],
    grid: [GRID_VERTEX, GRID_FRAGMENT],
    fill: [FILL_VERTEX, FILL_FRAGMENT],
    stroke: [STROKE_VERTEX, STROKE_FRAGMENT],
    present: [SCREEN_VERTEX, PRESENT_FRAGMENT],
    loupe: [SCREEN_VERTEX, LOUPE_FRAGMENT],
    capture: [SCREEN_VERTEX, CAPTURE_FRAGMENT],
};

export const PROGRAM_NAMES = Object.keys(SOURCES);

/** Links a program and points its samplers at their units. This waits for the GPU's driver. */
export function linkProgram(gl, name) {
    const handle = gl.createProgram();
    const shaders = [gl.VERTEX_SHADER, gl.FRAGMENT_SHADER].map((stage, at) => {
        const shader = gl.createShader(stage);
        gl.shaderSource(shader, SOURCES[name][at]);
        gl.compileShader(shader);
        gl.attachShader(handle, shader);
        return shader;
    });
    gl.linkProgram(handle);
    // A context that has gone answers with neither true nor false.
    if (gl.getProgramParameter(handle, gl.LINK_STATUS) === false) {
        const logs = shaders.map((shader) => gl.getShaderInfoLog(shader));
        throw new Error(`Shader ${name}: ${logs.join(' ')} ${gl.getProgramInfoLog(handle)}`);
    }
    gl.useProgram(handle);
    const uniforms = {};
    for (const declaration of SOURCES[name].join('').match(/^uniform \w+ \w+/gm)) {
        const [, type, uniform] = declaration.split(' ');
        const location = gl.getUniformLocation(handle, uniform);
        // A device would take an unused uniform's null for location 0, and overwrite that.
        if (location === null) continue;
        if (uniform in UNITS) gl.uniform1i(location, UNITS[uniform]);
        else uniforms[uniform] = { type, location };
    }
    return { handle, uniforms };
}

/** Sets those of `values` that the current program uses. */
export function setUniforms({ gl, program }, values) {
    for (const name in values) {
        if (program.uniforms[name] === undefined) continue;
        const { type, location } = program.uniforms[name];
        const value = values[name];
        if (type === 'float') gl.uniform1f(location, value);
        else if (type === 'vec2') gl.uniform2fv(location, value);
        else if (type === 'vec3') gl.uniform3fv(location, value);
        else if (type === 'vec4') gl.uniform4fv(location, value);
        else if (type === 'ivec3') gl.uniform3iv(location, value);
        else if (type === 'mat3') gl.uniformMatrix3fv(location, false, value);
        else gl.uniform1i(location, value);
    }
}

/** Makes a program current. A browser links it on first use; a device has linked them all. */
export function chooseProgram(renderer, name, values) {
    renderer.programs[name] ??= linkProgram(renderer.gl, name);
    renderer.program = renderer.programs[name];
    renderer.gl.useProgram(renderer.program.handle);
    setUniforms(renderer, values);
}
