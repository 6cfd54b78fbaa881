// Stands in for expo-gl, which needs a GPU. Its context draws nothing and counts the calls made.
import { useEffect } from 'react';
import { View } from 'react-native';

export const glCalls = new Map();

const constants = new Map();

function call(name) {
    glCalls.set(name, (glCalls.get(name) ?? 0) + 1);
    return name === 'isContextLost' ? false : {};
}

const context = new Proxy(
    {},
    {
        get(_, name) {
            if (name === 'contextId') return 1;
            if (!/^[A-Z]/.test(name)) return () => call(name);
            if (!constants.has(name)) constants.set(name, constants.size + 1);
            return constants.get(name);
        },
    },
);

export const getWorkletContext = () => context;

export function GLView({ onContextCreate, ...view }) {
    // A surface is made once, whatever the later props.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    useEffect(() => void onContextCreate({ contextId: context.contextId }), []);
    return <View {...view} />;
}
