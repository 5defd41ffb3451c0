import { LIMITS_TEXT, VENUE_MAX_MEDIA } from '@city-plans/rules/media/limits.js';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import ActionBar from '../components/ActionBar';
import OwnedVenue from '../components/business/OwnedVenue';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import GalleryItem from '../components/media/GalleryItem';
import MediaViewer from '../components/media/MediaViewer';
import UploadList from '../components/media/UploadList';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { useConfirm } from '../context/DialogContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useGallery } from '../hooks/useGallery';
import { hasCameraButton } from '../services/mediaPicker';
import { layout } from '../styles';

export default function VenueMediaScreen({ route }) {
    return (
        <OwnedVenue venueId={route.params.venueId} title="Photos and videos">
            {(venue) => <GalleryEditor venueId={venue.id} />}
        </OwnedVenue>
    );
}

function GalleryEditor({ venueId }) {
    const { query, uploader, move, remove } = useGallery(venueId);
    const confirm = useConfirm();
    const scroller = useRef(null);
    const [viewed, setViewed] = useState(null);
    useDiscardGuard(uploader.sending > 0);

    const items = query.data?.items ?? [];
    const cover = items.find((item) => item.type === 'photo');
    const room = VENUE_MAX_MEDIA - items.length - uploader.sending;

    function handleAdd(source, limit) {
        // Progress and failures show at the top.
        scroller.current?.scrollTo({ y: 0 });
        uploader.pick(source, limit);
    }

    async function handleDelete(item) {
        const question = {
            title: `Delete this ${item.type}?`,
            message: "This can't be undone.",
            confirmLabel: 'Delete',
        };
        if (await confirm({ ...question, destructive: true })) remove(item);
    }

    const footer = query.data && (
        <ActionBar row>
            <Button
                title="Add photos or videos"
                disabled={room < 1}
                onPress={() => handleAdd('library', room)}
                style={layout.fill}
            />
            {hasCameraButton && (
                <IconButton
                    icon={Camera}
                    label="Take photo"
                    disabled={room < 1}
                    onPress={() => handleAdd('camera', 1)}
                />
            )}
        </ActionBar>
    );

    return (
        <Screen
            ref={scroller}
            title="Photos and videos"
            subtitle={query.data && `${items.length} of ${VENUE_MAX_MEDIA}`}
            footer={footer}
        >
            <UploadList uploader={uploader} />
            <QueryState query={query}>
                {() => (
                    <View style={layout.stack}>
                        {items.length === 0 && (
                            <EmptyState
                                icon={ImagePlus}
                                title="Show people your place"
                                message="Your first photo becomes the cover in the feed and in search."
                            />
                        )}
                        {items.map((item, index) => (
                            <GalleryItem
                                key={item.id}
                                item={item}
                                index={index}
                                isCover={item === cover}
                                isLast={index === items.length - 1}
                                onOpen={() => setViewed(index)}
                                onMove={(position) => move(item, position)}
                                onDelete={() => handleDelete(item)}
                            />
                        ))}
                        <Text variant="caption" center>
                            {`${LIMITS_TEXT.photo} ${LIMITS_TEXT.video} Location data is removed from both.`}
                        </Text>
                    </View>
                )}
            </QueryState>
            <MediaViewer media={items} index={viewed} onClose={() => setViewed(null)} />
        </Screen>
    );
}
