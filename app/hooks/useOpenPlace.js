import { useNavigation } from '@react-navigation/native';
import { queryClient } from '../services/queryClient';

/** Opens a place from its card. The place's screen draws the card's facts while the rest loads. */
export function useOpenPlace() {
    const navigation = useNavigation();
    return (place) => {
        queryClient.setQueryData(['placeCard', place.id], place);
        navigation.navigate('Place', { id: place.id });
    };
}
