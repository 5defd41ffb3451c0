import { array, boolean, object, string } from 'yup';
import { DIETS } from '../constants.js';
import { id, optionalText, text, wholeNumber } from '../fields.js';
import { MAX_PRICE_MINOR, moneyToText, parseMoney } from '../money.js';
import { ALLERGENS, COLUMN_ROLE_LABELS, MENU_LIMITS } from './constants.js';

const HTTPS_LINK = /^https:\/\/[^\s/@?#\\.]+(\.[^\s/@?#\\.]+)+([/?#]\S*)?$/i;
const COLUMN_ROLES = new RegExp(`^(\\d+\\.\\d+:(${Object.keys(COLUMN_ROLE_LABELS).join('|')})(,|$))*$`);

const someOf = (values) => array(string().oneOf(values).required()).max(values.length);

export const menuTitle = object({ name: text(1, MENU_LIMITS.title).required().label('Name') });

export const newOrder = object({ ids: array(id().required()).max(MENU_LIMITS.items).required() });

const itemPrice = object({
    label: optionalText(MENU_LIMITS.priceLabel).default(null).label('Size'),
    priceMinor: wholeNumber(0, MAX_PRICE_MINOR).required().label('Price'),
});

export const menuItem = object({
    name: text(1, MENU_LIMITS.itemName).required().label('Name'),
    description: optionalText(MENU_LIMITS.description).default(null).label('Description'),
    prices: array(itemPrice.required()).max(MENU_LIMITS.prices).default([]).label('Prices'),
    photoId: id().nullable().default(null),
    diets: someOf(DIETS).default([]),
    // Null is "not known"; an empty list says that there are none.
    allergens: someOf(ALLERGENS).nullable().default(null),
    soldOut: boolean().default(false),
});

/** The same item as it is typed: a price is text, and may be left blank unless it has a size. */
export function menuItemForm(currency) {
    const price = string()
        .trim()
        .test('amount', `Enter an amount such as ${moneyToText(1250, currency)}.`, (typed, { parent }) =>
            typed ? parseMoney(typed, currency) !== null : !parent.label,
        );
    return menuItem.shape({ prices: array(itemPrice.pick(['label']).shape({ price })) });
}

/** `sectionId` moves the item within its menu. */
export const editedMenuItem = menuItem.shape({ sectionId: id() });

export const soldOutMark = object({ soldOut: boolean().required() });

/** A link, an upload, or neither to remove it. */
export const menuSource = object({
    url: optionalText(500)
        .matches(HTTPS_LINK, 'The link must be a web address that starts with https://.')
        .label('Link'),
    mediaId: id().nullable(),
}).test('one', 'Give a link or a file, not both.', ({ url, mediaId }) => !(url && mediaId));

/** `roles` reassigns columns by their keys: "0.2:price,0.3:ignore". */
export const importOptions = object({
    roles: string().max(4000).matches(COLUMN_ROLES, 'roles must look like 0.2:price,0.3:ignore.').default(''),
});

/** `menuId` names a menu to replace. */
export const importConfirmation = importOptions.concat(menuTitle).shape({ menuId: id() });
