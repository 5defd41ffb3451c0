import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import ActionBar from '../components/ActionBar';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import PostRow from '../components/posts/PostRow';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import { usePlace } from '../hooks/usePlace';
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
    const { venueId } = route.params;
    const [state, setState] = useState('live');
    const posts = useVenuePosts(venueId, state);
    const place = usePlace(venueId).data;
    const create = (kind) => navigation.navigate('NewPost', { venueId, kind });

    const footer = (
        <ActionBar row>
            <Button title="New offer" variant="secondary" onPress={() => create('offer')} style={layout.fill} />
            <Button title="New event" onPress={() => create('event')} style={layout.fill} />
        </ActionBar>
    );
    return (
        <Screen title="Offers and events" subtitle={place?.name} scroll={false} footer={footer}>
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
