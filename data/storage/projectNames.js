import { NAME_LIMIT } from '../../engine/project/project.js';

/** `name` and `suffix`, numbered if that is among the `taken` names, and cut to fit the limit. */
export function freeName(name, taken, suffix = '') {
    for (let number = 1; ; number++) {
        const ending = number === 1 ? suffix : `${suffix} ${number}`;
        const start = [...name].slice(0, NAME_LIMIT - ending.length).join('');
        if (!taken.includes(start.trimEnd() + ending)) return start.trimEnd() + ending;
    }
}
