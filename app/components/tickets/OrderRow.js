import { formatMoney } from '@city-plans/rules/money.js';
import { useConfirm } from '../../context/DialogContext';
import { useRefund } from '../../hooks/usePosts';
import { formatPrice } from '../../utils/posts';
import { formatAgo, formatTime } from '../../utils/time';
import { countOf, joinFacts } from '../../utils/words';
import Button from '../Button';
import ListRow from '../ListRow';
import TicketBadge from './TicketBadge';

export default function OrderRow({ order }) {
    const confirm = useConfirm();
    const refund = useRefund(order.id);
    const { qty, totalMinor, currency, scannedLocal } = order;
    const buyer = order.buyerName ?? 'Deleted account';

    async function handleRefund() {
        const money = totalMinor > 0 ? `${formatMoney(totalMinor, currency)} goes back to them, and the` : 'The';
        const isSure = await confirm({
            title: `Refund ${buyer}?`,
            message: `${money} ticket stops working. This frees ${countOf(qty, 'seat')}.`,
            confirmLabel: 'Refund ticket',
            destructive: true,
        });
        if (isSure) refund.mutate();
    }

    const what = joinFacts(`${qty} × ${order.typeName}`, formatPrice(totalMinor, currency));
    const when = scannedLocal ? `Admitted at ${formatTime(scannedLocal)}` : `Bought ${formatAgo(order.createdAt)}`;
    const refundButton = (
        <Button
            variant="link"
            title="Refund"
            label={`Refund ${buyer}`}
            busy={refund.isPending}
            onPress={handleRefund}
        />
    );
    return (
        <ListRow
            title={buyer}
            subtitle={`${what}\n${when}`}
            right={order.status === 'refunded' ? <TicketBadge ticket={order} /> : refundButton}
        />
    );
}
