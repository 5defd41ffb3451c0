import AccountLinks from '../components/accounts/AccountLinks';
import NoticesButton from '../components/accounts/NoticesButton';
import ProfileHeading from '../components/accounts/ProfileHeading';
import DoorInvitations from '../components/door/DoorInvitations';
import MemberScreen from '../components/MemberScreen';
import Screen from '../components/Screen';
import ProfileSocial from '../components/social/ProfileSocial';

const INVITATION = {
    title: 'Make it yours',
    message: 'Save places, follow friends, reserve tables and keep your tickets. Or add your own venue, free.',
};

export default function ProfileScreen() {
    return (
        <MemberScreen title="Profile" invitation={INVITATION}>
            {(user) => (
                <Screen title="Profile" right={<NoticesButton />}>
                    <ProfileHeading person={user} />
                    <DoorInvitations />
                    <ProfileSocial user={user} />
                    <AccountLinks user={user} />
                </Screen>
            )}
        </MemberScreen>
    );
}
