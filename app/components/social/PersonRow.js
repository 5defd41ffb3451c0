import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import Avatar from '../Avatar';
import ListRow from '../ListRow';

/** Opens the person's profile. Other props are ListRow's. */
export default function PersonRow({ person, subtitle = `@${person.handle}`, ...row }) {
    const navigation = useNavigation();
    const { user } = useSession();
    return (
        <ListRow
            title={person.id === user?.id ? 'You' : person.displayName}
            subtitle={subtitle}
            lines={2}
            left={<Avatar person={person} />}
            onPress={() => navigation.push('User', { id: person.id })}
            {...row}
        />
    );
}
