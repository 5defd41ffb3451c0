import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles';
import { mapColors } from '../../styles/map';
import IconButton from '../IconButton';

export default function MapButtons({ onZoom, onLocate }) {
    return (
        <View style={styles.buttons}>
            <IconButton icon={LocateFixed} label="Locate me" color="link" onPress={onLocate} style={styles.button} />
            <IconButton icon={Plus} label="Zoom in" onPress={() => onZoom(2)} style={styles.button} />
            <IconButton icon={Minus} label="Zoom out" onPress={() => onZoom(0.5)} style={styles.button} />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { position: 'absolute', top: space.md, right: space.md, gap: space.sm },
    button: { borderColor: colors.chipBorder, backgroundColor: colors.card, boxShadow: mapColors.shadow },
});
