/** Text cut to `length` characters in its middle, since names that are alike differ at the end. */
export function shortenMiddle(text, length) {
    const characters = [...text];
    if (characters.length <= length) return text;
    const tail = Math.ceil((length - 1) / 2);
    const head = characters.slice(0, Math.max(0, length - 1 - tail)).join('');
    return `${head}…${characters.slice(characters.length - tail).join('')}`;
}
