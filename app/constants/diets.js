export const DIET_LABELS = {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    gluten_free: 'Gluten-free',
    halal: 'Halal',
    kosher: 'Kosher',
};

export const DIET_OPTIONS = Object.entries(DIET_LABELS).map(([value, label]) => ({ value, label }));
