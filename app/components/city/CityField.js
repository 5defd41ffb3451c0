import { findCity } from '@city-plans/rules/cities/index.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { colors, layout } from '../../styles';
import FieldFrame from '../FieldFrame';
import Sheet from '../Sheet';
import Tappable from '../Tappable';
import Text from '../Text';
import CityList from './CityList';

/** A form control whose value is a city's id. */
export default function CityField({ value, onChange, ...frame }) {
    const [isOpen, setOpen] = useState(false);
    const name = findCity(value)?.name ?? 'Choose a city';

    function handleChoose(id) {
        setOpen(false);
        onChange(id);
    }

    return (
        <FieldFrame {...frame}>
            <Tappable label={`${frame.label}: ${name}`} onPress={() => setOpen(true)} style={layout.field}>
                <Text variant="large" color={value ? 'text' : 'secondary'} style={layout.fill}>
                    {name}
                </Text>
                <ChevronDown size={18} color={colors.secondary} />
            </Tappable>
            <Sheet tall visible={isOpen} title="Choose a city" onClose={() => setOpen(false)}>
                <CityList value={value} onChange={handleChoose} />
            </Sheet>
        </FieldFrame>
    );
}
