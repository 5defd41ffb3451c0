import { FormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUploads } from '../../hooks/useUploads';
import { hasCameraButton } from '../../services/mediaPicker';
import { colors, layout, radii, space } from '../../styles';
import FieldFrame from '../FieldFrame';
import Tappable from '../Tappable';
import Text from '../Text';
import Picture from './Picture';
import UploadList from './UploadList';

const TILE = 84;
const PENDING_FIELD = 'pendingUpload';

/** Keeps the form around it from being sent without a photo that is still on its way. Gives the reason once it has. */
function useHoldForm(isSending) {
    const { registerField, unregisterField, errors, submitCount } = useContext(FormikContext) ?? {};
    useEffect(() => {
        if (!isSending || !registerField) return undefined;
        registerField(PENDING_FIELD, { validate: () => 'Wait for the photo to finish uploading.' });
        return () => unregisterField(PENDING_FIELD);
    }, [isSending, registerField, unregisterField]);
    return isSending && submitCount > 0 ? errors[PENDING_FIELD] : undefined;
}

/** Picks and uploads up to `max` photos; `value` is their media records. With a `max` of one, a new photo replaces it. */
export default function PhotoField({ label, value, onChange, max = 1, error, hint }) {
    const photos = value ?? [];
    const uploader = useUploads({ onUploaded: (media) => onChange([...photos, media].slice(-max)) });
    const holdReason = useHoldForm(uploader.sending > 0);
    const room = max - uploader.sending - (max === 1 ? 0 : photos.length);
    const verb = max === 1 && photos.length > 0 ? 'Change' : 'Add';

    return (
        <FieldFrame label={label} error={holdReason ?? error} hint={hint}>
            <View style={layout.wrap}>
                {photos.map((photo, index) => (
                    <View key={photo.id ?? photo.url}>
                        <Picture media={photo} size="thumb" style={styles.tile} />
                        <Tappable
                            label={`Remove photo ${index + 1}`}
                            onPress={() => onChange(photos.filter((each) => each !== photo))}
                            style={styles.remove}
                        >
                            <View style={styles.removeDisc}>
                                <X size={16} color={colors.white} />
                            </View>
                        </Tappable>
                    </View>
                ))}
                {room > 0 && (
                    <SourceTile
                        icon={ImagePlus}
                        title={`${verb} photo`}
                        onPress={() => uploader.pick('library', room)}
                    />
                )}
                {room > 0 && hasCameraButton && (
                    <SourceTile icon={Camera} title="Take photo" onPress={() => uploader.pick('camera', 1)} />
                )}
            </View>
            <UploadList uploader={uploader} />
        </FieldFrame>
    );
}

function SourceTile({ icon: Icon, title, onPress }) {
    return (
        <Tappable label={title} onPress={onPress} style={[styles.source, layout.center, layout.tight]}>
            <Icon size={22} color={colors.link} />
            <Text variant="caption" color="onChip" center>
                {title}
            </Text>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    tile: { width: TILE, height: TILE, borderRadius: radii.slot },
    source: {
        minWidth: TILE,
        minHeight: TILE,
        padding: space.sm,
        borderRadius: radii.slot,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.accentLine,
        backgroundColor: colors.chip,
    },
    remove: {
        position: 'absolute',
        top: 0,
        right: 0,
        padding: space.xs,
        paddingLeft: space.lg,
        paddingBottom: space.lg,
    },
    removeDisc: { padding: space.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
