import { View } from 'react-native';
import { layout } from '../../styles';
import Rating from '../places/Rating';
import Text from '../Text';

export default function PlaceTitle({ place }) {
    return (
        <View style={layout.between}>
            <Text variant="name" numberOfLines={2} style={layout.shrink}>
                {place.name}
            </Text>
            {place.ratingCount > 0 && <Rating average={place.ratingAvg} count={place.ratingCount} />}
        </View>
    );
}
