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

/** `nameFor(number)` for the next number that no record in this table bears. */
export function unusedName(table, nameFor) {
    const taken = new Set([...table.values()].map(({ name }) => name));
    let number = table.size + 1;
    while (taken.has(nameFor(number))) number++;
    return nameFor(number);
}
