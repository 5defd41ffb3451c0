import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { apiUrl } from '../../services/http';
import { space } from '../../styles';
import Note from '../Note';

function startMuted(player) {
    player.muted = true;
    player.loop = true;
}

/** Plays at once with the sound off. The platform's own controls seek and unmute. */
export default function VideoPlayer({ media }) {
    const player = useVideoPlayer(apiUrl(media.url), startMuted);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
        const watch = player.addListener('statusChange', ({ status }) => setHasFailed(status === 'error'));
        // On the web, play() does nothing until the view has mounted.
        player.play();
        return () => watch.remove();
    }, [player]);

    if (hasFailed) {
        return (
            <Note tone="error" style={styles.failure}>
                This video can't be played. Check your connection, or try it on another device.
            </Note>
        );
    }
    return <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
    video: { width: '100%', height: '100%' },
    failure: { marginVertical: 'auto', marginHorizontal: space.lg },
});
