import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

// A setting that cannot be stored still holds until the app closes, and is no one's work.
const ignore = () => null;

/** A storage for zustand's `persist`. It is for small settings only. */
export const settingsStorage = createJSONStorage(() => ({
    getItem: (name) => AsyncStorage.getItem(name).catch(ignore),
    setItem: (name, text) => AsyncStorage.setItem(name, text).catch(ignore),
    removeItem: (name) => AsyncStorage.removeItem(name).catch(ignore),
}));
