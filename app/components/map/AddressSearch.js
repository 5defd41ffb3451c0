import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useGeocode } from '../../hooks/useMap';
import Chip from '../Chip';
import ListRow from '../ListRow';
import Note from '../Note';
import QueryState from '../QueryState';
import SearchField from '../SearchField';

/** Finds an area, or the address of a place that we list, and gives its position. It offers the street of `address`. */
export default function AddressSearch({ city, address, onPick }) {
    const [text, setText] = useState('');
    const matches = useGeocode(city.id, text);

    // We hold only the addresses of listed places, so a neighbour on the same street is the likeliest match.
    const street = address
        ?.split(',')
        .map((part) => part.replace(/\S*\d\S*/g, '').trim())
        .find(Boolean);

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
            {text === '' && street ? (
                <Chip icon={Search} title={`Find ${street}`} onPress={() => setText(street)} style={styles.offer} />
            ) : null}
            {text !== '' && matches.isEnabled && (
                <QueryState query={matches} compact>
                    {renderMatches}
                </QueryState>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    offer: { alignSelf: 'flex-start' },
});
