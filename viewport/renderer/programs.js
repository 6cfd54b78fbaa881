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
    BLOOM_BLUR_FRAGMENT,
    BLOOM_GATHER_FRAGMENT,
    LIGHT_FRAGMENT,
    SHADE_FRAGMENT,
    OCCLUSION_FRAGMENT,
    REGION_VERTEX,
} from '../shaders/lighting.js';
import {
    CAPTURE_FRAGMENT,
    CHEQUER_FRAGMENT,
    COPY_FRAGMENT,
    ENLARGE_FRAGMENT,
    LOUPE_FRAGMENT,
    PRESENT_FRAGMENT,
    SCREEN_VERTEX,
} from '../shaders/present.js';
import {
    CUTOUT_FRAGMENT,
    CUTOUT_SHADOW_FRAGMENT,
    CUTTER_FRAGMENT,
    GLASS_FRAGMENT,
    SOLID_FRAGMENT,
    SOLID_SHADOW_FRAGMENT,
    TIE_FRAGMENT,
} from '../shaders/surfaceFragment.js';
import { QUAD_VERTEX, TRIANGLE_VERTEX } from '../shaders/surfaceVertex.js';

/** The texture unit of each sampler. */
export const UNITS = {
    uMemory: 0,
    uRecords: 1,
    uPages: 2,
    uPalette: 3,
    uAtlas: 4,
    uFrame: 5,
    uDepth: 6,
    uOcclusion: 7,
    uBloom: 8,
    uWholeMap: 9,
    uFocusMap: 10,
    uSurfaceDepth: 11,
    uRankDepth: 12,
};

const SOURCES = {
    solidQuads: [QUAD_VERTEX, SOLID_FRAGMENT],
    solidTriangles: [TRIANGLE_VERTEX, SOLID_FRAGMENT],
    cutoutQuads: [QUAD_VERTEX, CUTOUT_FRAGMENT],
    cutoutTriangles: [TRIANGLE_VERTEX, CUTOUT_FRAGMENT],
    tieQuads: [QUAD_VERTEX, TIE_FRAGMENT],
    tieTriangles: [TRIANGLE_VERTEX, TIE_FRAGMENT],
    glassQuads: [QUAD_VERTEX, GLASS_FRAGMENT],
    glassTriangles: [TRIANGLE_VERTEX, GLASS_FRAGMENT],
    solidShadowQuads: [QUAD_VERTEX, SOLID_SHADOW_FRAGMENT],
    solidShadowTriangles: [TRIANGLE_VERTEX, SOLID_SHADOW_FRAGMENT],
    cutoutShadowQuads: [QUAD_VERTEX, CUTOUT_SHADOW_FRAGMENT],
    cutoutShadowTriangles: [TRIANGLE_VERTEX, CUTOUT_SHADOW_FRAGMENT],
    cutterQuads: [QUAD_VERTEX, CUTTER_FRAGMENT],
    grid: [GRID_VERTEX, GRID_FRAGMENT],
    fill: [FILL_VERTEX, FILL_FRAGMENT],
    stroke: [STROKE_VERTEX, STROKE_FRAGMENT],
    occlusion: [REGION_VERTEX, OCCLUSION_FRAGMENT],
    shade: [REGION_VERTEX, SHADE_FRAGMENT],
    bloomGather: [REGION_VERTEX, BLOOM_GATHER_FRAGMENT],
    bloomBlur: [REGION_VERTEX, BLOOM_BLUR_FRAGMENT],
    light: [REGION_VERTEX, LIGHT_FRAGMENT],
    copy: [SCREEN_VERTEX, COPY_FRAGMENT],
    present: [SCREEN_VERTEX, PRESENT_FRAGMENT],
    chequer: [SCREEN_VERTEX, CHEQUER_FRAGMENT],
    enlarge: [SCREEN_VERTEX, ENLARGE_FRAGMENT],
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
    for (const name in program.uniforms) {
        const value = values[name];
        if (value === undefined) continue;
        const { type, location } = program.uniforms[name];
        if (type === 'float') gl.uniform1f(location, value);
        else if (type === 'vec2') gl.uniform2fv(location, value);
        else if (type === 'vec3') gl.uniform3fv(location, value);
        else if (type === 'vec4') gl.uniform4fv(location, value);
        else if (type === 'ivec3') gl.uniform3iv(location, value);
        else if (type === 'mat3') gl.uniformMatrix3fv(location, false, value);
        else if (type === 'mat4') gl.uniformMatrix4fv(location, false, value);
        else gl.uniform1i(location, Number(value));
    }
}

/** Makes a program current. A browser links it on first use; a device has linked them all. */
export function chooseProgram(renderer, name, values) {
    renderer.programs[name] ??= linkProgram(renderer.gl, name);
    renderer.program = renderer.programs[name];
    renderer.gl.useProgram(renderer.program.handle);
    setUniforms(renderer, values);
}
