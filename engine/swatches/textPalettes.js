import { parseHex } from '../project/colour.js';
import { Refusal } from '../Refusal.js';

// Each reader takes a file's lines that are not blank, as `{ text, number }`, and gives its colours.

const SEPARATORS = /[\s,;"']+/;
const CHANNELS = /^(\d{1,3})[\s,;]+(\d{1,3})[\s,;]+(\d{1,3})(?:$|[\s,;])/;
const HEX = /^(#|0x|\$)?([0-9a-f]{8}|[0-9a-f]{6})$|^#[0-9a-f]{3}$/i;
// A hash begins a comment, unless only digits follow: that is a colour, or a slip in typing one.
const COMMENT = /^(;|\/\/|#(?![0-9a-f]+(?:$|[\s,;])))/i;

const badLine = ({ text, number }) =>
    new Refusal('colours.badLine', { number, text: text.slice(0, 24) });

/** "255 128 0", with perhaps an alpha or a name after it. */
function colourOfChannels(line) {
    const channels = CHANNELS.exec(line.text)?.slice(1).map(Number);
    if (channels === undefined || channels.some((value) => value > 255)) throw badLine(line);
    return (channels[0] << 16) | (channels[1] << 8) | channels[2];
}

// Name, Columns, and Aseprite's Channels.
const readGpl = (lines) =>
    lines.filter(({ text }) => !/^(#|[a-z][a-z ]*:)/i.test(text)).map(colourOfChannels);

function readJasc(lines) {
    const [, count, ...rows] = lines.filter(({ text }) => !text.startsWith('#'));
    if (count === undefined) return [];
    if (!/^\d+$/.test(count.text)) throw badLine(count);
    if (rows.length < Number(count.text)) throw new Refusal('colours.cutShort');
    return rows.map(colourOfChannels);
}

/** paint.net writes AARRGGBB; .hex files and the web write RRGGBBAA. */
function isAlphaFirst(lines, name, prefix) {
    if (lines.some(({ text }) => /^;.*(paint\.net|aarrggbb)/i.test(text))) return true;
    if (/\.hex(\.txt)?$/i.test(name)) return false;
    if (/\.txt$/i.test(name) && prefix !== '#') return true;
    if (prefix === '#') return false;
    throw new Refusal('colours.unclearAlpha');
}

/** Colours one or several to a line, where a name may follow them. */
function readHexList(lines, name) {
    const rows = lines
        .filter(({ text }) => !COMMENT.test(text))
        .map((line) => ({ line, words: line.text.split(SEPARATORS).filter(Boolean) }))
        .filter(({ words }) => words.length > 0);
    if (!rows.some(({ words }) => HEX.test(words[0]))) throw new Refusal('colours.notPalette');
    let alphaFirst;
    function colourOfWord(word) {
        const [, prefix, digits = word] = HEX.exec(word);
        if (digits.length < 8) return parseHex(digits);
        alphaFirst ??= isAlphaFirst(lines, name, prefix);
        return parseHex(alphaFirst ? digits.slice(2) : digits.slice(0, 6));
    }
    return rows.flatMap(({ line, words }) => {
        const end = words.findIndex((word) => !HEX.test(word));
        if (end === 0) throw badLine(line);
        return (end < 0 ? words : words.slice(0, end)).map(colourOfWord);
    });
}

/** The colours of a .gpl, JASC .pal, .hex or paint.net file, told apart by what they hold. */
export function readTextPalette(text, name) {
    const lines = text
        .split(/\r\n?|\n/)
        .map((line, at) => ({ text: line.trim(), number: at + 1 }))
        .filter((line) => line.text !== '');
    const head = lines[0]?.text ?? '';
    if (/^GIMP Palette/i.test(head)) return readGpl(lines.slice(1));
    if (/^JASC-PAL/i.test(head)) return readJasc(lines.slice(1));
    return readHexList(lines, name);
}
