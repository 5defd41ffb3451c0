import { typedCode } from '@city-plans/rules/door/schemas.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDoor } from '../../hooks/useDoor';
import { useStayAwake } from '../../services/stayAwake';
import { layout, space } from '../../styles';
import Form from '../Form';
import FormField from '../FormField';
import SubmitButton from '../SubmitButton';
import DoorConflicts from './DoorConflicts';
import DoorStatus from './DoorStatus';
import ScannerCamera from './ScannerCamera';
import Verdict from './Verdict';

/** The verdict stays above the scrolling part, so that it is in sight while a code is typed. */
export default function EventDoor({ postId }) {
    const { list, entries, verdict, isChecking, check, checkSighting } = useDoor(postId);
    useStayAwake();

    function handleTypedCode({ qrToken }, { resetForm }) {
        check(qrToken.replace(/\s/g, ''));
        resetForm();
    }

    return (
        <>
            <View style={layout.gutter}>
                <Verdict verdict={verdict} isChecking={isChecking} />
            </View>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
                contentContainerStyle={styles.tools}
            >
                <DoorStatus query={list} entries={entries} />
                <ScannerCamera onCode={checkSighting} />
                <Form
                    initialValues={{ qrToken: '' }}
                    schema={typedCode}
                    onSubmit={handleTypedCode}
                    guard={false}
                    validateOnBlur={false}
                >
                    <FormField
                        name="qrToken"
                        label="Ticket code"
                        placeholder="Printed under the QR code"
                        autoCapitalize="none"
                        autoCorrect={false}
                        last
                    />
                    <SubmitButton title="Check code" variant="secondary" />
                </Form>
                <DoorConflicts conflicts={list.data?.conflicts} />
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    scroller: { marginTop: space.md },
    tools: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xxl },
});
