import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { promptSignIn } from '../services/signInPrompt';
import { space } from '../styles';
import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for a screen that has nothing to show a guest. */
export default function SignInInvitation({ icon = UserRound, title = 'Sign in to see this', message }) {
    return (
        <EmptyState icon={icon} title={title} message={message}>
            <View style={styles.actions}>
                <Button title="Sign up" onPress={() => promptSignIn('signUp')} />
                <Button title="Sign in" variant="secondary" onPress={() => promptSignIn('signIn')} />
            </View>
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    actions: { alignSelf: 'stretch', gap: space.md },
});
