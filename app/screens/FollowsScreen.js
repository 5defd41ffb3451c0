import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import FollowButton from '../components/social/FollowButton';
import PersonRow from '../components/social/PersonRow';
import RelationButton from '../components/social/RelationButton';
import RequestRow from '../components/social/RequestRow';
import { useFollows } from '../hooks/usePeople';

function FollowerRow({ person }) {
    const question = { title: `Remove ${person.displayName}?`, message: 'They are not told.', confirmLabel: 'Remove' };
    const remove = <RelationButton person={person} change="removeFollower" title="Remove" question={question} />;
    return <PersonRow person={person} right={remove} />;
}

const FolloweeRow = ({ person }) => <PersonRow person={person} right={<FollowButton person={person} />} />;

const LISTS = [
    {
        value: 'followers',
        label: 'Followers',
        Row: FollowerRow,
        empty: { title: 'No followers yet', message: 'Friends can find you by your name or handle.' },
    },
    {
        value: 'following',
        label: 'Following',
        Row: FolloweeRow,
        empty: {
            title: 'You follow nobody yet',
            message: 'Follow friends to see where they are going.',
            action: 'Find friends',
        },
    },
    {
        value: 'requests',
        label: 'Requests',
        Row: RequestRow,
        empty: { title: 'No requests', message: 'On a private account, new followers wait here for you.' },
    },
];

export default function FollowsScreen({ navigation, route }) {
    const { value, Row, empty } = LISTS.find((list) => list.value === route.params?.list) ?? LISTS[0];
    const query = useFollows(value);
    const handleFind = () => navigation.navigate('FindPeople');
    const find = <IconButton icon={UserPlus} label="Find people" onPress={handleFind} />;

    return (
        <Screen title="Your people" right={find} scroll={false}>
            <Segments options={LISTS} value={value} onChange={(list) => navigation.setParams({ list })} />
            <PagedList
                key={value}
                query={query}
                empty={<EmptyState icon={Users} {...empty} onAction={handleFind} />}
                renderItem={({ item }) => <Row key={item.id} person={item} />}
            />
        </Screen>
    );
}
