import { DIET_OPTIONS } from '../../constants/diets';
import { priceSigns } from '../../utils/places';
import ChoiceField from '../ChoiceField';
import FormField from '../FormField';
import CuisinesField from './CuisinesField';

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
    const prices = [1, 2, 3, 4].map((value) => ({ value, label: priceSigns(value, venue.city) }));
    return (
        <>
            <FormField name="cuisines" as={CuisinesField} />
            <FormField name="priceLevel" as={ChoiceField} label="Price level" options={[...prices, UNSAID]} />
            <FormField name="diets" as={ChoiceField} label="Caters for" options={DIET_OPTIONS} multiple />
            <FormField name="wheelchair" as={ChoiceField} label="Wheelchair access" options={WHEELCHAIR} />
            <FormField name="outdoorSeating" as={ChoiceField} label="Outdoor seating" options={OUTDOOR_SEATING} />
        </>
    );
}
