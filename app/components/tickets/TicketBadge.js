import Badge from '../Badge';

const BADGES = {
    pending_payment: { title: 'Not paid', tone: 'warning' },
    valid: { title: 'Valid', tone: 'success' },
    used: { title: 'Used' },
    refunded: { title: 'Refunded', tone: 'danger' },
    cancelled: { title: 'Not bought' },
};

export default function TicketBadge({ ticket }) {
    const isMissed = ticket.status === 'valid' && ticket.isUpcoming === false;
    return <Badge {...(isMissed ? { title: 'Ended' } : BADGES[ticket.status])} />;
}
