import { useState } from 'react';
import { View } from 'react-native';
import { atReadersSize, colors, layout, sizes, space, textVariants } from '../styles';

// Any larger, and two times no longer fit side by side.
const MOST_TEXT_SCALE = 1.3;

export default function ClockInput({ mode, label, value, onChange, min, max }) {
    // A browser reports each keystroke, so half-typed and out-of-range values stay here until they are whole.
    const [draft, setDraft] = useState(null);

    function handleChange({ target }) {
        const isWhole = target.value !== '' && target.validity.valid;
        setDraft(isWhole ? null : target.value);
        if (isWhole) onChange(target.value);
    }

    return (
        <View style={[layout.field, { paddingHorizontal: space.md }]}>
            <input
                type={mode}
                aria-label={label}
                value={draft ?? value ?? ''}
                min={min}
                max={max}
                onChange={handleChange}
                onBlur={() => setDraft(null)}
                style={INPUT}
            />
        </View>
    );
}

const INPUT = {
    width: '100%',
    minWidth: 0,
    height: sizes.touch,
    padding: 0,
    border: 0,
    background: colors.clear,
    color: colors.text,
    fontFamily: 'system-ui, sans-serif',
    fontSize: atReadersSize(textVariants.large, MOST_TEXT_SCALE).fontSize,
};
