import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { colors, layout, space } from '../../styles';
import { formatDate } from '../../utils/time';
import Text from '../Text';

const HEIGHT = 180;
const INSET = 8;
const MOST_DOTS = 10;

/** `points` are `{day, value}`, oldest first. */
export default function LineChart({ name, points }) {
    const [width, setWidth] = useState(0);
    // Even, so that the middle line is a whole number too.
    const top = Math.max(2, ...points.map(({ value }) => value + (value % 2)));
    const levels = [top, top / 2, 0];
    const xOf = (index) => INSET + (index * (width - 2 * INSET)) / (points.length - 1);
    const yOf = (value) => HEIGHT - INSET - (value / top) * (HEIGHT - 2 * INSET);
    const line = points.map(({ value }, index) => `${xOf(index)},${yOf(value)}`).join(' ');
    const summary = points.map(({ day, value }) => `${formatDate(day)}: ${value}`).join(', ');

    return (
        <View accessible role="img" aria-label={`${name} by day. ${summary}`} style={styles.chart}>
            <View style={styles.levels}>
                {levels.map((level) => (
                    <Text key={level} variant="caption">
                        {level}
                    </Text>
                ))}
            </View>
            <View style={layout.fill} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
                <Svg width={width} height={HEIGHT}>
                    {levels.map((level) => (
                        <Line key={level} x1={0} x2={width} y1={yOf(level)} y2={yOf(level)} stroke={colors.border} />
                    ))}
                    <Polygon
                        points={`${xOf(0)},${yOf(0)} ${line} ${xOf(points.length - 1)},${yOf(0)}`}
                        fill={colors.chip}
                    />
                    <Polyline points={line} fill="none" stroke={colors.link} strokeWidth={2.5} strokeLinejoin="round" />
                    {points.length <= MOST_DOTS &&
                        points.map(({ day, value }, index) => (
                            <Circle key={day} cx={xOf(index)} cy={yOf(value)} r={4} fill={colors.link} />
                        ))}
                </Svg>
                <View style={layout.between}>
                    <Text variant="caption">{formatDate(points[0].day)}</Text>
                    <Text variant="caption">Today</Text>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', gap: space.sm },
    levels: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
});
