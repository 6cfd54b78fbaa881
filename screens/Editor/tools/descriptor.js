/**
 * A tool or one of its modes. The rail, bar, hint and stage read these, and know none by name.
 * A mode needs only what sets it apart from its tool.
 *
 * @typedef {object} Tool
 * @property {string} id
 * @property {string} name - The key of its name in constants/strings.
 * @property {string} [icon] - A glyph of scripts/art/icons.txt. A mode without one is a text button.
 * @property {string | ((project) => [string, object?])} hint - A string's key, or a key and values.
 * @property {object} [settings] - The zustand store that holds its settings.
 * @property {Tool[]} [modes] - The first is the default.
 * @property {string} [modeKey] - The field of `settings` that holds the chosen mode's id.
 * @property {(project) => object[]} targets - The objects that it can touch.
 * @property {Function} gesture - From `(stage, pointer, hit)` to null or a gesture for toolDriver.js.
 * @property {Function} [hover] - Takes the same, and shows what a press would touch.
 * @property {boolean} [mirrors] - Whether it obeys Mirror, so that the planes are shown.
 * @property {() => void} [enter] - Runs when it is chosen.
 * @property {boolean} [hasModeBar] - Whether its modes stand beside the rail, to leave the bar to them.
 * @property {Function} [Options] - Its part of the bar under the viewport.
 * @property {Function} [LastOptions] - A part that follows those of its modes.
 * @property {Function} [Reminders] - The settings that are changing its result, over the bar.
 * @property {Function} [Overlay] - What it adds to the viewport.
 * @property {object} [layout] - For a tool with too many controls for the bar: a tablet's
 *   `SidePanel`, a phone's `Rail` and `SecondRail`, and a `Canvas` that can take the viewport's
 *   place. Every component gets `stage`.
 */

export function modeOf({ modes, settings, modeKey }) {
    if (modes === undefined) return null;
    return modes.find(({ id }) => id === settings.getState()[modeKey]) ?? modes[0];
}

export function chooseMode({ settings, modeKey }, mode) {
    settings.setState({ [modeKey]: mode.id });
    mode.enter?.();
}

/**
 * A tool and its chosen modes, outermost first, as one. The innermost describes it, and the
 * outermost that has a `gesture` takes the pointer, so that a tool can wrap those of its modes.
 */
export function combine(levels) {
    const outermost = (field) => levels.find((level) => level[field])?.[field];
    const { name, icon } = levels.filter((level) => level.icon).pop();
    return {
        levels,
        name,
        icon,
        hint: levels.filter((level) => level.hint).pop().hint,
        mirrors: levels.reduce((outer, { mirrors }) => mirrors ?? outer, false),
        targets: outermost('targets'),
        gesture: outermost('gesture'),
        hover: outermost('hover'),
        layout: outermost('layout'),
    };
}

/** Every way to hold a tool: the lists of levels from it to each of its innermost modes. */
export const levelsOf = (tool) =>
    tool.modes?.flatMap(levelsOf).map((inner) => [tool, ...inner]) ?? [[tool]];
