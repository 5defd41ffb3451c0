import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet } from 'react-native';
import { useCity } from '../../context/CityContext';
import { openScreen } from '../../services/navigation';
import Chip from '../Chip';

export default function CityChip() {
    const { city, position } = useCity();
    return (
        <Chip
            title={city.name}
            label={`${city.name}, change city`}
            icon={position ? Navigation : MapPin}
            onPress={() => openScreen('City')}
            style={styles.chip}
        />
    );
}

const styles = StyleSheet.create({
    chip: { maxWidth: '45%' },
});
