import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextScale';
import { layout } from '../../styles';
import Text from '../Text';

/** A card's name with `children`, a rating or a price, beside it. With large text they go under it. */
export default function CardTitle({ title, children }) {
    const isLarge = useIsLargeText();
    return (
        <View style={isLarge ? layout.wrap : layout.between}>
            <Text variant="name" numberOfLines={isLarge ? 4 : 2} style={layout.shrink}>
                {title}
            </Text>
            {children}
        </View>
    );
}
