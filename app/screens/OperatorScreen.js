import Lock from 'lucide-react-native/icons/lock';
import EmptyState from '../components/EmptyState';
import MemberScreen from '../components/MemberScreen';
import ClaimQueue from '../components/moderation/ClaimQueue';
import ReportQueue from '../components/moderation/ReportQueue';
import VenueVerification from '../components/moderation/VenueVerification';
import Screen from '../components/Screen';
import Segments from '../components/Segments';

const TITLE = 'Operator';
const QUEUES = [
    { value: 'reports', label: 'Reports', Queue: ReportQueue },
    { value: 'claims', label: 'Claims', Queue: ClaimQueue },
    { value: 'venues', label: 'Venues', Queue: VenueVerification },
];

export default function OperatorScreen({ navigation, route }) {
    const { value, Queue } = QUEUES.find((queue) => queue.value === route.params?.queue) ?? QUEUES[0];

    return (
        <MemberScreen title={TITLE}>
            {({ isOperator }) => (
                <Screen title={TITLE} scroll={false}>
                    {isOperator ? (
                        <>
                            <Segments
                                options={QUEUES}
                                value={value}
                                onChange={(queue) => navigation.setParams({ queue })}
                            />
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
