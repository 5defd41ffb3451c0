import { foldText } from '@city-plans/rules/search/fold.js';
import { useState } from 'react';
import { useCity } from '../../context/CityContext';
import { useAreas } from '../../hooks/useSearch';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import QueryState from '../QueryState';
import SearchField from '../SearchField';
import Sheet from '../Sheet';

const ANY_AREA = 'Any area';

export default function AreaChip({ area, onChange }) {
    const [isPicking, setPicking] = useState(false);

    function handlePick(name) {
        onChange({ area: name });
        setPicking(false);
    }

    return (
        <>
            <Chip title={area ?? ANY_AREA} selected={Boolean(area)} onPress={() => setPicking(true)} />
            <Sheet visible={isPicking} title="Choose an area" tall onClose={() => setPicking(false)}>
                <AreaList chosen={area} onPick={handlePick} />
            </Sheet>
        </>
    );
}

function AreaList({ chosen, onPick }) {
    const [text, setText] = useState('');
    const areas = useAreas(useCity().city.id);
    const isOffered = ({ name, hasPlaces }) => hasPlaces && foldText(name).includes(foldText(text));

    return (
        <>
            <SearchField label="Search areas" value={text} onChangeText={setText} />
            <QueryState query={areas} compact>
                {({ items }) => (
                    <ChipRow wrap>
                        <Chip title={ANY_AREA} selected={!chosen} onPress={() => onPick(undefined)} />
                        {items.filter(isOffered).map(({ name }) => (
                            <Chip key={name} title={name} selected={name === chosen} onPress={() => onPick(name)} />
                        ))}
                    </ChipRow>
                )}
            </QueryState>
        </>
    );
}
