import { useState } from 'react';

import { isSoundSetting, useRenderStore } from '../../data/store/renderStore.js';
import { parseNumber } from '../../engine/parseNumber.js';
import { parseHex, toHex } from '../../engine/project/colour.js';

const read = (key, text) => (key === 'colour' ? parseHex(text) : parseNumber(text));

const write = (key, value) => (key === 'colour' ? toHex(value).toUpperCase() : String(value));

/** The remembered `settings`, with what is being typed. Only sound text reaches the settings. */
export function useTypedSettings(onChange) {
    const settings = useRenderStore();
    const [typed, setTyped] = useState({});
    const isWrong = (key) =>
        typed[key] !== undefined && !isSoundSetting(key, read(key, typed[key]));
    const sizeKeys = settings.kind === 'still' ? ['width', 'height'] : ['size', 'frames'];
    return {
        settings,
        isWrong,
        sizeKeys,
        isSound: !sizeKeys.some(isWrong) && (settings.transparent || !isWrong('colour')),
        textOf: (key) => typed[key] ?? write(key, settings[key]),
        type(key, text) {
            onChange();
            setTyped({ ...typed, [key]: text });
            const value = read(key, text);
            if (isSoundSetting(key, value)) useRenderStore.setState({ [key]: value });
        },
        choose(key, value) {
            onChange();
            setTyped({ ...typed, [key]: undefined });
            useRenderStore.setState({ [key]: value });
        },
    };
}
