import Heart from 'lucide-react-native/icons/heart';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import SavedRow from '../components/social/SavedRow';
import { useSaves } from '../hooks/useMarks';
import { openScreen } from '../services/navigation';

export default function SavedScreen() {
    const empty = (
        <EmptyState
            icon={Heart}
            title="Nothing saved"
            message="Tap the heart on a place or an event."
            action="Explore"
            onAction={() => openScreen('Explore')}
        />
    );
    return (
        <Screen title="Saved" scroll={false}>
            <PagedList query={useSaves()} empty={empty} renderItem={({ item }) => <SavedRow target={item} />} />
        </Screen>
    );
}
