/** The 14 allergens of EU Regulation 1169/2011, Annex II, in its order. */
export const ALLERGEN_LABELS = {
    gluten: 'Gluten',
    crustaceans: 'Crustaceans',
    eggs: 'Eggs',
    fish: 'Fish',
    peanuts: 'Peanuts',
    soy: 'Soy',
    milk: 'Milk',
    nuts: 'Tree nuts',
    celery: 'Celery',
    mustard: 'Mustard',
    sesame: 'Sesame',
    sulphites: 'Sulphites',
    lupin: 'Lupin',
    molluscs: 'Molluscs',
};

export const ALLERGENS = Object.keys(ALLERGEN_LABELS);

export const MENU_LIMITS = {
    menus: 12,
    sections: 300,
    items: 5000,
    prices: 6,
    title: 80,
    itemName: 120,
    description: 600,
    priceLabel: 40,
    fileBytes: 5 * 1024 * 1024,
};

/** What a spreadsheet's column can hold. */
export const COLUMN_ROLE_LABELS = {
    name: 'Name',
    description: 'Description',
    section: 'Section',
    price: 'Price',
    cents: 'Price in cents',
    whole: 'Price in whole units',
    size: 'Size',
    currency: 'Currency',
    diets: 'Diets',
    allergens: 'Allergens',
    soldOut: 'Sold out',
    ignore: 'Leave out',
};
