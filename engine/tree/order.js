export const without = (items, item) => items.filter((other) => other !== item);

/** A copy of `items` with `item` moved by `steps` places, stopping at either end. */
export function shifted(items, item, steps) {
    const place = Math.max(0, items.indexOf(item) + steps);
    const others = without(items, item);
    return [...others.slice(0, place), item, ...others.slice(place)];
}
