import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { openScreen } from '../services/navigation';

export default function NotFoundScreen() {
    return (
        <Screen title="Not found">
            <EmptyState
                icon={SearchX}
                title="This link leads nowhere"
                message="Part of it may be missing. Ask for it again, or search by name."
                action="Explore"
                onAction={() => openScreen('Explore')}
            />
        </Screen>
    );
}
