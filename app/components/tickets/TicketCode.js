import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { brightenScreen } from '../../services/brightness';
import { useStayAwake } from '../../services/stayAwake';
import { colors, radii } from '../../styles';

// A 32-character token makes a code 29 modules wide, and readers want four more of white on each side.
const MODULES = 29;
const MARGIN = 4;

export default function TicketCode({ token }) {
    const { width } = useWindowDimensions();
    const module = width < 340 ? 6 : 7;
    useFocusEffect(brightenScreen);
    useStayAwake();

    return (
        <View role="img" accessible aria-label="Ticket QR code" style={[styles.paper, { padding: MARGIN * module }]}>
            <QRCode value={token} size={MODULES * module} color={colors.black} backgroundColor={colors.white} />
        </View>
    );
}

const styles = StyleSheet.create({
    paper: { alignSelf: 'center', borderRadius: radii.panel, backgroundColor: colors.white },
});
