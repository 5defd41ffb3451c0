import { memo } from 'react';
import MenuPreview from '../menus/MenuPreview';
import PlacePosts from '../posts/PlacePosts';
import GoingList from '../social/GoingList';
import AboutPanel from './AboutPanel';
import PlaceFooter from './PlaceFooter';
import PlaceVoices from './PlaceVoices';

/** What a place's page has and its card has not. */
export default memo(function PlaceDetails({ place, voicesRef }) {
    return (
        <>
            <MenuPreview place={place} />
            <PlacePosts place={place} />
            <GoingList targetId={place.id} />
            <AboutPanel place={place} />
            <PlaceVoices ref={voicesRef} place={place} />
            <PlaceFooter place={place} />
        </>
    );
});
