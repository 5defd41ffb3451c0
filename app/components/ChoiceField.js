import Chip from './Chip';
import ChipRow from './ChipRow';
import FieldFrame from './FieldFrame';

/** Chips for `options` of `{value, label, icon}`. With `multiple`, the value is an array. */
export default function ChoiceField({ options, value, onChange, multiple = false, ...frame }) {
    const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);

    function handlePress(option) {
        if (!multiple) return onChange(option.value);
        onChange(isChosen(option) ? value.filter((other) => other !== option.value) : [...value, option.value]);
    }

    return (
        <FieldFrame {...frame}>
            <ChipRow wrap>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        title={option.label}
                        icon={option.icon}
                        selected={isChosen(option)}
                        onPress={() => handlePress(option)}
                    />
                ))}
            </ChipRow>
        </FieldFrame>
    );
}
