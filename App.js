import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import GuardedRoot from './components/GuardedRoot';
import ToastHost from './components/ToastHost.js';
import TooltipHost from './components/TooltipHost.js';
import { i18n, INK, PIXEL_FONT } from './constants/index.js';
import EditorScreen from './screens/EditorScreen.js';
import ExportScreen from './screens/ExportScreen.js';
import ProjectsScreen from './screens/ProjectsScreen.js';
import RenderScreen from './screens/RenderScreen.js';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: INK.night } };
// A swipe from the edge must orbit the model, not leave the screen.
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false, animation: 'none' };
const KEEP_PAGE_TITLE = { enabled: false };

export default function App() {
    const [fontLoaded, fontError] = useFonts({ [PIXEL_FONT]: PressStart2P_400Regular });
    if (!fontLoaded && !fontError) return null;

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar hidden style="light" />
            <NavigationBar hidden />
            <I18nextProvider i18n={i18n}>
                <SafeAreaProvider>
                    <GuardedRoot>
                        <ActionSheetProvider
                            useCustomActionSheet
                            useNativeDriver={Platform.OS !== 'web'}
                        >
                            <NavigationContainer
                                theme={THEME}
                                documentTitle={KEEP_PAGE_TITLE}
                                onReady={SplashScreen.hide}
                            >
                                <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                                    <Stack.Screen name="Projects" component={ProjectsScreen} />
                                    <Stack.Screen name="Editor" component={EditorScreen} />
                                    <Stack.Screen name="Export" component={ExportScreen} />
                                    <Stack.Screen name="Render" component={RenderScreen} />
                                </Stack.Navigator>
                            </NavigationContainer>
                        </ActionSheetProvider>
                        <ToastHost />
                        <TooltipHost />
                    </GuardedRoot>
                </SafeAreaProvider>
            </I18nextProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: INK.night },
});
