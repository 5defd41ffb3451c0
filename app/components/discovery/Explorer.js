import { MIN_SEARCH_LENGTH } from '@city-plans/rules/search/schemas.js';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCity } from '../../context/CityContext';
import { useDebounced } from '../../hooks/useDebounced';
import { useRecentSearches } from '../../hooks/useRecentSearches';
import { useSearch } from '../../hooks/useSearch';
import { layout, space } from '../../styles';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import PagedList from '../PagedList';
import PostRow from '../posts/PostRow';
import SearchField from '../SearchField';
import CategoryChips from './CategoryChips';
import EventChips from './EventChips';
import { eventQuery, placeQuery, refinementsOf } from './filters';
import FilterSheet from './FilterSheet';
import FreeTimes from './FreeTimes';
import PlaceChips from './PlaceChips';
import PlaceRow from './PlaceRow';
import RecentSearches from './RecentSearches';

const DEBOUNCE_MS = 300;

/** Explore's search box, chips and results, for one city. */
export default function Explorer() {
    const { city } = useCity();
    const [text, setText] = useState('');
    const [filters, setFilters] = useState({});
    const [isRefining, setRefining] = useState(false);
    const recent = useRecentSearches();

    const typed = text.trim().length >= MIN_SEARCH_LENGTH ? text.trim() : undefined;
    const q = useDebounced(typed, DEBOUNCE_MS);
    const { isEvents, table } = filters;
    const narrowing = isEvents ? eventQuery(filters) : placeQuery(filters);
    const results = useSearch(isEvents ? 'events' : 'venues', { ...narrowing, q });

    const handleChange = (changes) => setFilters((current) => ({ ...current, ...changes }));
    const handleUseSearch = () => recent.remember(typed);
    function handleReset() {
        setText('');
        setFilters({ isEvents });
    }

    const renderEvent = ({ item }) => <PostRow post={item} />;
    const renderPlace = ({ item }) => (
        <PlaceRow place={item} onOpen={handleUseSearch}>
            {table && item.freeTimes && <FreeTimes place={item} partySize={table.partySize} />}
        </PlaceRow>
    );
    const Chips = isEvents ? EventChips : PlaceChips;

    return (
        <>
            <View style={[styles.controls, layout.divider]}>
                <View style={[layout.row, layout.gutter, styles.search]}>
                    <SearchField
                        label={isEvents ? 'Search events' : 'Search places'}
                        placeholder={isEvents ? 'Event or venue' : 'Place, cuisine or dish'}
                        value={text}
                        onChangeText={setText}
                        onSubmitEditing={isEvents ? undefined : handleUseSearch}
                        style={layout.fill}
                    />
                    {!isEvents && (
                        <IconButton
                            icon={SlidersHorizontal}
                            label="Sort and filter"
                            color={refinementsOf(filters, city).length > 0 ? 'accent' : 'text'}
                            onPress={() => setRefining(true)}
                        />
                    )}
                </View>
                <Chips filters={filters} onChange={handleChange} />
                <CategoryChips filters={filters} onChange={handleChange} />
            </View>
            <PagedList
                // A new question starts at the top of its answers.
                key={JSON.stringify([isEvents, narrowing, q])}
                query={results}
                renderItem={isEvents ? renderEvent : renderPlace}
                padded={Boolean(isEvents)}
                gap={isEvents ? space.md : 0}
                header={text || isEvents ? null : <RecentSearches recent={recent} onPick={setText} />}
                empty={
                    <EmptyState
                        icon={SearchX}
                        title={isEvents ? 'No events match' : 'No places match'}
                        message={adviceFor(filters)}
                        action="Reset filters"
                        onAction={handleReset}
                    />
                }
            />
            {isRefining && <FilterSheet filters={filters} onChange={handleChange} onClose={() => setRefining(false)} />}
        </>
    );
}

function adviceFor({ isEvents, table }) {
    if (isEvents) return 'Try another day or a wider area.';
    if (table) return 'Try another time or day. Only places that take bookings here are listed.';
    return 'Try fewer words or fewer filters.';
}

const styles = StyleSheet.create({
    controls: { paddingTop: space.lg, paddingBottom: space.sm },
    search: { marginBottom: space.sm },
});
