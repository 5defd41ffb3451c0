import { CATEGORIES } from '@city-plans/rules/constants.js';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { CATEGORY_DETAILS } from '../../constants/categories';
import { space } from '../../styles';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

export default function MapFilters({ filters, onChange }) {
    const toggle = (name, value) => onChange({ ...filters, [name]: filters[name] === value ? undefined : value });
    return (
        <ChipRow style={styles.row}>
            <Chip
                title="Open now"
                icon={Clock}
                selected={filters.openNow === true}
                onPress={() => toggle('openNow', true)}
            />
            {CATEGORIES.map((category) => (
                <Chip
                    key={category}
                    title={CATEGORY_DETAILS[category].plural}
                    icon={CATEGORY_DETAILS[category].icon}
                    selected={filters.category === category}
                    onPress={() => toggle('category', category)}
                />
            ))}
        </ChipRow>
    );
}

const styles = StyleSheet.create({
    row: { marginVertical: space.sm },
});
