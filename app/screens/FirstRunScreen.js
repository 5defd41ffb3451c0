import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CityChooser from '../components/city/CityChooser';
import Note from '../components/Note';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { useConfig } from '../hooks/useConfig';
import { space } from '../styles';

export default function FirstRunScreen() {
    const { top } = useSafeAreaInsets();
    const { demo } = useConfig();

    return (
        <Screen>
            <View style={[styles.intro, { marginTop: top }]}>
                <Image source={require('../assets/mark.png')} accessibilityLabel="" alt="" style={styles.mark} />
                <Text variant="display" role="heading" center>
                    Where are you going out?
                </Text>
                <Text variant="large" color="secondary" center>
                    Find a place, reserve a table or get tickets. You need no account to look around.
                </Text>
            </View>
            <CityChooser />
            {demo && <Note>This is a demo. No booking or payment is real.</Note>}
        </Screen>
    );
}

const styles = StyleSheet.create({
    intro: { alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
    mark: { width: 160, height: 160, marginBottom: -space.lg },
});
