// Colours are 0xRRGGBB. Hue, saturation and value each run from 0 to 1.

export const toHex = (rgb) => `#${rgb.toString(16).padStart(6, '0')}`;

/** Reads "#ff8800", "FF8800" or "f80"; anything else gives null. */
export function parseHex(text) {
    const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
    if (digits === undefined) return null;
    return parseInt(digits.length === 3 ? digits.replace(/./g, '$&$&') : digits, 16);
}

export const channelsOf = (rgb) => [rgb >> 16, (rgb >> 8) & 255, rgb & 255];

/** The colour that lies `share` of the way from one to another. */
export function mixColours(from, to, share) {
    const channel = (shift) => {
        const start = (from >> shift) & 255;
        return Math.round(start + (((to >> shift) & 255) - start) * share) << shift;
    };
    return channel(16) | channel(8) | channel(0);
}

export function fromHsv({ hue, saturation, value }) {
    const channel = (phase) => {
        const sector = (phase + hue * 6) % 6;
        const dip = Math.max(0, Math.min(sector, 4 - sector, 1));
        return Math.round(255 * value * (1 - saturation * dip));
    };
    return (channel(5) << 16) | (channel(3) << 8) | channel(1);
}

export function toHsv(rgb) {
    const channels = channelsOf(rgb);
    const most = Math.max(...channels);
    const range = most - Math.min(...channels);
    if (range === 0) return { hue: 0, saturation: 0, value: most / 255 };
    const lead = channels.indexOf(most);
    const sector = 2 * lead + (channels[(lead + 1) % 3] - channels[(lead + 2) % 3]) / range;
    return { hue: ((sector + 6) % 6) / 6, saturation: range / most, value: most / 255 };
}

export function colourDistance(a, b) {
    const red = (a >> 16) - (b >> 16);
    const green = ((a >> 8) & 255) - ((b >> 8) & 255);
    const blue = (a & 255) - (b & 255);
    return 2 * red * red + 4 * green * green + 3 * blue * blue;
}
