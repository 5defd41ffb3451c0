import { PEOPLE_SEARCH_MAX_LENGTH } from '@city-plans/rules/social/schemas.js';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import FollowButton from '../components/social/FollowButton';
import PersonRow from '../components/social/PersonRow';
import { useDebounced } from '../hooks/useDebounced';
import { usePeopleSearch } from '../hooks/usePeople';
import { layout } from '../styles';

export default function FindPeopleScreen() {
    const [typed, setTyped] = useState('');
    const query = usePeopleSearch(useDebounced(typed.trim(), 300));

    return (
        <Screen title="Find people" scroll={false}>
            <SearchField
                label="Name or handle"
                value={typed}
                onChangeText={setTyped}
                maxLength={PEOPLE_SEARCH_MAX_LENGTH}
                autoFocus
                style={layout.gutter}
            />
            {query.isEnabled ? (
                <PagedList
                    query={query}
                    empty={<EmptyState icon={UserSearch} title="Nobody matches" message="Try their handle instead." />}
                    renderItem={({ item }) => (
                        <PersonRow key={item.id} person={item} right={<FollowButton person={item} />} />
                    )}
                />
            ) : (
                <EmptyState icon={UserSearch} title="Find your friends" message="Type at least two letters." />
            )}
        </Screen>
    );
}
