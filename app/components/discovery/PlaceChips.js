import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useCity } from '../../context/CityContext';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import AreaChip from './AreaChip';
import { formatMoment, refinementsOf } from './filters';
import TableSheet from './TableSheet';

export default function PlaceChips({ filters, onChange }) {
    const { city } = useCity();
    const [isChoosingTable, setChoosingTable] = useState(false);
    const { table, openNow, area } = filters;

    function handleTable(chosen) {
        // A table tomorrow has nothing to do with being open now.
        onChange({ table: chosen, ...(chosen && { openNow: undefined, openAt: undefined }) });
        setChoosingTable(false);
    }

    return (
        <ChipRow>
            {refinementsOf(filters, city).map(({ name, title }) => (
                <Chip
                    key={name}
                    icon={X}
                    title={title}
                    label={`Remove ${title}`}
                    selected
                    onPress={() => onChange({ [name]: undefined })}
                />
            ))}
            <Chip
                icon={Users}
                title={table ? `${table.partySize} · ${formatMoment(table)}` : 'Find a table'}
                selected={Boolean(table)}
                onPress={() => setChoosingTable(true)}
            />
            <Chip
                title="Open now"
                selected={Boolean(openNow)}
                onPress={() => onChange({ openNow: openNow ? undefined : true, openAt: undefined })}
            />
            <AreaChip area={area} onChange={onChange} />
            {isChoosingTable && (
                <TableSheet table={table} onChange={handleTable} onClose={() => setChoosingTable(false)} />
            )}
        </ChipRow>
    );
}
