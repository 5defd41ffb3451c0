import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles';
import SectionHeading from '../SectionHeading';
import PostRow from './PostRow';

const SHOWN_AT_FIRST = 3;

export default function PlacePosts({ place }) {
    return (
        <>
            <PostSection title="Offers" posts={place.offers} />
            <PostSection title="Upcoming events" posts={place.events} />
        </>
    );
}

function PostSection({ title, posts = [] }) {
    const [isWhole, setWhole] = useState(false);
    if (posts.length === 0) return null;
    const shown = isWhole ? posts : posts.slice(0, SHOWN_AT_FIRST);
    return (
        <View style={layout.stack}>
            <SectionHeading
                title={title}
                action={shown.length < posts.length && `See all ${posts.length}`}
                onAction={() => setWhole(true)}
            />
            {shown.map((post) => (
                <PostRow key={post.id} post={post} showVenue={false} />
            ))}
        </View>
    );
}
