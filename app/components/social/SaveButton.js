import Heart from 'lucide-react-native/icons/heart';
import { useSession } from '../../context/SessionContext';
import { useIsSaved, useSetSaved } from '../../hooks/useMarks';
import { haptics } from '../../services/haptics';
import IconButton from '../IconButton';

export default function SaveButton({ targetType, targetId, variant = 'overlay', label = 'Save' }) {
    const { gate } = useSession();
    const isSaved = useIsSaved(targetId);
    const { mutate } = useSetSaved();

    function handlePress() {
        haptics.light();
        gate(() => mutate({ targetType, targetId, isSaved: !isSaved }));
    }

    return (
        <IconButton
            icon={Heart}
            label={label}
            variant={variant}
            color={isSaved ? 'saved' : 'text'}
            filled={isSaved}
            selected={isSaved}
            onPress={handlePress}
        />
    );
}
