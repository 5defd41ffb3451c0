import { StyleSheet, View } from 'react-native';
import { useAcceptInvitation, useRemoveStaff, useStaffInvitations } from '../../hooks/useStaff';
import { layout, space } from '../../styles';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

export default function DoorInvitations() {
    const { data } = useStaffInvitations();
    const accept = useAcceptInvitation();
    const decline = useRemoveStaff();

    return data?.items.map(({ id, venueName }) => (
        <Card key={id} style={layout.stack}>
            <Text variant="name">Work the door at {venueName}?</Text>
            <Text variant="meta">You will be able to scan its tickets, and nothing else.</Text>
            <View style={styles.answers}>
                <Button
                    small
                    variant="secondary"
                    title="Decline"
                    style={layout.fill}
                    onPress={() => decline.mutate(id)}
                />
                <Button
                    small
                    title="Accept"
                    style={layout.fill}
                    busy={accept.isPending}
                    onPress={() => accept.mutate(id)}
                />
            </View>
        </Card>
    ));
}

const styles = StyleSheet.create({ answers: { flexDirection: 'row', gap: space.md } });
