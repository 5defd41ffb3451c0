import { awardAchievements } from '../achievements/service.js';
import { recordInteraction } from '../interactions/service.js';
import { notify } from '../notices/service.js';
import { publish } from '../realtime/service.js';

/** Has the buyer's open apps fetch the ticket again. */
export const showChange = (ctx, { id, buyerId, status }) => publish(ctx, [buyerId], 'ticket.updated', { id, status });

export async function tellBuyer(ctx, ticket, title, body) {
    await notify(ctx, ticket.buyerId, title, body, { screen: 'Ticket', params: { id: ticket.id } });
    await showChange(ctx, ticket);
}

/** What follows a purchase. It runs after the sale has committed, so that none of it holds the stock's lock. */
export async function welcomeBuyer(ctx, ticket) {
    await showChange(ctx, ticket);
    await recordInteraction(ctx, ticket.buyerId, ticket.postId, 'book');
    await awardAchievements(ctx, ticket.buyerId, 'booking');
}
