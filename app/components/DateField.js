import ClockInput from './ClockInput';
import FieldFrame from './FieldFrame';

/** The value is a 'YYYY-MM-DD' string. */
export default function DateField({ label, hideLabel, error, hint, style, ...input }) {
    return (
        <FieldFrame label={hideLabel ? null : label} error={error} hint={hint} style={style}>
            <ClockInput mode="date" label={label} {...input} />
        </FieldFrame>
    );
}
