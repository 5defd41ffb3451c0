import { StyleSheet, View } from 'react-native';
import { layout, space } from '../styles';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

export default function EmptyState({ icon, title, message, action, onAction, compact = false, children }) {
    return (
        <View style={[styles.state, !compact && styles.roomy]}>
            {icon && <IconDisc icon={icon} size={compact ? 44 : 72} />}
            <View style={[layout.tight, styles.words]}>
                <Text variant={compact ? 'name' : 'heading'} center>
                    {title}
                </Text>
                {message ? (
                    <Text color="secondary" center>
                        {message}
                    </Text>
                ) : null}
            </View>
            {action ? <Button title={action} onPress={onAction} variant="secondary" small /> : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
    words: { alignSelf: 'stretch' },
    roomy: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.xxl, paddingVertical: 2 * space.xl },
});
