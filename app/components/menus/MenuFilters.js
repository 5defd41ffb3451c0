import { dietsSuited } from '@city-plans/rules/menus/filter.js';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { DIET_LABELS } from '../../constants/diets';
import { layout } from '../../styles';
import { ALLERGEN_OPTIONS, listAllergens } from '../../utils/menus';
import { countOf } from '../../utils/words';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import ChoiceField from '../ChoiceField';
import Note from '../Note';
import Sheet from '../Sheet';
import SheetFooter from '../SheetFooter';

/** `filters` is `{diets, allergens}`. Only the diets that some item of `menus` suits are offered. */
export default function MenuFilters({ menus, filters, unknownCount, onChange }) {
    const [isChoosing, setChoosing] = useState(false);
    const { diets, allergens } = filters;
    const offered = useMemo(() => {
        const items = menus.flatMap(({ sections }) => sections.flatMap((section) => section.items));
        return dietsSuited(items.flatMap((item) => item.diets));
    }, [menus]);

    const toggle = (diet) => (diets.includes(diet) ? diets.filter((other) => other !== diet) : [...diets, diet]);
    const alsoHidden = unknownCount > 0 ? `, and ${countOf(unknownCount, 'item')} with no allergen information` : '';

    return (
        <View style={layout.tight}>
            <ChipRow bleed>
                <Chip
                    icon={ShieldAlert}
                    title={allergens.length > 0 ? `Allergens · ${allergens.length}` : 'Allergens'}
                    selected={allergens.length > 0}
                    onPress={() => setChoosing(true)}
                />
                {offered.map((diet) => (
                    <Chip
                        key={diet}
                        title={DIET_LABELS[diet]}
                        selected={diets.includes(diet)}
                        onPress={() => onChange({ diets: toggle(diet) })}
                    />
                ))}
            </ChipRow>
            {allergens.length > 0 && (
                <Note tone="warning">{`Hiding items with ${listAllergens(allergens)}${alsoHidden}. Always tell the staff about an allergy.`}</Note>
            )}
            <Sheet visible={isChoosing} title="Hide allergens" onClose={() => setChoosing(false)}>
                <ChoiceField
                    multiple
                    options={ALLERGEN_OPTIONS}
                    value={allergens}
                    onChange={(chosen) => onChange({ allergens: chosen })}
                    hint="Items with no allergen information are hidden too."
                />
                <SheetFooter>
                    <Button title="Done" onPress={() => setChoosing(false)} />
                </SheetFooter>
            </Sheet>
        </View>
    );
}
