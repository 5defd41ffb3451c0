import Pencil from 'lucide-react-native/icons/pencil';
import AccountLinks from '../components/accounts/AccountLinks';
import NoticesButton from '../components/accounts/NoticesButton';
import ProfileHeading from '../components/accounts/ProfileHeading';
import DoorInvitations from '../components/door/DoorInvitations';
import IconButton from '../components/IconButton';
import MemberScreen from '../components/MemberScreen';
import Screen from '../components/Screen';
import ProfileSocial from '../components/social/ProfileSocial';

const INVITATION = {
    title: 'Make it yours',
    message: 'Save places, follow friends, reserve tables and keep your tickets. Or add your own venue, free.',
};

export default function ProfileScreen({ navigation }) {
    return (
        <MemberScreen title="Profile" invitation={INVITATION}>
            {(user) => (
                <Screen title="Profile" right={<NoticesButton />}>
                    <ProfileHeading
                        person={user}
                        right={
                            <IconButton
                                icon={Pencil}
                                label="Edit profile"
                                onPress={() => navigation.navigate('EditProfile')}
                            />
                        }
                    />
                    <DoorInvitations />
                    <ProfileSocial user={user} />
                    <AccountLinks user={user} />
                </Screen>
            )}
        </MemberScreen>
    );
}
