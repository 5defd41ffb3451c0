import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useCity } from '../../context/CityContext';
import Button from '../Button';
import Note from '../Note';
import PermissionPrompt from '../PermissionPrompt';
import CityList from './CityList';

/** Sets where the user is looking: by position, or by name. */
export default function CityChooser({ onChosen }) {
    const { city, locationStatus, chooseCity, locate } = useCity();
    const [isLocating, setLocating] = useState(false);

    async function handleLocate() {
        setLocating(true);
        const position = await locate();
        setLocating(false);
        if (position) onChosen?.();
    }

    function handleChoose(id) {
        chooseCity(id);
        onChosen?.();
    }

    return (
        <>
            <Button title="Use my location" icon={LocateFixed} busy={isLocating} onPress={handleLocate} />
            {locationStatus === 'denied' && (
                <PermissionPrompt compact icon={null} title="Location is off" message="You can pick a city instead." />
            )}
            {locationStatus === 'unavailable' && (
                <Note tone="warning">Your position could not be found. Pick a city instead.</Note>
            )}
            <CityList value={city?.id} onChange={handleChoose} />
        </>
    );
}
