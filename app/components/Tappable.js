import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be pressed: it has a role and a name, and dims under the finger. */
export default function Tappable({ role = 'button', label, selected, disabled = false, style, ...props }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            {...selectionProps(role, selected)}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

// Each role has its own word for "chosen" on the web; phones know a button only as selected.
function selectionProps(role, selected) {
    if (selected === undefined) return null;
    if (role === 'tab') return { 'aria-selected': selected };
    if (role === 'button') return { 'aria-pressed': selected, accessibilityState: { selected } };
    return { 'aria-checked': selected };
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
});
