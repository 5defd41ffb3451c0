import { useEffect } from 'react';
import { object } from 'yup';
import Form from '../components/Form';
import FormField from '../components/FormField';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import SubmitButton from '../components/SubmitButton';
import { useSession } from '../context/SessionContext';
import { http } from '../services/http';
import { settleSignInPrompt } from '../services/signInPrompt';

const MODES = [
    { value: 'signUp', label: 'Sign up' },
    { value: 'signIn', label: 'Sign in' },
];

export default function SignInScreen({ navigation, route }) {
    const { beginSession } = useSession();
    const isNew = route.params?.mode !== 'signIn';
    useEffect(() => settleSignInPrompt, []);

    async function handleSubmit(values) {
        await beginSession(await http.post(isNew ? '/auth/signup' : '/auth/signin', values));
        navigation.goBack();
    }

    return (
        <Screen title={isNew ? 'Create your account' : 'Welcome back'}>
            <Segments options={MODES} value={isNew ? 'signUp' : 'signIn'} onChange={(mode) => navigation.setParams({ mode })} />
            <Form initialValues={{ displayName: '', email: '', password: '' }} schema={object()} guard={false} onSubmit={handleSubmit}>
                {isNew && <FormField name="displayName" label="Name" />}
                <FormField name="email" label="Email" inputMode="email" autoCapitalize="none" />
                <FormField name="password" label="Password" secret last />
                <SubmitButton title={isNew ? 'Create account' : 'Sign in'} />
            </Form>
        </Screen>
    );
}
