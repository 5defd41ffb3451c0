import { useConfirm } from '../../context/DialogContext';
import { useChangeVenue } from '../../hooks/useVenues';
import SwitchRow from '../SwitchRow';

/** Hides a venue from everybody but its owner, or shows it again. It saves at once. */
export default function ListingSwitch({ venue }) {
    const change = useChangeVenue(venue.id);
    const confirm = useConfirm();

    async function handleChange(isListed) {
        const question = {
            title: `Hide ${venue.name}?`,
            message: 'Nobody will find it or make new bookings. Bookings and tickets that people hold still stand.',
            confirmLabel: 'Hide it',
            destructive: true,
        };
        if (isListed || (await confirm(question))) change.mutate({ status: isListed ? 'live' : 'hidden' });
    }

    return (
        <SwitchRow
            label="Listed"
            hint={
                venue.isSuspended
                    ? 'An operator has hidden this venue.'
                    : 'People can find it in search, the feed and the map.'
            }
            value={venue.status === 'live'}
            disabled={venue.isSuspended || change.isPending}
            onChange={handleChange}
        />
    );
}
