import { findCity } from '@city-plans/rules/cities/index.js';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useOwnedVenues, useVerifyVenue } from '../../hooks/useModeration';
import { layout, space } from '../../styles';
import { joinFacts } from '../../utils/words';
import Card from '../Card';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import SearchField from '../SearchField';
import SwitchRow from '../SwitchRow';
import Text from '../Text';

function VenueCard({ venue }) {
    const verify = useVerifyVenue(venue.id);
    return (
        <Card>
            <View style={layout.tight}>
                <Text variant="name">{venue.name}</Text>
                <Text variant="meta" selectable>
                    {joinFacts(venue.address, findCity(venue.city)?.name, venue.phone)}
                </Text>
                <Text variant="meta" selectable>
                    {joinFacts(venue.ownerName, venue.ownerContact)}
                </Text>
            </View>
            <SwitchRow
                label="Verified for paid sales"
                value={venue.verifiedAt !== null}
                disabled={verify.isPending}
                onChange={verify.mutate}
            />
        </Card>
    );
}

export default function VenueVerification() {
    const [search, setSearch] = useState('');
    const venues = useOwnedVenues(useDebounced(search.trim()));

    return (
        <>
            <SearchField label="Search venues" value={search} onChangeText={setSearch} style={styles.search} />
            <PagedList
                query={venues}
                gap={space.md}
                renderItem={({ item }) => <VenueCard key={item.id} venue={item} />}
                empty={<EmptyState icon={Store} title="No venues" message="Only venues with an owner are listed." />}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: space.lg, marginTop: space.lg },
});
