import { findCity } from '@city-plans/rules/cities/index.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import AccountLinks from '../components/accounts/AccountLinks';
import NoticesButton from '../components/accounts/NoticesButton';
import Avatar from '../components/Avatar';
import DoorInvitations from '../components/door/DoorInvitations';
import IconButton from '../components/IconButton';
import MemberScreen from '../components/MemberScreen';
import Screen from '../components/Screen';
import ProfileSocial from '../components/social/ProfileSocial';
import Text from '../components/Text';
import { layout, space } from '../styles';
import { joinFacts } from '../utils/words';

const INVITATION = {
    title: 'Make it yours',
    message: 'Save places, follow friends, reserve tables and keep your tickets. Or add your own venue, free.',
};

export default function ProfileScreen({ navigation }) {
    return (
        <MemberScreen title="Profile" invitation={INVITATION}>
            {(user) => (
                <Screen title="Profile" right={<NoticesButton />}>
                    <View style={styles.identity}>
                        <Avatar person={user} size={72} />
                        <View style={layout.fill}>
                            <Text variant="title">{user.displayName}</Text>
                            <Text variant="meta">{joinFacts(`@${user.handle}`, findCity(user.city)?.name)}</Text>
                        </View>
                        <IconButton icon={Pencil} label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
                    </View>
                    {user.bio ? <Text>{user.bio}</Text> : null}
                    <DoorInvitations />
                    <ProfileSocial user={user} />
                    <AccountLinks user={user} />
                </Screen>
            )}
        </MemberScreen>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
