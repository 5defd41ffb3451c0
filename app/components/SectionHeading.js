import { View } from 'react-native';
import { layout } from '../styles';
import Button from './Button';
import Text from './Text';

export default function SectionHeading({ title, action, onAction, style }) {
    return (
        <View style={[layout.between, style]}>
            <Text variant="name" role="heading" aria-level={2} style={layout.shrink}>
                {title}
            </Text>
            {action ? <Button variant="link" title={action} onPress={onAction} /> : null}
        </View>
    );
}
