import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, sizes, space } from '../../styles';
import IconButton from '../IconButton';
import Note from '../Note';
import PermissionPrompt from '../PermissionPrompt';
import Text from '../Text';
import PlayMark from './PlayMark';

const STAGES = { 0: 'Waiting…', 100: 'Finishing…' };

const PERMISSIONS = {
    camera: { title: 'The camera is off for City Plans', message: 'Allow the camera to take a photo here.' },
    library: { title: 'Your library is off for City Plans', message: 'Allow access to choose from your library.' },
};

/** All that `useUploads` has to say: progress, failures and a refused permission. */
export default function UploadList({ uploader: { uploads, denied, problem, retry, remove } }) {
    return (
        <>
            {denied && <PermissionPrompt compact {...PERMISSIONS[denied]} />}
            {problem && <Note tone="warning">{problem}</Note>}
            {uploads.map((upload) => (
                <View key={upload.key} style={layout.row}>
                    <View style={styles.preview}>
                        {upload.asset.type === 'video' ? (
                            <PlayMark size={28} />
                        ) : (
                            <Image source={{ uri: upload.asset.uri }} accessibilityLabel="" style={layout.fill} />
                        )}
                    </View>
                    <View style={[layout.fill, layout.tight]}>
                        {upload.error ? (
                            <Text variant="meta" color="danger" role="alert">
                                {upload.error}
                            </Text>
                        ) : (
                            <Progress percent={Math.round(upload.progress * 100)} />
                        )}
                    </View>
                    {upload.error && upload.canRetry && (
                        <IconButton icon={RotateCw} label="Try the upload again" onPress={() => retry(upload)} />
                    )}
                    <IconButton
                        icon={X}
                        variant="plain"
                        label={upload.error ? 'Dismiss' : 'Cancel upload'}
                        onPress={() => remove(upload)}
                    />
                </View>
            ))}
        </>
    );
}

function Progress({ percent }) {
    return (
        <>
            <Text variant="meta">{STAGES[percent] ?? `Uploading… ${percent}%`}</Text>
            <View role="progressbar" aria-label="Upload" aria-valuenow={percent} style={styles.track}>
                <View style={[styles.done, { width: `${percent}%` }]} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    preview: {
        width: sizes.touch,
        height: sizes.touch,
        overflow: 'hidden',
        borderRadius: radii.price,
        backgroundColor: colors.card,
    },
    track: { height: space.xs, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.raised },
    done: { flex: 1, backgroundColor: colors.link },
});
