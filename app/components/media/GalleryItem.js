import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { layout, sizes, space } from '../../styles';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import IconButton from '../IconButton';
import Tappable from '../Tappable';
import { mediaName } from './mediaName';
import Picture from './Picture';
import PlayMark from './PlayMark';

export default function GalleryItem({ item, index, isCover, isLast, onOpen, onMove, onDelete }) {
    const name = mediaName(item, index);
    return (
        <Card flush style={styles.card}>
            <Tappable label={`Open ${name}`} onPress={onOpen} style={layout.fill}>
                <Picture media={item} size="thumb" style={layout.fill} />
                {item.type === 'video' && <PlayMark size={sizes.touch} />}
            </Tappable>
            <View style={styles.controls}>
                <View style={styles.role}>
                    {isCover && <Badge tone="primary" icon={Star} title="Cover" />}
                    {item.type === 'video' && <Badge title="Video" />}
                    {!isCover && item.type === 'photo' && (
                        <Button
                            variant="link"
                            title="Make cover"
                            label={`Make cover: ${name}`}
                            onPress={() => onMove(0)}
                            style={layout.shrink}
                        />
                    )}
                </View>
                <View style={layout.row}>
                    <IconButton
                        icon={ArrowUp}
                        label={`Move ${name} up`}
                        disabled={index === 0}
                        onPress={() => onMove(index - 1)}
                    />
                    <IconButton
                        icon={ArrowDown}
                        label={`Move ${name} down`}
                        disabled={isLast}
                        onPress={() => onMove(index + 1)}
                    />
                    <IconButton icon={Trash} color="danger" label={`Delete ${name}`} onPress={onDelete} />
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row' },
    controls: { gap: space.xs, padding: space.md, paddingTop: space.sm },
    role: {
        minHeight: sizes.touch,
        maxWidth: 3 * sizes.touch + 2 * space.sm,
        flexDirection: 'row',
        alignItems: 'center',
    },
});
