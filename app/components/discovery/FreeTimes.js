import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, sizes, space } from '../../styles';
import { formatTime } from '../../utils/time';
import Tappable from '../Tappable';
import Text from '../Text';

/** A place's nearest free times. Each opens the Reserve sheet filled in. */
export default function FreeTimes({ place, partySize }) {
    const navigation = useNavigation();
    return (
        <View style={layout.wrap}>
            {place.freeTimes.map(({ date, time }) => (
                <Tappable
                    key={time}
                    label={`Reserve ${formatTime(time)} at ${place.name}`}
                    onPress={() => navigation.navigate('Reserve', { venueId: place.id, date, time, partySize })}
                    style={[layout.center, styles.time]}
                >
                    <Text bold>{formatTime(time)}</Text>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    time: {
        minHeight: sizes.touch,
        flexGrow: 1,
        maxWidth: 96,
        paddingHorizontal: space.sm,
        borderRadius: radii.slot,
        backgroundColor: colors.primary,
    },
});
