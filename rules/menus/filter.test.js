import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterSections } from './filter.js';

const sections = [
    {
        name: 'Starters',
        items: [
            { name: 'Croquetas de jamón', description: 'With béchamel', diets: [], allergens: ['gluten', 'milk'] },
            { name: 'Pimientos', description: null, diets: ['vegan'], allergens: [] },
        ],
    },
    { name: 'Desserts', items: [{ name: 'Flan', description: null, diets: ['vegetarian'], allergens: null }] },
];
const names = (filters) =>
    filterSections(sections, filters).sections.flatMap(({ items }) => items.map(({ name }) => name));

test('search ignores accents and word order, and covers descriptions and sections', () => {
    assert.deepEqual(names({ search: 'BECHAMEL jamon' }), ['Croquetas de jamón']);
    assert.deepEqual(names({ search: 'dessert' }), ['Flan']);
    assert.deepEqual(names({ search: 'null' }), []);
});

test('a vegan dish suits a vegetarian, but not the other way round', () => {
    assert.deepEqual(names({ diets: ['vegetarian'] }), ['Pimientos', 'Flan']);
    assert.deepEqual(names({ diets: ['vegan'] }), ['Pimientos']);
});

test('an item with no allergen information never passes as free of one', () => {
    assert.deepEqual(names({ allergens: ['milk'] }), ['Pimientos']);
    assert.equal(filterSections(sections, { allergens: ['milk'] }).unknownCount, 1);
    assert.equal(filterSections(sections, {}).unknownCount, 0);
});
