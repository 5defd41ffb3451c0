import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import ActionBar from '../components/ActionBar';
import OwnedVenue from '../components/business/OwnedVenue';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import PostRow from '../components/posts/PostRow';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import { useVenuePosts } from '../hooks/usePosts';
import { layout, space } from '../styles';

const STATES = [
    { value: 'live', label: 'Live' },
    { value: 'draft', label: 'Drafts' },
    { value: 'ended', label: 'Ended' },
];

const EMPTY = {
    live: { title: 'Nothing published', message: 'Offers and events show in the feed and on your page.' },
    draft: { title: 'No drafts', message: 'A post that you save without publishing waits here.' },
    ended: { title: 'Nothing has ended', message: 'Past posts keep their sales and metrics here.' },
};

export default function VenuePostsScreen({ route, navigation }) {
    return (
        <OwnedVenue venueId={route.params.venueId} title="Offers and events">
            {(venue) => <PostList navigation={navigation} venue={venue} />}
        </OwnedVenue>
    );
}

function PostList({ navigation, venue }) {
    const [state, setState] = useState('live');
    const posts = useVenuePosts(venue.id, state);
    const create = (kind) => navigation.navigate('NewPost', { venueId: venue.id, kind });

    const footer = (
        <ActionBar row>
            <Button title="New offer" variant="secondary" onPress={() => create('offer')} style={layout.fill} />
            <Button title="New event" onPress={() => create('event')} style={layout.fill} />
        </ActionBar>
    );
    return (
        <Screen title="Offers and events" subtitle={venue.name} scroll={false} footer={footer}>
            <Segments options={STATES} value={state} onChange={setState} />
            <PagedList
                key={state}
                query={posts}
                gap={space.md}
                empty={<EmptyState icon={Megaphone} {...EMPTY[state]} />}
                renderItem={({ item }) => (
                    <PostRow
                        post={item}
                        showVenue={false}
                        onPress={() => navigation.navigate('ManagePost', { id: item.id })}
                    />
                )}
            />
        </Screen>
    );
}
