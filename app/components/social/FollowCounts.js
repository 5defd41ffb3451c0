import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles';
import Panel from '../Panel';
import Text from '../Text';

/** With `onOpen(list)`, each count leads to its people. */
export default function FollowCounts({ person: { followerCount, followingCount }, onOpen }) {
    const counts = [
        { list: 'followers', count: followerCount, word: followerCount === 1 ? 'Follower' : 'Followers' },
        { list: 'following', count: followingCount, word: 'Following' },
    ];
    return (
        <View style={styles.counts}>
            {counts.map(({ list, count, word }) => (
                <Panel key={list} onPress={onOpen && (() => onOpen(list))} style={[layout.fill, styles.count]}>
                    <Text variant="title">{count}</Text>
                    <Text variant="meta">{word}</Text>
                </Panel>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    counts: { flexDirection: 'row', gap: space.md },
    count: { alignItems: 'center', gap: 0, padding: space.md },
});
