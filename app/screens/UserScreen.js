import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import ProfileHeading from '../components/accounts/ProfileHeading';
import EmptyState from '../components/EmptyState';
import ReportButton from '../components/moderation/ReportButton';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import AchievementGrid from '../components/social/AchievementGrid';
import FollowButton from '../components/social/FollowButton';
import FollowCounts from '../components/social/FollowCounts';
import PlansShelf from '../components/social/PlansShelf';
import RelationButton from '../components/social/RelationButton';
import { useSession } from '../context/SessionContext';
import { useProfile } from '../hooks/usePeople';

const blockQuestion = ({ displayName }) => ({
    title: `Block ${displayName}?`,
    message:
        "You stop following each other, and no longer see each other's plans, reviews or comments. They are not told.",
    confirmLabel: 'Block',
});

export default function UserScreen({ route }) {
    const { id } = route.params;
    const query = useProfile(id);
    const isMe = useSession().user?.id === id;
    const isGone = query.error?.status === 404;
    const report = query.data && !isMe && !isGone && <ReportButton targetType="user" targetId={id} />;

    return (
        <Screen title="Profile" right={report}>
            <QueryState query={isGone ? { ...query, data: undefined } : query}>
                {(person) => (
                    <>
                        <ProfileHeading person={person} />
                        {person.isBlocked ? <Blocked person={person} /> : <Details person={person} isMe={isMe} />}
                    </>
                )}
            </QueryState>
        </Screen>
    );
}

function Details({ person, isMe }) {
    const hint =
        person.followStatus === 'pending'
            ? 'Their plans will show once they approve.'
            : 'Only followers whom they approve see their plans.';
    return (
        <>
            <FollowCounts person={person} />
            {!isMe && <FollowButton person={person} small={false} />}
            {person.plansVisible ? (
                <PlansShelf userId={person.id} title="Plans" empty="Nothing planned yet." />
            ) : (
                <EmptyState compact icon={Lock} title="This account is private" message={hint} />
            )}
            <AchievementGrid achievements={person.achievements} />
            {!isMe && (
                <RelationButton
                    person={person}
                    change="block"
                    title="Block"
                    variant="link"
                    question={blockQuestion(person)}
                />
            )}
        </>
    );
}

function Blocked({ person }) {
    return (
        <EmptyState icon={Ban} title="You blocked this person">
            <RelationButton person={person} change="unblock" title="Unblock" />
        </EmptyState>
    );
}
