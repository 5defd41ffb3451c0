import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import GestureRoot from './components/GestureRoot';
import { BannerProvider } from './context/BannerContext';
import { CityProvider } from './context/CityContext';
import { DialogProvider } from './context/DialogContext';
import { SessionProvider } from './context/SessionContext';
// Loaded now, not at its first use: in a browser it must hear Back before the navigator does.
import './hooks/useSystemBack';
import RootNavigator from './navigation/RootNavigator';
import { watchConnection } from './services/connection';
import { useFontsSettled } from './services/fonts';
import { persistOptions, queryClient } from './services/queryClient';
import { colors, sizes } from './styles';

/** `initialState` is a navigation state to start from, in place of the link that opened the app. */
export default function App({ initialState }) {
    const areFontsSettled = useFontsSettled();
    useEffect(watchConnection, []);

    if (!areFontsSettled) return null;

    return (
        <GestureRoot style={styles.window}>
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
        </GestureRoot>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1, alignItems: 'center', backgroundColor: colors.window },
    column: { flex: 1, width: '100%', maxWidth: sizes.column, overflow: 'hidden', backgroundColor: colors.ground },
});
