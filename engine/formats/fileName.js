import { NAME_LIMIT } from '../project/project.js';

// A Latin word is still itself without its accents. In other scripts a mark makes another letter.
const LATIN = /[A-Za-z\u00aa-\u024f\u1e00-\u1eff\ufb00-\ufb06\uff10-\uff5a][\u0300-\u036f]*/g;
const ACCENTS = /[\u0300-\u036f]/g;
// Digits and the letters of living scripts: so no space, dot, slash, quote or emoji.
const LETTER =
    /^([\w\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u061a\u0620-\u167f\u1681-\u1fff\u2d00-\u2d7f\u3005-\u3007\u3041-\ud7a3\uff66-\uff9f]|[\ud840-\ud87f][\udc00-\udfff])$/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

const withoutAccents = (letter) => letter.normalize('NFKD').replace(ACCENTS, '');

/** A name that every file system, URL and OBJ reader takes: "Café / roof" gives "Cafe-roof". */
export function safeName(name) {
    const letters = [...name.normalize('NFC').replace(LATIN, withoutAccents)];
    const joined = letters.map((letter) => (LETTER.test(letter) ? letter : '-')).join('');
    const stem = [...joined.replace(/-+/g, '-')]
        .slice(0, NAME_LIMIT)
        .join('')
        .replace(/^-|-$/g, '');
    return WINDOWS_DEVICE.test(stem) ? `${stem}-model` : stem || 'model';
}

export const fileName = (name, extension) => `${safeName(name)}.${extension}`;
