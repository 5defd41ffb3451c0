import { MAX_CUISINES } from '@city-plans/rules/venues/schemas.js';
import { DIET_OPTIONS } from '../../constants/diets';
import { COMMON_CUISINES } from '../../constants/places';
import { cuisineName, priceSigns } from '../../utils/places';
import ChoiceField from '../ChoiceField';
import FormField from '../FormField';

const UNSAID = { value: null, label: 'Not stated' };
const WHEELCHAIR = [
    { value: 'yes', label: 'Yes' },
    { value: 'limited', label: 'Partly' },
    { value: 'no', label: 'No' },
    UNSAID,
];
const OUTDOOR_SEATING = [{ value: true, label: 'Yes' }, { value: false, label: 'No' }, UNSAID];

/** What guests search and filter by: cuisines, price level, diets and facilities. */
export default function OfferFields({ venue }) {
    const cuisines = [...new Set([...COMMON_CUISINES, ...venue.cuisines])].map((value) => ({
        value,
        label: cuisineName(value),
    }));
    const prices = [1, 2, 3, 4].map((value) => ({ value, label: priceSigns(value, venue.city) }));
    return (
        <>
            <FormField
                name="cuisines"
                as={ChoiceField}
                label="Cuisines"
                hint={`Up to ${MAX_CUISINES}. The first that you choose shows on your card.`}
                options={cuisines}
                multiple
            />
            <FormField name="priceLevel" as={ChoiceField} label="Price level" options={[...prices, UNSAID]} />
            <FormField name="diets" as={ChoiceField} label="Caters for" options={DIET_OPTIONS} multiple />
            <FormField name="wheelchair" as={ChoiceField} label="Wheelchair access" options={WHEELCHAIR} />
            <FormField name="outdoorSeating" as={ChoiceField} label="Outdoor seating" options={OUTDOOR_SEATING} />
        </>
    );
}
