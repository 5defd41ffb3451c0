import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes, space } from '../../styles';
import Badge from '../Badge';
import Card from '../Card';
import Picture from '../media/Picture';
import FriendsGoing from '../social/FriendsGoing';
import SaveButton from '../social/SaveButton';
import Tappable from '../Tappable';
import Text from '../Text';

/** The frame that places and posts share: picture, tag, save icon, `children`, then `status` and why it is here. */
export default function FeedCard({ card, tag, status, onPress, children }) {
    return (
        <Card flush>
            <Tappable onPress={onPress}>
                <Picture
                    media={card.cover}
                    category={card.category}
                    seed={card.venueId ?? card.id}
                    size="full"
                    style={styles.picture}
                />
                <View style={[layout.tight, styles.body]}>
                    {children}
                    <View style={[layout.wrap, styles.foot]}>
                        {status}
                        <Reason card={card} />
                    </View>
                </View>
                <Badge title={tag} tone="overlay" style={styles.tag} />
            </Tappable>
            <View style={styles.save}>
                <SaveButton targetType={card.kind === 'place' ? 'venue' : 'post'} targetId={card.id} />
            </View>
        </Card>
    );
}

function Reason({ card }) {
    if (card.friendsGoingCount > 0) return <FriendsGoing friends={card.friendsGoing} count={card.friendsGoingCount} />;
    return (
        <View style={[layout.row, layout.tight]}>
            <Sparkles size={12} color={colors.link} />
            <Text variant="caption">{card.reason}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { width: '100%', aspectRatio: 16 / 9 },
    body: { paddingHorizontal: space.lg, paddingVertical: space.md },
    foot: { justifyContent: 'space-between', minHeight: 28, rowGap: space.xs },
    tag: { position: 'absolute', top: space.md, left: space.md, marginRight: sizes.touch + space.xxl },
    save: { position: 'absolute', top: space.md, right: space.md },
});
