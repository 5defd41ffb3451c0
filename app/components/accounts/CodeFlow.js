import { codeEntry, passwordReset, phoneEntry, resetRequest } from '@city-plans/rules/accounts/schemas.js';
import { useState } from 'react';
import { useAuth } from '../../hooks/useAccount';
import Form from '../Form';
import FormField from '../FormField';
import SubmitButton from '../SubmitButton';
import CodeForm from './CodeForm';
import { FIELDS } from './fields';

const PHONE = {
    fields: [FIELDS.phone],
    askStep: 'signIn',
    askSchema: phoneEntry,
    answerStep: 'verifyCode',
    answerSchema: codeEntry,
    describeSent: ({ phone }) => `We sent a code to ${phone}.`,
    backTitle: 'Change the number',
};

const FLOWS = {
    phoneSignIn: PHONE,
    phoneSignUp: {
        ...PHONE,
        fields: [FIELDS.name, FIELDS.phone],
        askSchema: phoneEntry.shape({ displayName: phoneEntry.fields.displayName.required() }),
    },
    reset: {
        fields: [FIELDS.email],
        askStep: 'forgotPassword',
        askSchema: resetRequest,
        answerStep: 'resetPassword',
        answerSchema: passwordReset,
        setsPassword: true,
        describeSent: ({ email }) => `If ${email} has an account, we sent it a code.`,
        backTitle: 'Change the email',
    },
};

/** Asks where to send a code, then for the code. `kind` is a key of FLOWS; `known` fills fields in. */
export default function CodeFlow({ kind, known }) {
    const flow = FLOWS[kind];
    const send = useAuth();
    const [isSent, setSent] = useState(false);
    const [request, setRequest] = useState(() =>
        Object.fromEntries(flow.fields.map(({ name }) => [name, known?.[name] ?? ''])),
    );

    async function handleSubmit(values) {
        await send(flow.askStep, values);
        setRequest(values);
        setSent(true);
    }

    if (isSent) return <CodeForm flow={flow} request={request} onBack={() => setSent(false)} />;
    return (
        <Form initialValues={request} schema={flow.askSchema} guard={false} onSubmit={handleSubmit}>
            {flow.fields.map((field) => (
                <FormField key={field.name} {...field} last={field === flow.fields.at(-1)} />
            ))}
            <SubmitButton title="Send code" />
        </Form>
    );
}
