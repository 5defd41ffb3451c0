import { foldText } from '@city-plans/rules/search/fold.js';
import { useField } from 'formik';
import { View } from 'react-native';
import { useAreas } from '../../hooks/useSearch';
import { layout } from '../../styles';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';

const MOST_SUGGESTED_AREAS = 6;

/** Where a venue is, and how to reach it. */
export default function ContactFields({ cityId }) {
    return (
        <>
            <FormField name="address" label="Address" maxLength={200} autoComplete="street-address" />
            {cityId ? <AreaField cityId={cityId} /> : null}
            <FormField name="phone" label="Phone (optional)" maxLength={30} inputMode="tel" autoComplete="tel" />
            <FormField
                name="website"
                label="Website (optional)"
                maxLength={300}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
            />
        </>
    );
}

/** Suggests the listed areas, since the area filter finds a venue only under one spelling. */
function AreaField({ cityId }) {
    const [{ value }, , { setValue }] = useField('area');
    const names = (useAreas(cityId).data?.items ?? []).map((area) => area.name);
    const typed = foldText(value);
    const matches = typed && !names.includes(value) ? names.filter((name) => foldText(name).includes(typed)) : [];

    return (
        <View style={layout.tight}>
            <FormField name="area" label="Area" hint="Left empty, it is taken from your pin." maxLength={80} />
            {matches.length > 0 && (
                <ChipRow bleed>
                    {matches.slice(0, MOST_SUGGESTED_AREAS).map((name) => (
                        <Chip key={name} title={name} onPress={() => setValue(name)} />
                    ))}
                </ChipRow>
            )}
        </View>
    );
}
