import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useGeocode } from '../../hooks/useMap';
import ListRow from '../ListRow';
import Note from '../Note';
import QueryState from '../QueryState';
import SearchField from '../SearchField';

/** Finds an area, or the address of a place that we list, and gives its position. */
export default function AddressSearch({ city, onPick }) {
    const [text, setText] = useState('');
    const matches = useGeocode(city.id, text);

    function handlePick(match) {
        Keyboard.dismiss();
        setText('');
        onPick(match);
    }

    const renderMatches = ({ items }) =>
        items.length === 0 ? (
            <Note>We don't know that spot. Try a nearby street or the neighbourhood, then drag the map.</Note>
        ) : (
            <View>
                {items.map((match) => (
                    <ListRow
                        key={`${match.kind} ${match.label}`}
                        icon={match.kind === 'area' ? MapIcon : MapPin}
                        title={match.label}
                        subtitle={match.kind === 'area' ? city.name : match.area}
                        onPress={() => handlePick(match)}
                    />
                ))}
            </View>
        );

    return (
        <>
            <SearchField label="Find a street or neighbourhood" value={text} onChangeText={setText} />
            {text !== '' && matches.isEnabled && (
                <QueryState query={matches} compact>
                    {renderMatches}
                </QueryState>
            )}
        </>
    );
}
