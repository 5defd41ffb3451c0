import { CATEGORIES } from '@city-plans/rules/constants.js';
import { CATEGORY_DETAILS } from '../../constants/categories';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const KINDS = [
    { title: 'All' },
    { title: 'Events', isEvents: true },
    ...CATEGORIES.map((category) => ({ title: CATEGORY_DETAILS[category].plural, category })),
];

export default function CategoryChips({ filters, onChange }) {
    return (
        <ChipRow>
            {KINDS.map(({ title, category, isEvents }) => (
                <Chip
                    key={title}
                    title={title}
                    selected={filters.category === category && filters.isEvents === isEvents}
                    onPress={() => onChange({ category, isEvents })}
                />
            ))}
        </ChipRow>
    );
}
