import Users from 'lucide-react-native/icons/users';
import ListRow from '../ListRow';

/** The people whose plans the viewer may not see. */
export default function OthersGoing({ count }) {
    if (!count) return null;
    return <ListRow icon={Users} title={`+${count} others`} subtitle="Keeping their plans private" divider={false} />;
}
