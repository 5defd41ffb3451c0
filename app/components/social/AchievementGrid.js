import { ACHIEVEMENTS } from '@city-plans/rules/social/achievements.js';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Compass from 'lucide-react-native/icons/compass';
import MoonStar from 'lucide-react-native/icons/moon-star';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../styles';
import { formatAgo } from '../../utils/time';
import IconDisc from '../IconDisc';
import Panel from '../Panel';
import SectionHeading from '../SectionHeading';
import Text from '../Text';

const ICONS = { first_review: PenLine, five_new_places: Compass, ten_plans: CalendarHeart, night_owl: MoonStar };

/** On one's own profile, `withGoals` also shows how to earn the rest. */
export default function AchievementGrid({ achievements = [], withGoals = false }) {
    const tiles = ACHIEVEMENTS.map((kind) => ({ ...kind, ...achievements.find(({ code }) => code === kind.code) }));
    const shown = tiles.filter(({ earnedAt }) => earnedAt || withGoals);
    if (shown.length === 0) return null;

    return (
        <View style={layout.stack}>
            <SectionHeading title="Achievements" />
            <View style={styles.grid}>
                {shown.map(({ code, title, task, earnedAt }) => (
                    <Panel
                        key={code}
                        accessible
                        role="img"
                        aria-label={earnedAt ? `${title}: earned` : `${title}: not yet. ${task}`}
                        style={[styles.tile, earnedAt && styles.earned]}
                    >
                        <IconDisc icon={ICONS[code]} size={40} color={earnedAt ? 'warning' : 'secondary'} />
                        <Text variant="tab" color={earnedAt ? 'text' : 'secondary'} center>
                            {title}
                        </Text>
                        <Text variant="caption" color={earnedAt && 'warning'} center>
                            {earnedAt ? `Earned ${formatAgo(earnedAt)}` : task}
                        </Text>
                    </Panel>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
    tile: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', gap: space.xs, padding: space.md },
    earned: { borderColor: colors.accentLine, backgroundColor: colors.chip },
});
