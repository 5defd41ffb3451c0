import { MAX_TICKETS_PER_ORDER } from '@city-plans/rules/tickets/schemas.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useCheckout } from '../../hooks/useCheckout';
import { useConfig } from '../../hooks/useConfig';
import { holdCovers } from '../../services/checkout';
import { layout } from '../../styles';
import { formatPrice, postWhen, seatsFor } from '../../utils/posts';
import Panel from '../Panel';
import PostLine from '../posts/PostLine';
import SalesNote from '../posts/SalesNote';
import Screen from '../Screen';
import Stepper from '../Stepper';
import Text from '../Text';
import HoldCountdown from './HoldCountdown';
import PayBar from './PayBar';
import TicketTypeRow from './TicketTypeRow';

const isBarred = (post, type) => type.priceMinor > 0 && post.paidSalesOff !== null;

function firstOrder(post) {
    if (post.hold) return { ticketTypeId: post.hold.ticketTypeId, qty: post.hold.qty };
    const onSale = post.ticketTypes.find((type) => type.remaining > 0 && !isBarred(post, type));
    return { ticketTypeId: (onSale ?? post.ticketTypes[0]).id, qty: 1 };
}

function obstacleTo(post, type) {
    if (post.status !== 'published') return post.cancelledAt ? 'Event cancelled' : 'Sales have ended';
    if (isBarred(post, type)) return 'Not on sale';
    return seatsFor(post, type) === 0 ? 'Sold out' : null;
}

/** The checkout screen for a post that has ticket types. `onDone` gets the ticket. */
export default function OrderForm({ post, onDone }) {
    const { payments } = useConfig();
    const [order, setOrder] = useState(() => firstOrder(post));
    const type = post.ticketTypes.find(({ id }) => id === order.ticketTypeId) ?? post.ticketTypes[0];
    const checkout = useCheckout(post.id, type.priceMinor > 0 && !isBarred(post, type) ? order : null, onDone);
    const { phase, hold } = checkout;
    const isHeld = holdCovers(hold, order);
    const totalMinor = isHeld ? hold.totalMinor : type.priceMinor * order.qty;
    const most = (choice) => Math.max(1, Math.min(MAX_TICKETS_PER_ORDER, seatsFor(post, choice)));

    function choose(choice, qty) {
        if (phase === 'choosing') setOrder({ ticketTypeId: choice.id, qty: Math.min(qty, most(choice)) });
    }

    const footer = (
        <PayBar
            checkout={checkout}
            qty={order.qty}
            totalMinor={totalMinor}
            currency={type.currency}
            obstacle={phase === 'choosing' ? obstacleTo(post, type) : null}
            onPay={() => checkout.pay(order, totalMinor)}
        />
    );

    return (
        <Screen title="Checkout" footer={footer}>
            <PostLine post={post}>
                <Text variant="meta" color="onChip">
                    {postWhen(post)}
                </Text>
                <Text variant="meta" numberOfLines={2}>
                    {post.venue.name}
                </Text>
            </PostLine>
            <View role="radiogroup" aria-label="Ticket type" style={layout.stack}>
                <Text variant="label">Ticket type</Text>
                {post.ticketTypes.map((choice) => (
                    <TicketTypeRow
                        key={choice.id}
                        type={choice}
                        seats={seatsFor(post, choice)}
                        selected={choice === type}
                        disabled={obstacleTo(post, choice) !== null}
                        onPress={() => choose(choice, order.qty)}
                    />
                ))}
            </View>
            <Stepper label="Quantity" value={order.qty} max={most(type)} onChange={(qty) => choose(type, qty)} />
            <Panel>
                <View style={layout.between}>
                    <View style={layout.fill}>
                        <Text variant="label">Total</Text>
                        <Text variant="meta">
                            {order.qty} × {type.name}
                        </Text>
                    </View>
                    <Text variant="display">{formatPrice(totalMinor, type.currency)}</Text>
                </View>
                {hold && totalMinor > 0 ? <HoldCountdown key={hold.id} endsAt={hold.endsAt} /> : null}
            </Panel>
            <SalesNote post={post} />
            {payments === 'test' && totalMinor > 0 && (
                <Text variant="meta" center>
                    This is a test payment. No card is charged.
                </Text>
            )}
        </Screen>
    );
}
