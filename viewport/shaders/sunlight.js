// The sun's shadow maps; renderer/shadowMaps.js explains their oblique projection.

export const SUNLIGHT = `
// The unit vector towards the sun.
uniform vec3 uSun;
uniform sampler2DShadow uWholeMap;
uniform sampler2DShadow uFocusMap;
// For each map: 1 / its side, -1 / its height, a texel in the world, and how far its casters may
// stand out from the true surface. Then where the eye lies in it.
uniform vec4 uWholeScale;
uniform vec3 uWholeShift;
uniform vec4 uFocusScale;
uniform vec3 uFocusShift;

// Normal offset: the filter is a level square, which this lifts just clear of any plane.
vec3 inMap(vec3 offset, vec3 normal, vec4 scale, vec3 shift) {
    float clearance = 1.5 * (abs(normal.x) + abs(normal.z)) + 0.3;
    vec3 point = offset + normal * (clearance * scale.z + scale.w);
    vec2 onGround = point.xz - uSun.xz * (point.y / uSun.y);
    return vec3(onGround.x, -onGround.y, point.y) * scale.xxy + shift;
}

bool isInside(vec3 point) {
    return max(abs(point.x - 0.5), abs(point.y - 0.5)) < 0.49;
}

// Percentage-closer filtering: four bilinear comparisons make a tent three texels wide.
float filtered(sampler2DShadow map, vec3 point, vec4 scale) {
    vec3 arm = vec3(0.5, -0.5, 0.0) * scale.x * scale.z;
    point.z = min(point.z, 1.0);
    return 0.25 * (
        textureLod(map, point + arm.xxz, 0.0) + textureLod(map, point + arm.xyz, 0.0) +
        textureLod(map, point + arm.yxz, 0.0) + textureLod(map, point + arm.yyz, 0.0));
}

// How much of the sun a surface sees, from 0 to 1.
float sunSeen(vec3 offset, vec3 normal) {
    if (uFocusScale.x > 0.0) {
        vec3 near = inMap(offset, normal, uFocusScale, uFocusShift);
        if (isInside(near)) return filtered(uFocusMap, near, uFocusScale);
    }
    vec3 point = inMap(offset, normal, uWholeScale, uWholeShift);
    return isInside(point) ? filtered(uWholeMap, point, uWholeScale) : 1.0;
}
`;
