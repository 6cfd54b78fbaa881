import { NAME_LIMIT } from '../project/project.js';

const ACCENTS = /[\u0300-\u036f]/g;
// All but digits and the letters of living scripts: so no space, dot, slash, quote or emoji.
const UNSAFE = /[^A-Za-z0-9_\u00c0-\u167f\u3041-\ud7a3]+/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A name that every file system, URL and OBJ reader takes: "Café / roof" gives "Cafe-roof". */
export function safeName(name) {
    const plain = name.normalize('NFKD').replace(ACCENTS, '').normalize('NFC');
    const stem = plain.replace(UNSAFE, '-').slice(0, NAME_LIMIT).replace(/^-|-$/g, '');
    return WINDOWS_DEVICE.test(stem) ? `${stem}-model` : stem || 'model';
}

export const fileName = (name, extension) => `${safeName(name)}.${extension}`;
