import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import { BannerProvider } from './context/BannerContext';
import { CityProvider } from './context/CityContext';
import { DialogProvider } from './context/DialogContext';
import { SessionProvider } from './context/SessionContext';
import RootNavigator from './navigation/RootNavigator';
import { watchConnection } from './services/connection';
import { persistOptions, queryClient } from './services/queryClient';
import { colors, sizes } from './styles';

/** `initialState` is a navigation state to start from, in place of the link that opened the app. */
export default function App({ initialState }) {
    const [fontsLoaded, fontsError] = useFonts({ Montserrat_600SemiBold, Montserrat_700Bold });
    useEffect(watchConnection, []);

    // A browser swaps a late font in by itself; a phone would keep the fallback.
    if (!fontsLoaded && !fontsError && Platform.OS !== 'web') return null;

    return (
        <GestureHandlerRootView style={styles.window}>
            <StatusBar style="light" />
            <View style={styles.column}>
                <SafeAreaProvider>
                    <ErrorBoundary>
                        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                            <SessionProvider>
                                <CityProvider>
                                    <BannerProvider>
                                        <DialogProvider>
                                            <RootNavigator initialState={initialState} />
                                        </DialogProvider>
                                    </BannerProvider>
                                </CityProvider>
                            </SessionProvider>
                        </PersistQueryClientProvider>
                    </ErrorBoundary>
                </SafeAreaProvider>
            </View>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1, alignItems: 'center', backgroundColor: colors.window },
    column: { flex: 1, width: '100%', maxWidth: sizes.column, overflow: 'hidden', backgroundColor: colors.ground },
});
