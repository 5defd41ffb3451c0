import ClockInput from './ClockInput';
import FieldFrame from './FieldFrame';

/** The value is a 'HH:mm' string. */
export default function TimeField({ label, hideLabel, error, hint, style, ...input }) {
    return (
        <FieldFrame label={hideLabel ? null : label} error={error} hint={hint} style={style}>
            <ClockInput mode="time" label={label} {...input} />
        </FieldFrame>
    );
}
