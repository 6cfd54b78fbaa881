import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack`, ahead of navigation, for as long as it is not null. */
export function useBackButton(onBack) {
    useEffect(() => {
        if (Platform.OS !== 'android' || onBack === null) return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);
}
