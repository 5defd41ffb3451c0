import { newClaim } from '@city-plans/rules/venues/schemas.js';
import { useBanner } from '../../context/BannerContext';
import { useClaimPlace } from '../../hooks/useClaims';
import Form from '../Form';
import FormField from '../FormField';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';
import Text from '../Text';

export default function ClaimSheet({ place, onClose, onSent = onClose }) {
    const claim = useClaimPlace(place.id);
    const { showBanner } = useBanner();

    async function handleSubmit(values) {
        await claim.mutateAsync(values);
        showBanner({ title: 'Claim sent', body: "We'll tell you here once it has been checked.", tone: 'success' });
        onSent();
    }

    return (
        <Sheet title={`Claim ${place.name}`} onClose={onClose}>
            <Form initialValues={{ evidence: '' }} schema={newClaim} onSubmit={handleSubmit}>
                <Text color="secondary">
                    It's free, and the place keeps other people's reviews. A person checks each claim before the page
                    becomes yours.
                </Text>
                <FormField
                    name="evidence"
                    label="How we can check"
                    placeholder="Your role, and a phone number or address at the place"
                    multiline
                    maxLength={500}
                />
                <SubmitButton title="Send claim" />
            </Form>
        </Sheet>
    );
}
