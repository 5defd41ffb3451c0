import { sql } from 'kysely';

export const couldSeat = () => sql`venues.takes_reservations`;

export const keepThoseWithRoom = (_ctx, rows) => rows;
