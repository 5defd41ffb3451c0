import { PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import BackButton from '../components/BackButton';
import Banner from '../components/Banner';
import Dialog from '../components/Dialog';
import ErrorBoundary from '../components/ErrorBoundary';

/**
 * What floats over a stack screen. Each screen has its own, so a sheet waits beneath the sign-in screen with
 * its form intact, and a banner shows above a native modal, which would cover one drawn at the root.
 */
export default function ScreenLayers({ canGoBack, children }) {
    const isFocused = useIsFocused();
    return (
        <>
            <ErrorBoundary escape={canGoBack && <BackButton />}>
                <PortalProvider>{children}</PortalProvider>
            </ErrorBoundary>
            {isFocused && <Banner />}
            {isFocused && <Dialog />}
        </>
    );
}
