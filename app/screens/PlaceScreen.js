import { useDeferredValue, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../components/ActionBar';
import HoursPanel from '../components/hours/HoursPanel';
import MediaCarousel from '../components/media/MediaCarousel';
import PlaceChips from '../components/places/PlaceChips';
import PlaceDetails from '../components/places/PlaceDetails';
import PlaceHeading from '../components/places/PlaceHeading';
import PlaceTopBar, { useScrollFade } from '../components/places/PlaceTopBar';
import QueryState from '../components/QueryState';
import ReserveButton from '../components/reservations/ReserveButton';
import Screen from '../components/Screen';
import GoingButton from '../components/social/GoingButton';
import { useRecordView } from '../hooks/useInteractions';
import { usePlaceAtOnce } from '../hooks/usePlace';
import { layout, sizes, space } from '../styles';

// The floating top bar, on a phone with the deepest notch.
const BAR_CLEARANCE = 120;

export default function PlaceScreen({ route }) {
    const { id } = route.params;
    const { query, place } = usePlaceAtOnce(id);
    // The picture and the name come first, then the rest of the screen, then what is below the fold. Neither of
    // those may hold up the first frame or the slide in.
    const hasOpened = useDeferredValue(true, false);
    const page = useDeferredValue(query.data, null) ?? undefined;
    const { fade, scrollProps } = useScrollFade();
    const scroller = useRef(null);
    const voices = useRef(null);
    useRecordView(hasOpened && id);

    if (!place) {
        return (
            <Screen title="Place">
                <QueryState query={{ ...query, data: undefined }} />
            </Screen>
        );
    }

    const showReviews = () =>
        voices.current?.measure((_, y) => scroller.current?.scrollTo({ y: y + sizes.hero - BAR_CLEARANCE }));

    const actions = hasOpened && (
        <ActionBar row>
            <View style={styles.going}>
                <GoingButton place={place} />
            </View>
            {place.reservable && (
                <View style={styles.reserve}>
                    <ReserveButton place={place} />
                </View>
            )}
        </ActionBar>
    );

    return (
        <View style={layout.fill}>
            <PlaceTopBar id={id} type="venue" title={place.name} fade={fade} />
            <Screen ref={scroller} padded={false} footer={actions} {...scrollProps}>
                <MediaCarousel
                    media={place.media ?? [place.cover].filter(Boolean)}
                    category={place.category}
                    seed={id}
                />
                <View style={styles.body}>
                    <PlaceHeading place={place} onShowReviews={showReviews}>
                        {hasOpened && <PlaceChips place={place} />}
                    </PlaceHeading>
                    {hasOpened && (
                        <>
                            <HoursPanel place={place} />
                            <QueryState query={{ ...query, data: page }} compact>
                                {() => <PlaceDetails place={page} voicesRef={voices} />}
                            </QueryState>
                        </>
                    )}
                </View>
            </Screen>
        </View>
    );
}

const styles = StyleSheet.create({
    body: { padding: space.lg, gap: space.lg },
    going: { flex: 2 },
    reserve: { flex: 3 },
});
