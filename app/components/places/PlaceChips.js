import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { callPhone, openLink } from '../../services/links';
import { openScreen } from '../../services/navigation';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DirectionsChip from '../map/DirectionsChip';
import WriteReviewChip from '../reviews/WriteReviewChip';

export default function PlaceChips({ place }) {
    return (
        <ChipRow bleed>
            {place.isOwner && (
                <Chip title="Edit" icon={Pencil} onPress={() => openScreen('EditVenue', { venueId: place.id })} />
            )}
            <DirectionsChip place={place} />
            {place.phone ? <Chip title="Call" icon={Phone} onPress={() => callPhone(place.phone)} /> : null}
            <WriteReviewChip place={place} />
            {place.website ? <Chip title="Website" icon={Globe} onPress={() => openLink(place.website)} /> : null}
        </ChipRow>
    );
}
