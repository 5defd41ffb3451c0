import Ban from 'lucide-react-native/icons/ban';
import Gavel from 'lucide-react-native/icons/gavel';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useSession } from '../../context/SessionContext';
import { openScreen } from '../../services/navigation';
import ListRow from '../ListRow';
import SectionHeading from '../SectionHeading';
import PrivacySwitch from './PrivacySwitch';

const SIGN_OUT_QUESTION = {
    title: 'Sign out?',
    message: 'Your tickets leave this phone until you sign in again.',
    confirmLabel: 'Sign out',
};

export default function AccountLinks({ user }) {
    const { signOut } = useSession();
    const confirm = useConfirm();

    return (
        <View>
            <SectionHeading title="Account" />
            <PrivacySwitch user={user} />
            <ListRow icon={Ban} title="Blocked people" onPress={() => openScreen('Blocked')} />
            <ListRow
                icon={Store}
                title="Add your venue"
                subtitle="Take reservations and sell tickets. Free to start."
                onPress={() => openScreen('NewVenue')}
            />
            {user.isOperator && (
                <ListRow
                    icon={Gavel}
                    title="Operator"
                    subtitle="Claims, venues and reports"
                    onPress={() => openScreen('Operator')}
                />
            )}
            <ListRow
                icon={LogOut}
                title="Sign out"
                subtitle={user.email ?? user.phone}
                onPress={async () => (await confirm(SIGN_OUT_QUESTION)) && signOut()}
            />
            <ListRow
                icon={UserRoundX}
                title="Delete account"
                color="danger"
                divider={false}
                onPress={() => openScreen('DeleteAccount')}
            />
        </View>
    );
}
