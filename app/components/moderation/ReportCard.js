import { REPORT_REASONS } from '@city-plans/rules/moderation/schemas.js';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useDecideReport } from '../../hooks/useModeration';
import { openScreen } from '../../services/navigation';
import { layout } from '../../styles';
import { formatAgo } from '../../utils/time';
import { joinFacts } from '../../utils/words';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Note from '../Note';
import Text from '../Text';
import { TARGET_WORDS } from './targets';

const openTarget = ({ venueId, userId }) => openScreen(venueId ? 'Place' : 'User', { id: venueId ?? userId });

export default function ReportCard({ report }) {
    const { target, status } = report;
    const words = TARGET_WORDS[report.targetType];
    const confirm = useConfirm();
    const decide = useDecideReport(report.id);
    const button = { small: true, disabled: decide.isPending, variant: 'secondary' };

    async function handleUphold() {
        const question = { title: `${words.uphold}?`, message: words.effect, confirmLabel: words.uphold };
        if (await confirm({ ...question, destructive: true })) decide.mutate('uphold');
    }

    return (
        <Card>
            <View style={[layout.wrap, styles.heading]}>
                <Text variant="label">{joinFacts(words.noun, formatAgo(report.createdAt))}</Text>
                <Badge title={REPORT_REASONS[report.reason]} tone="danger" />
            </View>
            {target ? (
                <ListRow
                    title={target.title}
                    subtitle={target.text}
                    divider={false}
                    onPress={() => openTarget(target)}
                />
            ) : (
                <Text color="secondary">This {words.noun} has been deleted.</Text>
            )}
            {report.note ? <Note>{report.note}</Note> : null}
            {status === 'open' && (
                <View style={layout.wrap}>
                    {target && <Button {...button} variant="danger" title={words.uphold} onPress={handleUphold} />}
                    <Button {...button} title="Dismiss" onPress={() => decide.mutate('dismiss')} />
                </View>
            )}
            {status === 'upheld' && target && (
                <Button {...button} title={words.undo} onPress={() => decide.mutate('undo')} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { justifyContent: 'space-between' },
});
