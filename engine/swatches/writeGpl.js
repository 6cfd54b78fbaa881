import { strToU8 } from 'fflate';

import { fileName } from '../formats/fileName.js';
import { channelsOf, toHex } from '../project/colour.js';

const lineOf = (rgb) => {
    const channels = channelsOf(rgb).map((value) => String(value).padStart(3));
    return `${channels.join(' ')}\t${toHex(rgb).slice(1)}`;
};

/** A GIMP palette, as `{ name, mimeType, bytes }`. */
export function writeGpl(name, swatches) {
    // A line break in the name would start a line of the file.
    const head = ['GIMP Palette', `Name: ${name.replace(/\s+/g, ' ')}`, 'Columns: 0', '#'];
    return {
        name: fileName(name, 'gpl'),
        mimeType: 'application/octet-stream',
        bytes: strToU8([...head, ...swatches.map(lineOf), ''].join('\n')),
    };
}
