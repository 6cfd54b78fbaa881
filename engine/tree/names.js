import { NAME_LIMIT } from '../project/project.js';
import { Refusal } from '../Refusal.js';

/** The name on one line with no space round it, or a refusal if it is empty or too long. */
export function checkedName(text) {
    const name = text.replace(/\s+/g, ' ').trim();
    const length = [...name].length;
    if (length === 0 || length > NAME_LIMIT) {
        throw new Refusal('layers.badName', { limit: NAME_LIMIT });
    }
    return name;
}

function namesIn(table) {
    const names = new Set();
    table.forEach(({ name }) => names.add(name));
    return names;
}

/** `nameFor(number)` for the next number that no record in this table bears. */
export function unusedName(table, nameFor) {
    const taken = namesIn(table);
    let number = table.size + 1;
    while (taken.has(nameFor(number))) number++;
    return nameFor(number);
}

/** Gives a function from a name to one that is new to the table: Barrel, Barrel 2, Barrel 3. */
export function createCopyNamer(table) {
    const taken = namesIn(table);
    const lastNumbers = new Map();
    return (name) => {
        const [, stem, digits = '1'] = /^(.*?)(?: (\d{1,9}))?$/s.exec(name);
        let number = Math.max(Number(digits), lastNumbers.get(stem) ?? 0);
        let free = name;
        while (taken.has(free)) {
            const suffix = ` ${++number}`;
            free =
                [...stem]
                    .slice(0, NAME_LIMIT - suffix.length)
                    .join('')
                    .trimEnd() + suffix;
        }
        lastNumbers.set(stem, number);
        taken.add(free);
        return free;
    };
}
