import { isSoundSetting, RENDER_RANGES, useRenderStore } from '../../data/store/renderStore.js';
import { parseNumber } from '../../engine/parseNumber.js';
import { parseHex, toHex } from '../../engine/project/colour.js';
import { Refusal } from '../../engine/Refusal.js';
import { useCommittedText } from '../../hooks/useCommittedText.js';

function read(key, text) {
    const value = key === 'colour' ? parseHex(text) : parseNumber(text);
    if (isSoundSetting(key, value)) return value;
    throw new Refusal(key === 'colour' ? 'render.notHex' : 'render.outOfRange', RENDER_RANGES[key]);
}

const write = (key, value) => (key === 'colour' ? toHex(value).toUpperCase() : String(value));

function useSettingField(key, onChange) {
    const stored = useRenderStore((settings) => settings[key]);
    const check = (text) => read(key, text);
    const commit = (text) => useRenderStore.setState({ [key]: check(text) });
    const field = useCommittedText(write(key, stored), commit, check);
    function onChangeText(text) {
        onChange();
        field.onChangeText(text);
    }
    return { ...field, onChangeText };
}

/** The `fields`' props, and the `settings` as they would be if the sound entries were taken. */
export function useTypedSettings(onChange) {
    const settings = { ...useRenderStore() };
    const fields = {
        width: useSettingField('width', onChange),
        height: useSettingField('height', onChange),
        size: useSettingField('size', onChange),
        frames: useSettingField('frames', onChange),
        colour: useSettingField('colour', onChange),
    };
    const isSound = (key) => !fields[key].error;
    for (const key of Object.keys(fields).filter(isSound)) {
        settings[key] = read(key, fields[key].value);
    }
    const sizeKeys = settings.kind === 'still' ? ['width', 'height'] : ['size', 'frames'];
    return {
        settings,
        fields,
        sizeKeys,
        isSound: sizeKeys.every(isSound) && (settings.transparent || isSound('colour')),
        choose(key, value) {
            onChange();
            // Takes the place of a refused entry, even if the setting stays the same.
            fields[key]?.onChangeText(write(key, value));
            useRenderStore.setState({ [key]: value });
        },
    };
}
