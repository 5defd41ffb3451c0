import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useSetPrivate } from '../../hooks/useAccount';
import { layout, space } from '../../styles';
import { countOf } from '../../utils/words';
import IconDisc from '../IconDisc';
import SwitchRow from '../SwitchRow';

const goingPublic = (waiting) => ({
    title: 'Make your account public?',
    message: `This approves ${countOf(waiting, 'waiting follow request')}, and anyone can see your plans.`,
    confirmLabel: 'Make public',
});

export default function PrivacySwitch({ user }) {
    const confirm = useConfirm();
    const { mutate, isPending } = useSetPrivate((waiting) => confirm(goingPublic(waiting)));

    return (
        <View style={[layout.row, layout.divider, styles.row]}>
            <IconDisc icon={Lock} size={36} />
            <View style={layout.fill}>
                <SwitchRow
                    label="Private account"
                    hint="Only followers you approve see your plans."
                    value={user.isPrivate}
                    disabled={isPending}
                    onChange={mutate}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: space.md, paddingVertical: space.sm },
});
