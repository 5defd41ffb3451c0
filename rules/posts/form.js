import { array, object, string } from 'yup';
import { moneyToText, parseMoney } from '../money.js';
import { postChangesSchema, ticketTypeSchema, timesProblem } from './schemas.js';

const { title, body, startsLocal, endsLocal } = postChangesSchema.fields;

const typedTicketType = ticketTypeSchema.pick(['name', 'capacity']).shape({
    price: string().test(
        'price',
        'Enter a price such as 12.50, or 0 for free.',
        (typed, { parent }) => parseMoney(typed, parent.currency) !== null,
    ),
});

/** The editor's values: the API's rules, with prices as they are typed. */
export const postFormSchema = object({
    title: title.required(),
    body,
    startsLocal,
    endsLocal,
    ticketTypes: array(typedTicketType),
}).test('times', (values, { createError }) => {
    const problem = timesProblem(values.kind, values.startsLocal, values.endsLocal);
    return !problem || createError({ path: `${problem.field}Local`, message: problem.message });
});

export const toPostForm = (post) => ({
    kind: post.kind,
    status: post.status,
    title: post.title,
    body: post.body,
    cover: post.coverId ? [post.cover] : [],
    startsLocal: post.startsLocal,
    endsLocal: post.endIsAssumed ? null : post.endsLocal,
    ticketTypes: post.ticketTypes.map((type) => ({ ...type, price: moneyToText(type.priceMinor, type.currency) })),
});

export const fromPostForm = ({ cover, ticketTypes, ...fields }) => ({
    ...fields,
    coverId: cover[0]?.id ?? null,
    ticketTypes: ticketTypes.map(({ id, name, price, currency, capacity }) => ({
        ...{ id, name, currency },
        priceMinor: parseMoney(price, currency),
        capacity: Number(capacity),
    })),
});
