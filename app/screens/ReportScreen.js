import { newReport, REPORT_NOTE_MAX, REPORT_REASONS } from '@city-plans/rules/moderation/schemas.js';
import ChoiceField from '../components/ChoiceField';
import Form from '../components/Form';
import FormField from '../components/FormField';
import { TARGET_WORDS } from '../components/moderation/targets';
import Sheet from '../components/Sheet';
import SubmitButton from '../components/SubmitButton';
import Text from '../components/Text';
import { useFileReport } from '../hooks/useModeration';

const REASONS = Object.entries(REPORT_REASONS).map(([value, label]) => ({ value, label }));

export default function ReportScreen({ navigation, route }) {
    const { targetType, targetId } = route.params;
    const report = useFileReport();

    async function handleSubmit(values) {
        await report.mutateAsync(values);
        navigation.goBack();
    }

    return (
        <Sheet title={`Report this ${TARGET_WORDS[targetType]?.noun ?? 'item'}`} onClose={navigation.goBack}>
            <Form
                initialValues={{ targetType, targetId, reason: '', note: '' }}
                schema={newReport}
                onSubmit={handleSubmit}
            >
                <FormField name="reason" label="What is wrong?" as={ChoiceField} options={REASONS} />
                <FormField name="note" label="Details (optional)" multiline maxLength={REPORT_NOTE_MAX} />
                <SubmitButton title="Send report" />
                <Text variant="meta" center>
                    Nobody is told who made a report.
                </Text>
            </Form>
        </Sheet>
    );
}
