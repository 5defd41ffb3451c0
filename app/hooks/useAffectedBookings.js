import { useConfirm } from '../context/DialogContext';
import ApiError from '../services/ApiError';
import { formatDateTime } from '../utils/time';
import { countOf, joinFacts } from '../utils/words';

function question({ bookings, total }) {
    const lines = bookings.map(({ date, time, guestName, partySize }) =>
        joinFacts(formatDateTime(`${date}T${time}`), guestName, countOf(partySize, 'guest')),
    );
    if (total > bookings.length) lines.push(`and ${total - bookings.length} more`);
    const them = total === 1 ? 'it' : 'them';
    return {
        title: `This affects ${countOf(total, 'booking')}`,
        message: `${lines.join('\n')}\n\nKept bookings stay in the day book. Guests get a notice if you cancel.`,
        choices: [
            { label: `Save and keep ${them}`, value: 'keep', variant: 'primary' },
            { label: `Save and cancel ${them}`, value: 'cancel', variant: 'danger' },
        ],
        cancelLabel: 'Go back',
    };
}

/**
 * Gives `askAffected(send)`. It calls `send()`, and if the server says that bookings are in the way, lists them and
 * calls `send('keep')` or `send('cancel')`. Going back rejects as `dismissed`, which forms and banners keep quiet about.
 */
export function useAffectedBookings() {
    const confirm = useConfirm();
    return async function askAffected(send) {
        try {
            return await send();
        } catch (error) {
            if (error.code !== 'bookings_affected') throw error;
            const choice = await confirm(question(error.details));
            if (!choice) throw new ApiError({ code: 'dismissed', message: 'Nothing was changed.' });
            return send(choice);
        }
    };
}
