import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ActionBar from '../components/ActionBar';
import OwnedVenue from '../components/business/OwnedVenue';
import Button from '../components/Button';
import PinPicker from '../components/map/PinPicker';
import Screen from '../components/Screen';
import { useBanner } from '../context/BannerContext';
import { useConfirm } from '../context/DialogContext';
import { useConfirmPin } from '../hooks/useVenues';
import { openScreen } from '../services/navigation';

const UNMOVED_QUESTION = {
    title: 'Is the pin on your entrance?',
    message: "It hasn't been moved from the middle of the area.",
    confirmLabel: 'Yes, go live',
    cancelLabel: 'Move the pin',
};

export default function VenuePinScreen({ route }) {
    return (
        <OwnedVenue venueId={route.params.venueId} title="Place your pin">
            {(venue) => <PinEditor venue={venue} />}
        </OwnedVenue>
    );
}

function PinEditor({ venue }) {
    const [pin, setPin] = useState({ lat: venue.lat, lng: venue.lng });
    const [isNew] = useState(venue.status === 'pending');
    const confirmPin = useConfirmPin(venue.id);
    const { showBanner } = useBanner();
    const confirm = useConfirm();
    const navigation = useNavigation();

    function handleConfirmed() {
        showBanner({ title: isNew ? `${venue.name} is live` : 'Pin moved', tone: 'success' });
        if (isNew) openScreen('Business', { venueId: venue.id });
        else navigation.goBack();
    }

    async function handleConfirm() {
        const isUntouched = isNew && pin.lat === venue.lat && pin.lng === venue.lng;
        if (!isUntouched || (await confirm(UNMOVED_QUESTION))) confirmPin.mutate(pin, { onSuccess: handleConfirmed });
    }

    const footer = (
        <ActionBar>
            <Button
                title={isNew ? 'Confirm pin and go live' : 'Save pin'}
                busy={confirmPin.isPending}
                onPress={handleConfirm}
            />
        </ActionBar>
    );

    return (
        <Screen title="Place your pin" subtitle={isNew ? 'Step 2 of 2' : venue.name} footer={footer}>
            <PinPicker venue={venue} value={pin} onChange={setPin} />
        </Screen>
    );
}
