import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import Avatar from '../Avatar';
import ListRow from '../ListRow';

/** Opens the person's profile. `right` holds any buttons. */
export default function PersonRow({ person, subtitle = `@${person.handle}`, right }) {
    const navigation = useNavigation();
    const { user } = useSession();
    return (
        <ListRow
            title={person.id === user?.id ? 'You' : person.displayName}
            subtitle={subtitle}
            left={<Avatar person={person} />}
            right={right}
            onPress={() => navigation.push('User', { id: person.id })}
        />
    );
}
