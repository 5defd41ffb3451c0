import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import Chip from '../Chip';
import Sheet from '../Sheet';
import Directions from './Directions';

/** `place` needs `id`, `name`, `lat` and `lng`; its address and area are shown if it has them. */
export default function DirectionsChip({ place }) {
    const [isOpen, setOpen] = useState(false);
    return (
        <>
            <Chip title="Directions" icon={Navigation} onPress={() => setOpen(true)} />
            <Sheet visible={isOpen} title={`Getting to ${place.name}`} onClose={() => setOpen(false)}>
                <Directions place={place} />
            </Sheet>
        </>
    );
}
