import { distanceKm, formatDistance } from '@city-plans/rules/geo.js';
import { fromScreen, toScreen } from '@city-plans/rules/map/camera.js';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useAreas } from '../../hooks/useSearch';
import { colors, space } from '../../styles';
import { mapColors } from '../../styles/map';
import Text from '../Text';

const GRID_STEPS_KM = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000];
const MIN_GRID_POINTS = 44;
const AREA_GLOW_KM = 0.75;
const LETTER_WIDTH = 10;
const LANDMARK_WIDTH = 100;
const DOT = 6;
const NAME_NUDGES = [0, 22, -22, 40, -40];

function gridLines(origin, step, { width, height }) {
    const lines = (start, length, draw) =>
        Array.from({ length: Math.ceil(length / step) + 2 }, (_, index) => draw((start % step) + index * step));
    return [
        ...lines(origin.x, width, (x) => `M${x} 0V${height}`),
        ...lines(origin.y, height, (y) => `M0 ${y}H${width}`),
    ].join('');
}

/** Gives each name a spot near its area that is clear of the markers and of the other names, or leaves it out. */
function placeNames(areas, obstacles) {
    const taken = obstacles.map(({ x, y, anchorY = 0.5 }) => ({
        x,
        y: y - (anchorY - 0.5) * 48,
        halfWidth: 17,
        halfHeight: 20,
    }));
    return areas.flatMap(({ name, x, y: wanted }) => {
        const halfWidth = (name.length * LETTER_WIDTH) / 2;
        const isClear = (y) =>
            taken.every(
                (other) =>
                    Math.abs(other.x - x) > other.halfWidth + halfWidth || Math.abs(other.y - y) > other.halfHeight + 7,
            );
        const y = NAME_NUDGES.map((nudge) => wanted + nudge).find(isClear);
        if (y === undefined) return [];
        taken.push({ x, y, halfWidth: halfWidth + space.sm, halfHeight: space.lg });
        return { name, x, y };
    });
}

/** A grid with its scale, and a city's areas. It draws nothing that could be taken for a street. */
export default function PlainGround({ camera, size, city, landmarks = [], obstacles }) {
    const glow = useId().replace(/\W/g, '');
    const known = useAreas(city.id).data?.items ?? [];
    const pointsAKm =
        100 / distanceKm(camera, fromScreen(camera, size, { x: size.width / 2 + 100, y: size.height / 2 }));
    const stepKm = GRID_STEPS_KM.find((km) => km * pointsAKm >= MIN_GRID_POINTS) ?? GRID_STEPS_KM.at(-1);
    const step = stepKm * pointsAKm;

    const reach = Math.max(60, AREA_GLOW_KM * pointsAKm);
    const areas = known
        .filter((area) => area.lat !== null)
        .map((area) => ({ ...area, ...toScreen(camera, size, area) }))
        .filter(({ x, y }) => x > -reach && x < size.width + reach && y > -reach && y < size.height + reach)
        .sort((a, b) => b.hasPlaces - a.hasPlaces);
    const names = placeNames(areas, obstacles);

    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg aria-hidden width={size.width} height={size.height}>
                <Defs>
                    <RadialGradient id={glow}>
                        <Stop offset="0" stopColor={colors.primary} stopOpacity="0.16" />
                        <Stop offset="1" stopColor={colors.primary} stopOpacity="0" />
                    </RadialGradient>
                </Defs>
                {areas.slice(0, 40).map(({ name, x, y }) => (
                    <Circle key={name} cx={x} cy={y} r={AREA_GLOW_KM * pointsAKm} fill={`url(#${glow})`} />
                ))}
                <Path d={gridLines(toScreen(camera, size, city), step, size)} stroke={mapColors.grid} />
            </Svg>
            {names.map(({ name, x, y }) => (
                <Text
                    key={name}
                    variant="label"
                    center
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={[styles.name, { left: x - 150, top: y - space.sm }]}
                >
                    {name}
                </Text>
            ))}
            {landmarks.map((landmark) => (
                <Landmark key={landmark.id} name={landmark.name} {...toScreen(camera, size, landmark)} />
            ))}
            <View style={[styles.scale, { width: step }]}>
                <Text variant="caption" allowFontScaling={false}>
                    {formatDistance(stepKm)}
                </Text>
            </View>
        </View>
    );
}

function Landmark({ name, x, y }) {
    return (
        <View style={[styles.landmark, { left: x - LANDMARK_WIDTH / 2, top: y - DOT / 2 }]}>
            <View style={styles.dot} />
            <Text variant="caption" numberOfLines={1} allowFontScaling={false}>
                {name}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    landmark: { position: 'absolute', width: LANDMARK_WIDTH, alignItems: 'center' },
    dot: { width: DOT, height: DOT, borderRadius: DOT, backgroundColor: colors.link },
    name: { position: 'absolute', width: 300 },
    scale: {
        position: 'absolute',
        left: space.md,
        bottom: space.md,
        borderBottomWidth: 2,
        borderColor: colors.secondary,
    },
});
