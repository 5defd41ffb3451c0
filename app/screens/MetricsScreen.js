import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../components/Card';
import LineChart from '../components/metrics/LineChart';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import Tappable from '../components/Tappable';
import Text from '../components/Text';
import { useMetrics } from '../hooks/useMetrics';
import { colors, layout, radii, space } from '../styles';

const PERIODS = [7, 30].map((value) => ({ value, label: `${value} days` }));

const METRICS = {
    views: { name: 'Views', meaning: 'Times that the post was opened, guests included.' },
    saves: { name: 'Saves', meaning: 'People who saved the post.' },
    goings: { name: 'Going', meaning: 'People who marked that they are going.' },
    taps: { name: 'Taps', meaning: "Presses on the post's card or its button." },
};

export default function MetricsScreen({ route }) {
    const [period, setPeriod] = useState(7);
    const [shown, setShown] = useState('views');
    // Both are loaded, so that switching is instant and never shows one period's counts under the other's name.
    const queries = { 7: useMetrics(route.params.postId, 7), 30: useMetrics(route.params.postId, 30) };
    const query = queries[period];

    return (
        <Screen title="Metrics" subtitle={queries[7].data?.title}>
            <Segments options={PERIODS} value={period} onChange={setPeriod} />
            <QueryState query={query}>
                {({ totals, days }) => (
                    <>
                        <View style={styles.totals}>
                            {Object.entries(METRICS).map(([metric, { name }]) => (
                                <Tappable
                                    key={metric}
                                    label={`${name}: ${totals[metric]}`}
                                    selected={metric === shown}
                                    onPress={() => setShown(metric)}
                                    style={[styles.total, metric === shown && styles.chosen]}
                                >
                                    <Text variant="label">{name}</Text>
                                    <Text variant="display">{totals[metric].toLocaleString('en')}</Text>
                                </Tappable>
                            ))}
                        </View>
                        <Card style={layout.stack}>
                            <Text variant="name">{METRICS[shown].name} by day</Text>
                            <LineChart
                                name={METRICS[shown].name}
                                points={days.map((day) => ({ ...day, value: day[shown] }))}
                            />
                            <Text variant="meta">{METRICS[shown].meaning} You and your staff are not counted.</Text>
                        </Card>
                    </>
                )}
            </QueryState>
        </Screen>
    );
}

const styles = StyleSheet.create({
    totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
    total: {
        flexBasis: '40%',
        flexGrow: 1,
        gap: space.xs,
        padding: space.lg,
        borderWidth: 1,
        borderRadius: radii.panel,
        borderColor: colors.border,
        backgroundColor: colors.field,
    },
    chosen: { borderColor: colors.rule, backgroundColor: colors.chip },
});
