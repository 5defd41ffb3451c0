import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import EmptyState from '../components/EmptyState';
import MemberScreen from '../components/MemberScreen';
import ReportQueue from '../components/moderation/ReportQueue';
import VenueVerification from '../components/moderation/VenueVerification';
import ClaimQueue from '../components/places/ClaimQueue';
import Screen from '../components/Screen';
import Segments from '../components/Segments';

const TITLE = 'Operator';
const QUEUES = [
    { value: 'reports', label: 'Reports', Queue: ReportQueue },
    { value: 'claims', label: 'Claims', Queue: ClaimQueue },
    { value: 'venues', label: 'Venues', Queue: VenueVerification },
];

export default function OperatorScreen() {
    const [shown, setShown] = useState('reports');
    const { Queue } = QUEUES.find((queue) => queue.value === shown);

    return (
        <MemberScreen title={TITLE}>
            {({ isOperator }) => (
                <Screen title={TITLE} scroll={false}>
                    {isOperator ? (
                        <>
                            <Segments options={QUEUES} value={shown} onChange={setShown} />
                            <Queue />
                        </>
                    ) : (
                        <EmptyState
                            icon={Lock}
                            title="For operators only"
                            message="Your account is not an operator's."
                        />
                    )}
                </Screen>
            )}
        </MemberScreen>
    );
}
