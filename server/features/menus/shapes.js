import { array, boolean, extend, instant, integer, media, object, page, string } from '../../http/shapes.js';

const dish = object({
    name: string,
    description: string,
    prices: array(object({ label: string, priceMinor: integer })),
    diets: array(string),
    allergens: array(string),
    soldOut: boolean,
});

const item = extend(dish, { id: string, photo: media });

const section = object({ id: string, name: string, items: array(item) });

export const menuList = page(
    object({ id: string, name: string, currency: string, updatedAt: instant, sections: array(section) }),
    { menuUrl: string, venueName: string },
);

export const menuPreview = object({ itemCount: integer, items: array(extend(item, { currency: string })) });

export const importPreview = object({
    currency: string,
    columns: array(object({ key: string, header: string, role: string, examples: array(string), sheet: string })),
    sections: array(object({ name: string, items: array(extend(dish, { priceMinor: integer })) })),
    problems: array(object({ row: integer, sheet: string, message: string })),
    notes: array(string),
});
