import { PortalProvider } from '@gorhom/portal';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import BackButton from '../components/BackButton';
import Banner from '../components/Banner';
import Dialog from '../components/Dialog';
import ErrorBoundary from '../components/ErrorBoundary';
import { CoverContext } from '../context/CoverContext';
import { layout } from '../styles';

/**
 * What floats over a stack screen. Each screen has its own, so a sheet waits beneath the sign-in screen with
 * its form intact, and a banner shows above a native modal, which would cover one drawn at the root.
 */
export default function ScreenLayers({ canGoBack, children }) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const [openSheets, setOpenSheets] = useState(0);
    const isCovered = openSheets > 0;

    const cover = useCallback(() => {
        setOpenSheets((count) => count + 1);
        return () => setOpenSheets((count) => count - 1);
    }, []);

    // A swipe from the edge would take the screen away, and with it whatever was typed in the sheet.
    useEffect(() => {
        if (!isCovered || Platform.OS !== 'ios') return undefined;
        navigation.setOptions({ gestureEnabled: false });
        return () => navigation.setOptions({ gestureEnabled: true });
    }, [isCovered, navigation]);

    return (
        <>
            <ErrorBoundary escape={canGoBack && <BackButton />}>
                <CoverContext value={cover}>
                    {/* A sheet hides its siblings from VoiceOver, and the banner must not be one. */}
                    <View collapsable={false} style={layout.fill}>
                        <PortalProvider>
                            {/* TalkBack knows nothing of modal views, and would read on beneath a sheet. */}
                            <View
                                collapsable={false}
                                importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
                                style={layout.fill}
                            >
                                {children}
                            </View>
                        </PortalProvider>
                    </View>
                </CoverContext>
            </ErrorBoundary>
            {isFocused && <Banner />}
            {isFocused && <Dialog />}
        </>
    );
}
