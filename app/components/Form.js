import { FormikProvider, getIn, setIn, useFormik } from 'formik';
import { createContext, useState } from 'react';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import ApiError, { messageOf } from '../services/ApiError';
import { logger } from '../services/logger';

/** The form's text inputs in the order in which they appeared, for the return key. */
export const FormInputsContext = createContext(null);

/**
 * Formik with this app's habits: a failed `onSubmit` keeps what was typed and shows the server's errors, and leaving
 * with unsaved changes asks first unless `guard` is off. It draws nothing, so it can wrap a whole Screen.
 */
export default function Form({ schema, onSubmit, guard = true, children, ...options }) {
    const [inputs] = useState(() => new Set());
    const [saved, setSaved] = useState(null);
    const formik = useFormik({ validationSchema: schema, onSubmit: handleSubmit, ...options });
    useDiscardGuard(guard && formik.dirty && !formik.isSubmitting && formik.values !== saved);

    async function handleSubmit(values, helpers) {
        helpers.setStatus(undefined);
        try {
            await onSubmit(values, helpers);
            setSaved(values);
        } catch (error) {
            if (!(error instanceof ApiError)) logger.error(error);
            const known = Object.entries(error.fields ?? {}).filter(([path]) => getIn(values, path) !== undefined);
            if (known.length === 0) helpers.setStatus(messageOf(error));
            helpers.setErrors(known.reduce((errors, [path, message]) => setIn(errors, path, message), {}));
        }
    }

    return (
        <FormikProvider value={formik}>
            <FormInputsContext value={inputs}>
                {typeof children === 'function' ? children(formik) : children}
            </FormInputsContext>
        </FormikProvider>
    );
}
