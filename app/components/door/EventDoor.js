import { typedCode } from '@city-plans/rules/door/schemas.js';
import { useDoor } from '../../hooks/useDoor';
import { useStayAwake } from '../../services/stayAwake';
import Form from '../Form';
import FormField from '../FormField';
import SubmitButton from '../SubmitButton';
import DoorConflicts from './DoorConflicts';
import DoorStatus from './DoorStatus';
import ScannerCamera from './ScannerCamera';
import Verdict from './Verdict';

export default function EventDoor({ postId }) {
    const { list, entries, verdict, isChecking, check, checkSighting } = useDoor(postId);
    useStayAwake();

    function handleTypedCode({ qrToken }, { resetForm }) {
        check(qrToken.replace(/\s/g, ''));
        resetForm();
    }

    return (
        <>
            <Verdict verdict={verdict} isChecking={isChecking} />
            <ScannerCamera onCode={checkSighting} />
            <DoorStatus list={list.data} entries={entries} />
            <Form
                initialValues={{ qrToken: '' }}
                schema={typedCode}
                onSubmit={handleTypedCode}
                guard={false}
                validateOnBlur={false}
            >
                <FormField name="qrToken" label="Ticket code" autoCapitalize="none" autoCorrect={false} last />
                <SubmitButton title="Check code" variant="secondary" />
            </Form>
            <DoorConflicts conflicts={list.data?.conflicts} />
        </>
    );
}
