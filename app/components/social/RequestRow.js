import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useChangeRelation } from '../../hooks/usePeople';
import { layout } from '../../styles';
import IconButton from '../IconButton';
import PersonRow from './PersonRow';
import RelationButton from './RelationButton';

export default function RequestRow({ person }) {
    const { mutate, isPending } = useChangeRelation(person.id);
    const answers = (
        <View style={layout.row}>
            <RelationButton person={person} change="approve" title="Approve" variant="primary" />
            <IconButton
                icon={X}
                label={`Decline ${person.displayName}`}
                disabled={isPending}
                onPress={() => mutate('decline')}
            />
        </View>
    );
    return <PersonRow person={person} right={answers} />;
}
