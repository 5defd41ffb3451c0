import { signIn, signUp } from '@city-plans/rules/accounts/schemas.js';
import { Fragment } from 'react';
import { useAuth } from '../../hooks/useAccount';
import Button from '../Button';
import Form from '../Form';
import FormField from '../FormField';
import SubmitButton from '../SubmitButton';
import { FIELDS } from './fields';

const BLANK = { displayName: '', email: '', password: '' };

export default function EmailForm({ isNew, onForgot }) {
    const send = useAuth();
    const handleSubmit = (values) => send(isNew ? 'signUp' : 'signIn', values);

    return (
        <Form initialValues={BLANK} schema={isNew ? signUp : signIn} guard={false} onSubmit={handleSubmit}>
            {({ values }) => (
                // Remounted with the mode, so that the return key visits the fields in their order.
                <Fragment key={isNew}>
                    {isNew && <FormField {...FIELDS.name} />}
                    <FormField {...FIELDS.email} />
                    <FormField {...(isNew ? FIELDS.newPassword : FIELDS.password)} last />
                    <SubmitButton title={isNew ? 'Create account' : 'Sign in'} />
                    {!isNew && onForgot && (
                        <Button variant="link" title="Forgot your password?" onPress={() => onForgot(values.email)} />
                    )}
                </Fragment>
            )}
        </Form>
    );
}
