import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSaves } from '../../hooks/useMarks';
import { useFollows } from '../../hooks/usePeople';
import { layout, space } from '../../styles';
import Button from '../Button';
import AchievementGrid from './AchievementGrid';
import FollowCounts from './FollowCounts';
import PlansShelf from './PlansShelf';
import RequestRow from './RequestRow';
import SavedRow from './SavedRow';
import Shelf from './Shelf';

export default function ProfileSocial({ user }) {
    const navigation = useNavigation();
    const saves = useSaves();
    const requests = useFollows('requests', { enabled: user.followRequestCount > 0 });
    const openFollows = (list) => navigation.navigate('Follows', { list });
    const shortcut = (title, screen) => (
        <Button
            variant="secondary"
            small
            title={title}
            onPress={() => navigation.navigate(screen)}
            style={styles.action}
        />
    );

    return (
        <>
            <FollowCounts person={user} onOpen={openFollows} />
            <View style={[layout.wrap, styles.actions]}>
                {shortcut('Edit profile', 'EditProfile')}
                {shortcut('Find people', 'FindPeople')}
            </View>
            {user.followRequestCount > 0 && (
                <Shelf
                    title="Follow requests"
                    query={requests}
                    renderRow={(person) => <RequestRow person={person} />}
                    onSeeAll={() => openFollows('requests')}
                />
            )}
            <PlansShelf userId={user.id} title="Your plans" empty="Tap “I'm going” on a place or an event." />
            {user.followingCount > 0 && (
                <PlansShelf title="Friends' plans" empty="Nobody you follow has anything planned." />
            )}
            <Shelf
                title="Saved"
                query={saves}
                empty="Tap the heart on a place or an event to keep it here."
                renderRow={(target) => <SavedRow target={target} />}
                onSeeAll={() => navigation.navigate('Saved')}
            />
            <AchievementGrid achievements={user.achievements} withGoals />
        </>
    );
}

const styles = StyleSheet.create({
    actions: { gap: space.md },
    action: { flexGrow: 1, flexBasis: '45%' },
});
