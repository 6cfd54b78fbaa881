import { Platform } from 'react-native';

import TextField from './TextField.js';

// The number pads of iOS have no minus sign.
const SIGNED_KEYPAD = Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'default',
});

/** A TextField with a number keypad. Its value is text, for engine/parseNumber.js to read. */
export default function NumberField({ signed, ...field }) {
    return (
        <TextField
            keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
            selectTextOnFocus
            {...field}
        />
    );
}
