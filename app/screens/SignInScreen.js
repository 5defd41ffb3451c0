import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState } from 'react';
import CodeFlow from '../components/accounts/CodeFlow';
import DemoAccounts from '../components/accounts/DemoAccounts';
import EmailForm from '../components/accounts/EmailForm';
import Button from '../components/Button';
import Note from '../components/Note';
import Screen from '../components/Screen';
import Segments from '../components/Segments';
import Text from '../components/Text';
import { useSession } from '../context/SessionContext';
import { useConfig } from '../hooks/useConfig';
import { settleSignInPrompt } from '../services/signInPrompt';

const MODES = [
    { value: 'signUp', label: 'Sign up' },
    { value: 'signIn', label: 'Sign in' },
];

export default function SignInScreen({ navigation, route }) {
    const { isSignedIn, expiredUser } = useSession();
    const { phoneSignIn: canSendCodes } = useConfig();
    const [mode, setMode] = useState(route.params?.mode === 'signIn' ? 'signIn' : 'signUp');
    const [byPhone, setByPhone] = useState(mode === 'signIn' && Boolean(expiredUser?.phone));
    const [forgottenEmail, setForgottenEmail] = useState(null);
    const isNew = mode === 'signUp';

    // The waiting action resumes only once this screen has gone, so that it is free to navigate.
    useEffect(() => settleSignInPrompt, []);
    useEffect(() => {
        if (isSignedIn) navigation.goBack();
    }, [isSignedIn, navigation]);

    if (forgottenEmail !== null) {
        return (
            <Screen title="Reset your password" subtitle="With a code sent to your email">
                <CodeFlow kind="reset" known={{ email: forgottenEmail }} />
                <Button variant="link" title="I remember it" onPress={() => setForgottenEmail(null)} />
            </Screen>
        );
    }

    return (
        <Screen title={isNew ? 'Create your account' : 'Welcome back'} subtitle="To save, reserve and buy">
            <Segments options={MODES} value={mode} onChange={setMode} />
            {expiredUser && !isNew && <Note>Your session has ended. Sign in to carry on.</Note>}
            {byPhone && canSendCodes ? (
                <CodeFlow key={mode} kind={isNew ? 'phoneSignUp' : 'phoneSignIn'} />
            ) : (
                <EmailForm isNew={isNew} onForgot={canSendCodes && setForgottenEmail} />
            )}
            {canSendCodes ? (
                <Button
                    variant="secondary"
                    icon={byPhone ? Mail : Smartphone}
                    title={byPhone ? 'Use email instead' : 'Use phone instead'}
                    onPress={() => setByPhone(!byPhone)}
                />
            ) : (
                <Text variant="meta" center>
                    Phone sign-in and password reset are off on this server.
                </Text>
            )}
            <DemoAccounts />
        </Screen>
    );
}
