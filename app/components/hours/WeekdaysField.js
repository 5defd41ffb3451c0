import { WEEKDAY_NAMES, WEEKDAYS } from '@city-plans/rules/hours/wallClock.js';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, sizes, space } from '../../styles';
import Button from '../Button';
import FieldFrame from '../FieldFrame';
import Tappable from '../Tappable';
import Text from '../Text';

const GROUPS = { 'Every day': WEEKDAYS, 'Mon – Fri': WEEKDAYS.slice(0, 5), 'Sat – Sun': WEEKDAYS.slice(5) };

/** Chooses any of `mon`…`sun`, from a row of discs that fits the smallest phone. */
export default function WeekdaysField({ value, onChange, ...frame }) {
    return (
        <FieldFrame {...frame}>
            <View style={styles.week}>
                {WEEKDAYS.map((day, index) => {
                    const isChosen = value.includes(day);
                    return (
                        <Tappable
                            key={day}
                            role="checkbox"
                            label={WEEKDAY_NAMES[index]}
                            selected={isChosen}
                            onPress={() =>
                                onChange(isChosen ? value.filter((other) => other !== day) : [...value, day])
                            }
                            style={[layout.center, styles.target]}
                        >
                            <View style={[layout.center, styles.disc, isChosen && styles.chosen]}>
                                <Text
                                    variant="meta"
                                    bold
                                    color={isChosen ? 'text' : 'onChip'}
                                    maxFontSizeMultiplier={1.3}
                                >
                                    {WEEKDAY_NAMES[index].slice(0, 2)}
                                </Text>
                            </View>
                        </Tappable>
                    );
                })}
            </View>
            <View style={[layout.wrap, styles.groups]}>
                {Object.entries(GROUPS).map(([title, days]) => (
                    <Button key={title} title={title} variant="link" onPress={() => onChange(days)} />
                ))}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -space.md },
    target: { width: sizes.touch, height: sizes.touch },
    disc: {
        width: 40,
        height: 40,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.chipBorder,
        backgroundColor: colors.chip,
    },
    chosen: { backgroundColor: colors.primary },
    groups: { justifyContent: 'space-between', marginTop: -space.xs },
});
