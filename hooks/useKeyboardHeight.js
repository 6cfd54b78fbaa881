import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** How much of the window the on-screen keyboard covers, in points. */
export function useKeyboardHeight() {
    const [height, setHeight] = useState(0);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', (event) =>
                setHeight(event.endCoordinates.height),
            ),
            Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);
    return height;
}
