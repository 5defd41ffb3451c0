import CalendarX from 'lucide-react-native/icons/calendar-x';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { View } from 'react-native';
import ActionBar from '../components/ActionBar';
import Form from '../components/Form';
import FormField from '../components/FormField';
import ListRow from '../components/ListRow';
import MemberScreen from '../components/MemberScreen';
import Screen from '../components/Screen';
import SubmitButton from '../components/SubmitButton';
import SwitchRow from '../components/SwitchRow';
import { useConfirm } from '../context/DialogContext';
import { useDeleteAccount } from '../hooks/useAccount';

const TITLE = 'Delete account';
const LAST_QUESTION = {
    title: 'Delete your account for good?',
    message: "This can't be undone.",
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
    destructive: true,
};

const CONSEQUENCES = [
    {
        icon: UserRoundX,
        title: 'Your profile is removed',
        subtitle: 'So are your follows, saves, plans, comments and door roles.',
    },
    { icon: CalendarX, title: 'Upcoming reservations are cancelled', subtitle: 'Each venue is told.' },
    {
        icon: Ticket,
        title: 'You lose your tickets',
        subtitle: 'They are not refunded. Venues keep a record without your name.',
    },
];
const FOR_OWNERS = {
    icon: Store,
    title: 'Your venues are unlisted',
    subtitle: 'Settle their upcoming reservations and sold tickets first.',
};

export default function DeleteAccountScreen({ navigation }) {
    const confirm = useConfirm();
    const deletion = useDeleteAccount();

    async function handleSubmit(choices) {
        if (!(await confirm(LAST_QUESTION))) return;
        await deletion.mutateAsync(choices);
        navigation.goBack();
    }

    const footer = (
        <ActionBar>
            <SubmitButton title="Delete my account" variant="danger" />
        </ActionBar>
    );

    return (
        <MemberScreen title={TITLE}>
            {(user) => (
                <Form initialValues={{ deleteReviews: false }} guard={false} onSubmit={handleSubmit}>
                    <Screen title={TITLE} subtitle={user.email ?? user.phone} footer={footer}>
                        <View>
                            {CONSEQUENCES.concat(user.role === 'business' ? FOR_OWNERS : []).map((row) => (
                                <ListRow key={row.title} {...row} />
                            ))}
                        </View>
                        <FormField
                            name="deleteReviews"
                            as={SwitchRow}
                            label="Delete my reviews too"
                            hint="Otherwise they stay, without your name."
                        />
                    </Screen>
                </Form>
            )}
        </MemberScreen>
    );
}
