export const WHEELCHAIR_LABELS = {
    yes: 'Wheelchair accessible',
    limited: 'Partly wheelchair accessible',
    no: 'Not wheelchair accessible',
};

/** Offered in the venue editor, spelt as OpenStreetMap spells them so that search treats both alike. */
export const COMMON_CUISINES = [
    ...['regional', 'spanish', 'tapas', 'mediterranean', 'italian', 'pizza', 'french', 'seafood', 'grill', 'burger'],
    ...['mexican', 'japanese', 'chinese', 'indian', 'thai', 'middle_eastern', 'brunch', 'coffee_shop', 'bakery'],
];
