import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { radii } from '../../styles';
import ListRow from '../ListRow';
import Picture from '../media/Picture';

/** A place or a post in a list of saved items or plans. */
export default function TargetRow({ target, subtitle, right }) {
    const navigation = useNavigation();
    const { targetType, targetId, venueId, title, cover, category } = target;
    return (
        <ListRow
            title={title}
            subtitle={subtitle}
            lines={2}
            left={<Picture media={cover} category={category} seed={venueId} size="thumb" style={styles.picture} />}
            right={right}
            onPress={() => navigation.push(targetType === 'venue' ? 'Place' : 'Post', { id: targetId })}
        />
    );
}

const styles = StyleSheet.create({
    picture: { width: 56, height: 56, borderRadius: radii.slot },
});
