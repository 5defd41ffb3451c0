import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../Button';
import Text from '../Text';

const FOLDED_LINES = 5;

// About eight lines on a phone, so that unfolding is always worth a tap.
const LONG_TEXT = 360;

export default function FoldedText({ text, color }) {
    const [isOpen, setOpen] = useState(false);
    const isLong = text.length > LONG_TEXT || text.split('\n').length > FOLDED_LINES + 2;

    return (
        <View>
            <Text color={color} numberOfLines={isLong && !isOpen ? FOLDED_LINES : undefined}>
                {text}
            </Text>
            {isLong && (
                <Button
                    variant="link"
                    title={isOpen ? 'Show less' : 'Read more'}
                    onPress={() => setOpen(!isOpen)}
                    style={styles.toggle}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    toggle: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
