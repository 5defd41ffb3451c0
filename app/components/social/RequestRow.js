import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles';
import PersonRow from './PersonRow';
import RelationButton from './RelationButton';

export default function RequestRow({ person }) {
    const answer = { person, style: layout.fill };
    return (
        <View style={[layout.divider, styles.request]}>
            <PersonRow person={person} divider={false} />
            <View style={layout.row}>
                <RelationButton {...answer} change="decline" title="Decline" />
                <RelationButton {...answer} change="approve" title="Approve" variant="primary" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    request: { paddingBottom: space.md },
});
