import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { logger } from '../../services/logger';
import { prepareQrReader } from '../../services/qrReader';
import { colors, radii } from '../../styles';
import EmptyState from '../EmptyState';
import PermissionPrompt from '../PermissionPrompt';

const QR_ONLY = { barcodeTypes: ['qr'] };

export default function ScannerCamera({ onCode }) {
    const [permission, requestPermission, readPermission] = useCameraPermissions();
    const [isReady, setReady] = useState(false);
    const isFocused = useIsFocused();

    useEffect(() => {
        prepareQrReader().then(() => setReady(true), logger.warn);
    }, []);

    // The hook reads the permission once, and Android keeps the app running while it is granted in Settings.
    useEffect(() => focusManager.subscribe((focused) => focused && readPermission()), [readPermission]);

    if (permission?.status === 'denied') {
        const message = 'The scanner needs the camera. You can still type a code below.';
        return <PermissionPrompt compact icon={Camera} title="The camera is off" message={message} />;
    }
    if (permission && !permission.granted) {
        return (
            <EmptyState
                compact
                icon={Camera}
                title="Scan with the camera"
                message="Point it at the QR code on a guest's ticket."
                action="Turn on the camera"
                onAction={requestPermission}
            />
        );
    }
    return (
        <View style={styles.frame}>
            {permission && isReady && isFocused && (
                <CameraView
                    style={StyleSheet.absoluteFill}
                    facing="back"
                    barcodeScannerSettings={QR_ONLY}
                    onBarcodeScanned={({ data }) => onCode(data)}
                />
            )}
            <View style={styles.target} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        aspectRatio: 4 / 3,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.black,
    },
    target: { height: '75%', aspectRatio: 1, borderWidth: 3, borderRadius: radii.card, borderColor: colors.rule },
});
