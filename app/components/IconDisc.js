import { View } from 'react-native';
import { colors, layout, radii } from '../styles';

export default function IconDisc({ icon: Icon, size = 32, color = 'link' }) {
    const disc = { width: size, height: size, borderRadius: radii.pill, backgroundColor: colors.chip };
    return (
        <View aria-hidden style={[layout.center, disc]}>
            <Icon size={size / 2} color={colors[color]} />
        </View>
    );
}
