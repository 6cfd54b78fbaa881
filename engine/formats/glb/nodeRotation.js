/**
 * The quaternion, as x, y, z and w, that turns a mesh written with the Placement `from` as `to`
 * would have. It is undefined if they are turned alike.
 */
export function nodeRotation(from, to) {
    const [[xx, xy, xz], [yx, yy, yz], [zx, zy, zz]] = to.sources.map((source, row) =>
        from.sources.map((other, column) =>
            source === other ? to.signs[row] * from.signs[column] : 0,
        ),
    );
    if (xx + yy + zz === 3) return undefined;
    // Shepperd's method: each of these is a multiple of the quaternion, though some may be zero.
    const multiple = [
        [zy - yz, xz - zx, yx - xy, 1 + xx + yy + zz],
        [1 + xx - yy - zz, xy + yx, xz + zx, zy - yz],
        [xy + yx, 1 - xx + yy - zz, yz + zy, xz - zx],
        [xz + zx, yz + zy, 1 - xx - yy + zz, yx - xy],
    ].find((values) => values.some((value) => value !== 0));
    return multiple.map((value) => value / Math.hypot(...multiple));
}
