import { useState } from 'react';
import { useClaimablePlaces } from '../../hooks/useClaims';
import { joinFacts } from '../../utils/words';
import Button from '../Button';
import ListRow from '../ListRow';
import Panel from '../Panel';
import ClaimSheet from '../places/ClaimSheet';
import Text from '../Text';

/** Offers the listed places that a new venue might duplicate. */
export default function ClaimSuggestions({ cityId, name, onClaimed }) {
    const places = useClaimablePlaces(cityId, name);
    const [claimed, setClaimed] = useState(null);
    if (places.length === 0) return null;

    return (
        <Panel>
            <Text variant="meta">Already listed? Claim it instead of adding it twice, and it keeps its reviews.</Text>
            {places.map((place) => (
                <ListRow
                    key={place.id}
                    title={place.name}
                    subtitle={joinFacts(place.address, place.area)}
                    divider={false}
                    right={
                        <Button
                            small
                            title="Claim"
                            label={`Claim ${place.name}`}
                            variant="secondary"
                            onPress={() => setClaimed(place)}
                        />
                    }
                />
            ))}
            {claimed && (
                <ClaimSheet place={claimed} onClose={() => setClaimed(null)} onSent={() => onClaimed(claimed)} />
            )}
        </Panel>
    );
}
