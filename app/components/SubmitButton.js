import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { layout } from '../styles';
import Button from './Button';
import Note from './Note';

/** Submits the enclosing Form. Why it failed shows right above it, since the field at fault may be out of sight. */
export default function SubmitButton({ style, ...props }) {
    const { submitForm, isSubmitting, isValid, submitCount, status } = useFormikContext();
    const failure = status ?? (submitCount > 0 && !isValid ? 'Check the fields marked in red.' : null);

    return (
        <View style={[layout.stack, style]}>
            {failure ? <Note tone="error">{failure}</Note> : null}
            <Button busy={isSubmitting} onPress={submitForm} {...props} />
        </View>
    );
}
