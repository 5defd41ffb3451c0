import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../hooks/useAccount';
import { useWrite } from '../../hooks/useApi';
import { useConfig } from '../../hooks/useConfig';
import { layout } from '../../styles';
import Button from '../Button';
import Form from '../Form';
import FormField from '../FormField';
import Note from '../Note';
import SubmitButton from '../SubmitButton';
import { FIELDS } from './fields';

/** The second half of a flow: `request` is what asked for the code, and is sent again with it. */
export default function CodeForm({ flow, request, onBack }) {
    const send = useAuth();
    const { demo } = useConfig();
    const resend = useWrite(() => send(flow.askStep, request), { success: 'A new code is on its way' });

    return (
        <Form
            initialValues={{ ...request, code: '', ...(flow.setsPassword && { password: '' }) }}
            schema={flow.answerSchema}
            guard={false}
            onSubmit={(values) => send(flow.answerStep, values)}
        >
            <Note>{flow.describeSent(request)} It works for 10 minutes.</Note>
            <FormField
                {...FIELDS.code}
                autoFocus
                last={!flow.setsPassword}
                hint={demo && 'In this demo, use 000000.'}
            />
            {flow.setsPassword && <FormField {...FIELDS.newPassword} label="New password" last />}
            <SubmitButton title={flow.setsPassword ? 'Set password and sign in' : 'Continue'} />
            <View style={[layout.wrap, styles.links]}>
                <Button variant="link" title="Send a new code" busy={resend.isPending} onPress={resend.mutate} />
                <Button variant="link" title={flow.backTitle} onPress={onBack} />
            </View>
        </Form>
    );
}

const styles = StyleSheet.create({
    links: { justifyContent: 'space-around' },
});
