import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles';
import { countOf } from '../../utils/words';
import Avatar from '../Avatar';
import Text from '../Text';

export default function FriendsGoing({ friends, count }) {
    if (!count) return null;
    const names = friends.map(({ displayName }) => displayName).join(', ');
    return (
        <View accessible role="img" aria-label={`${countOf(count, 'friend')} going: ${names}`} style={layout.row}>
            <View style={styles.faces}>
                {friends.map((friend) => (
                    <Avatar key={friend.id} person={friend} size={28} style={styles.face} />
                ))}
            </View>
            <Text variant="meta">{count} going</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    faces: { flexDirection: 'row', paddingLeft: space.sm },
    face: { marginLeft: -space.sm },
});
