// Draws every picture in assets/ from scripts/art/. Run it after changing the art.
import { rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { drawIcon, drawRing, readGlyphs } from './art/icons.js';
import { writePicture } from './art/picture.js';
import { drawBackdrop, drawEmblem } from './art/scenes.js';

// 168 pixels: a whole multiple of both icon sizes, and enough for a 3x screen.
const ICON_ZOOM = 12;

const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

function iconIndex(glyphs) {
    const entry = ({ name }) =>
        `    ${name}: { dark: require('./dark/${name}.png'), light: require('./light/${name}.png') },`;
    return [
        '// Written by scripts/draw-assets.js.',
        "export const SELECTION_RING = require('./ring.png');",
        'export const ICONS = {',
        ...glyphs.map(entry),
        '};\n',
    ].join('\n');
}

const glyphs = readGlyphs();
rmSync(asset('icons'), { recursive: true, force: true });
for (const glyph of glyphs) {
    writePicture(asset(`icons/dark/${glyph.name}.png`), drawIcon(glyph, 0, 0xffffff), ICON_ZOOM);
    writePicture(asset(`icons/light/${glyph.name}.png`), drawIcon(glyph, 0xffffff, 0), ICON_ZOOM);
}
writePicture(asset('icons/ring.png'), drawRing(), ICON_ZOOM);
writeFileSync(asset('icons/index.js'), iconIndex(glyphs));

writePicture(asset('backdrop.png'), drawBackdrop(), 4);
writePicture(asset('icon.png'), drawEmblem(128, { onSky: true }), 8);
// Android masks all but the middle two thirds of an adaptive icon and of a splash picture.
writePicture(asset('emblem.png'), drawEmblem(192, { onSky: false }), 5);
writePicture(asset('favicon.png'), drawEmblem(112, { onSky: false }), 1);

// For a browser's home screen: see public/manifest.json.
writePicture(asset('../public/icon-192.png'), drawEmblem(192, { onSky: true }), 1);
writePicture(asset('../public/icon-512.png'), drawEmblem(128, { onSky: true }), 4);
writePicture(asset('../public/icon-maskable.png'), drawEmblem(192, { onSky: true }), 3);
