import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useSetPrivate } from '../../hooks/usePeople';
import { layout, space } from '../../styles';
import { countOf } from '../../utils/words';
import ListRow from '../ListRow';
import SwitchRow from '../SwitchRow';

export default function PrivacySwitch({ user }) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { mutate, isPending } = useSetPrivate((waiting) =>
        confirm({
            title: 'Make your account public?',
            message: `This approves ${countOf(waiting, 'waiting follow request')}, and anyone can see your plans.`,
            confirmLabel: 'Make public',
        }),
    );

    return (
        <View>
            <View style={[layout.divider, styles.row]}>
                <SwitchRow
                    label="Private account"
                    hint="You approve each follower, and only they see your plans."
                    value={user.isPrivate}
                    disabled={isPending}
                    onChange={mutate}
                />
            </View>
            <ListRow icon={Ban} title="Blocked people" onPress={() => navigation.navigate('Blocked')} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: space.sm },
});
