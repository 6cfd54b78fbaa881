import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PNG } from 'pngjs';

import { STARTER_COLOURS } from '../../constants/colours.js';
import { isOrange, openArtist } from '../support/artist.js';
import { colourAt } from '../support/exportChecks.js';
import { paletteShown } from '../support/palettes.js';

const FRONT = [0, 0, 1];
const MIDDLE = 8.5 / 16;

function stripOf(colours) {
    const png = new PNG({ width: colours.length, height: 1 });
    colours.forEach((rgb, at) => png.data.writeUInt32BE(rgb * 256 + 255, 4 * at));
    return PNG.sync.write(png);
}

test("a phone's palette is imported, edited, used Everywhere and kept with the project", async (t) => {
    const artist = await openArtist({ test: t, size: 'phone', touch: true, name: 'Posts' });
    const { app } = artist;
    await artist.tap([0.5, 0, 0.5]);
    await artist.tap([-1.5, 0, 0.5]);
    await artist.frame([-2, 0, 0], [1, 1, 1]);
    await artist.press('Paint');
    await artist.press('Blue');
    await artist.tap([0.5, 0.5, 1]);
    await artist.press('Colour picker');
    await artist.seeAt([-1.1, 0.5, 1], isOrange);
    await app.button('Model colour #3f74d1').waitFor();

    await app.chooseFile('Import palette', { name: 'notes.txt', bytes: Buffer.from('Buy milk') });
    await app.see(/\.gpl, \.hex, \.pal, paint\.net \.txt and PNG/);
    const strip = stripOf([0x112233, 0x20c040, 0x112233, 0xaa00ff]);
    await app.chooseFile('Import palette', { name: 'three.png', bytes: strip });
    await app.see('3 colours');
    await artist.press('Colour #112233');
    await artist.type('Hex colour', '445566');
    await artist.press('Replace swatch');
    await artist.type('Hex colour', 'ffee00');
    await artist.press('Add to palette');
    await artist.press('Move swatch left');
    assert.deepEqual(await paletteShown(app), ['#445566', '#20c040', '#ffee00', '#aa00ff']);
    await app.button('Palette #ffee00').scrollIntoViewIfNeeded();
    const from = await artist.centreOf(app.button('Palette #ffee00'));
    await artist.drag(from, { x: from.x - 95, y: from.y + 9 });
    await artist.press('Palette #aa00ff');
    await artist.press('Remove from palette');
    assert.deepEqual(await paletteShown(app), ['#ffee00', '#445566', '#20c040']);
    await artist.press('Undo palette change');
    const { name, bytes } = await app.download('Export palette');
    assert.equal(name, 'Posts.gpl');
    assert.deepEqual(
        String(bytes)
            .match(/\w{6}$/gm)
            .slice(1),
        ['ffee00', '445566', '20c040', 'aa00ff'],
    );
    await artist.press('Colour picker');

    await artist.press('Fill');
    await artist.press('Fill mode');
    await artist.press('Everywhere');
    await artist.press('Colour #20c040');
    await artist.tap([-1.5, 0.5, 1]);
    await artist.press('Done');
    const file = await artist.exported();
    assert.equal(colourAt(file, [0.1, MIDDLE, 1], FRONT), 0x20c040);
    assert.equal(colourAt(file, [MIDDLE, MIDDLE, 1], FRONT), STARTER_COLOURS.blue);

    await artist.press('Back');
    const saved = await app.download(() =>
        app.pressInMenu('Actions for Posts', 'Save project file'),
    );
    await app.chooseFile('Import .vox', saved);
    await app.button('Colour #aa00ff').waitFor();
    await app.reload();
    await app.press('Posts');
    await app.button('Colour #aa00ff').waitFor();
});
