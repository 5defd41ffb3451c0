import { useNavigation } from '@react-navigation/native';
import { recordTap } from './useInteractions';

/** The handler for a press on a post's card, which its metrics count as a tap. */
export function useOpenPost(id) {
    const navigation = useNavigation();
    return () => {
        recordTap(id);
        navigation.navigate('Post', { id });
    };
}
