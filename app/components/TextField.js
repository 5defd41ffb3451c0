import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SheetContext } from '../context/SheetContext';
import { atReadersSize, colors, layout, MAX_TEXT_SCALE, sizes, space, textVariants } from '../styles';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';
import SheetInput from './SheetInput';

/** Other props go to the TextInput. `hideLabel` keeps the label for screen readers only. */
export default function TextField({ label, hideLabel, error, hint, icon: Icon, right, secret, style, ...props }) {
    const Input = useContext(SheetContext) ? SheetInput : TextInput;
    const [isFocused, setFocused] = useState(false);
    const [isRevealed, setRevealed] = useState(false);

    const trackFocus = (focused, handler) => (event) => {
        setFocused(focused);
        handler?.(event);
    };

    return (
        <FieldFrame label={hideLabel ? null : label} error={error} hint={hint} style={style}>
            <View
                style={[
                    layout.field,
                    (secret || right) && styles.withButton,
                    isFocused && styles.focused,
                    error && styles.invalid,
                ]}
            >
                {Icon && <Icon size={18} color={colors.secondary} />}
                <Input
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    placeholderTextColor={colors.secondary}
                    selectionColor={colors.link}
                    keyboardAppearance="dark"
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    {...(secret && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
                    {...props}
                    onFocus={trackFocus(true, props.onFocus)}
                    onBlur={trackFocus(false, props.onBlur)}
                    style={atReadersSize([styles.input, props.multiline && styles.multiline])}
                />
                {secret ? (
                    <IconButton
                        icon={isRevealed ? EyeOff : Eye}
                        label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
                        variant="plain"
                        color="secondary"
                        onPress={() => setRevealed(!isRevealed)}
                    />
                ) : (
                    right
                )}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.field - 2,
        paddingHorizontal: 0,
        fontSize: textVariants.large.fontSize,
        color: colors.text,
    },
    multiline: { minHeight: 2 * sizes.field, paddingVertical: space.md, textAlignVertical: 'top' },
    withButton: { paddingRight: space.xs },
    focused: { borderColor: colors.link },
    invalid: { borderColor: colors.danger },
});
