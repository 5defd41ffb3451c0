import { useField, useFormikContext } from 'formik';
import { useContext, useEffect, useRef } from 'react';
import { FormInputsContext } from './Form';
import TextField from './TextField';

/** Binds a TextField, or any control given `as` that takes `value`, `onChange` and `error`, to the form's `name`. */
export default function FormField({ name, as: Control, ...props }) {
    const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
    const { submitCount } = useFormikContext();
    const shownError = (touched || submitCount > 0) && typeof error === 'string' ? error : undefined;

    if (Control) return <Control value={value} onChange={setValue} error={shownError} {...props} />;
    return (
        <ChainedTextField
            value={String(value ?? '')}
            onChangeText={setValue}
            // Passing through an empty field is no mistake yet.
            onBlur={() => value && setTouched(true, false)}
            error={shownError}
            {...props}
        />
    );
}

/** Its return key moves to the next field, or submits from the `last` one. */
function ChainedTextField({ last = false, ...props }) {
    const inputs = useContext(FormInputsContext);
    const { submitForm, isSubmitting } = useFormikContext();
    const ref = useRef(null);

    useEffect(() => {
        inputs.add(ref);
        return () => inputs.delete(ref);
    }, [inputs]);

    function handleReturn() {
        if (last) return isSubmitting || submitForm();
        const order = [...inputs];
        const next = order[order.indexOf(ref) + 1];
        if (next) next.current?.focus();
        else ref.current?.blur();
    }

    const chain = { returnKeyType: last ? 'go' : 'next', submitBehavior: 'submit', onSubmitEditing: handleReturn };
    return <TextField ref={ref} {...(!props.multiline && { ...chain, blurOnSubmit: false })} {...props} />;
}
