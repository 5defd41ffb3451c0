import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useDecideClaim, usePendingClaims } from '../../hooks/useModeration';
import { openScreen } from '../../services/navigation';
import { layout, space } from '../../styles';
import { formatAgo } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Button from '../Button';
import Card from '../Card';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import PagedList from '../PagedList';
import Text from '../Text';

export default function ClaimQueue() {
    return (
        <PagedList
            query={usePendingClaims()}
            gap={space.md}
            renderItem={({ item }) => <ClaimCard key={item.id} claim={item} />}
            empty={<EmptyState icon={BadgeCheck} title="No claims to check" message="New ones appear here." />}
        />
    );
}

function ClaimCard({ claim }) {
    const decide = useDecideClaim(claim.id);
    const confirm = useConfirm();
    const pending = decide.isPending ? decide.variables : null;

    async function handleApprove() {
        const title = `Hand ${claim.venueName} to ${claim.displayName}?`;
        const message = 'They will be able to edit the place and see its reservations.';
        if (await confirm({ title, message, confirmLabel: 'Hand it over' })) decide.mutate('approve');
    }

    return (
        <Card>
            <ListRow
                title={claim.venueName}
                subtitle={joinFacts(claim.venueAddress, claim.venuePhone)}
                onPress={() => openScreen('Place', { id: claim.venueId })}
            />
            <Text variant="meta" selectable>
                {joinFacts(claim.displayName, claim.email, claim.phone, formatAgo(claim.createdAt))}
            </Text>
            <Text selectable>{claim.evidence}</Text>
            <View style={layout.row}>
                <Button
                    small
                    title="Decline"
                    variant="secondary"
                    busy={pending === 'decline'}
                    onPress={() => decide.mutate('decline')}
                    style={layout.fill}
                />
                <Button
                    small
                    title="Approve"
                    busy={pending === 'approve'}
                    onPress={handleApprove}
                    style={layout.fill}
                />
            </View>
        </Card>
    );
}
