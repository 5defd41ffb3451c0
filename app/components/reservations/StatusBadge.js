import { stageAt } from '@city-plans/rules/reservations/status.js';
import Badge from '../Badge';

const STAGES = {
    requested: { title: 'Requested', tone: 'neutral' },
    awaiting: { title: 'Awaiting venue', tone: 'warning' },
    confirmed: { title: 'Confirmed', tone: 'success' },
    visited: { title: 'Visited', tone: 'neutral' },
    declined: { title: 'Declined', tone: 'danger' },
    cancelled: { title: 'Cancelled', tone: 'danger' },
    no_show: { title: 'No-show', tone: 'danger' },
};

export default function StatusBadge({ reservation, now }) {
    return <Badge {...STAGES[stageAt(reservation, now)]} />;
}
