import { CATEGORY_OPTIONS } from '../../constants/categories';
import ChoiceField from '../ChoiceField';
import FormField from '../FormField';

/** A venue's name and category. `children` stand between them. */
export default function IdentityFields({ children }) {
    return (
        <>
            <FormField name="name" label="Venue name" maxLength={80} autoCapitalize="words" />
            {children}
            <FormField name="category" as={ChoiceField} label="Category" options={CATEGORY_OPTIONS} />
        </>
    );
}
