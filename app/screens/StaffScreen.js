import { staffInvitation } from '@city-plans/rules/door/schemas.js';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import Avatar from '../components/Avatar';
import OwnedVenue from '../components/business/OwnedVenue';
import EmptyState from '../components/EmptyState';
import Form from '../components/Form';
import FormField from '../components/FormField';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import SubmitButton from '../components/SubmitButton';
import Text from '../components/Text';
import { useConfirm } from '../context/DialogContext';
import { useInviteStaff, useRemoveStaff, useStaff } from '../hooks/useStaff';
import { joinFacts } from '../utils/words';

export default function StaffScreen({ route }) {
    return (
        <OwnedVenue venueId={route.params.venueId} title="Door staff">
            {(venue) => <StaffList venue={venue} />}
        </OwnedVenue>
    );
}

function StaffList({ venue }) {
    const staff = useStaff(venue.id);
    const invite = useInviteStaff(venue.id);
    const remove = useRemoveStaff();
    const confirm = useConfirm();

    async function handleInvite(invitation, { resetForm }) {
        await invite.mutateAsync(invitation);
        resetForm();
    }

    async function handleRemove({ id, person }) {
        const title = `Remove ${person.displayName}?`;
        const message = 'They will no longer be able to scan your tickets.';
        if (await confirm({ title, message, confirmLabel: 'Remove', destructive: true })) remove.mutate(id);
    }

    const renderMember = (member) => (
        <ListRow
            key={member.id}
            left={<Avatar person={member.person} />}
            title={member.person.displayName}
            subtitle={joinFacts(`@${member.person.handle}`, member.status === 'invited' ? 'Invited' : 'Can scan')}
            right={
                <IconButton
                    icon={UserRoundMinus}
                    label={`Remove ${member.person.displayName}`}
                    onPress={() => handleRemove(member)}
                />
            }
        />
    );

    return (
        <Screen title="Door staff" subtitle={venue.name}>
            <Text color="secondary">They can scan your tickets, and nothing else.</Text>
            <Form
                initialValues={{ handle: '' }}
                schema={staffInvitation}
                onSubmit={handleInvite}
                validateOnBlur={false}
            >
                <FormField
                    name="handle"
                    label="Handle"
                    placeholder="@name"
                    hint="It is under their name on their Profile."
                    autoCapitalize="none"
                    autoCorrect={false}
                    last
                />
                <SubmitButton title="Invite" />
            </Form>
            <QueryState query={staff} compact>
                {({ items }) =>
                    items.length > 0 ? (
                        <View>{items.map(renderMember)}</View>
                    ) : (
                        <EmptyState
                            compact
                            icon={Users}
                            title="No door staff yet"
                            message="Invite someone by their handle."
                        />
                    )
                }
            </QueryState>
        </Screen>
    );
}
