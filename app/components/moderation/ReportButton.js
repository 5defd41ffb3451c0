import Flag from 'lucide-react-native/icons/flag';
import { useSession } from '../../context/SessionContext';
import { openScreen } from '../../services/navigation';
import Button from '../Button';
import IconButton from '../IconButton';
import { TARGET_WORDS } from './targets';

/** A flag, or a link when it has a `title`. */
export default function ReportButton({ targetType, targetId, title, ...props }) {
    const { gate } = useSession();
    const handlePress = () => gate(() => openScreen('Report', { targetType, targetId }));

    if (title) return <Button variant="link" icon={Flag} title={title} onPress={handlePress} {...props} />;
    return (
        <IconButton
            icon={Flag}
            label={`Report this ${TARGET_WORDS[targetType].noun}`}
            variant="plain"
            color="secondary"
            onPress={handlePress}
            {...props}
        />
    );
}
