import { MENU_LIMITS } from '@city-plans/rules/menus/constants.js';
import { Refusal } from '../../../errors.js';

const megabytes = MENU_LIMITS.fileBytes / 1024 / 1024;
const rows = MENU_LIMITS.items.toLocaleString('en');

export const tooLarge = () =>
    new Refusal(413, 'too_large', `A menu file can be at most ${megabytes} MB, also after unzipping.`);

export const tooManyRows = () =>
    new Refusal(413, 'too_many_rows', `A menu file can have at most ${rows} rows. Split it into several menus.`);

export const unreadable = (message) => new Refusal(400, 'unreadable_file', message);

export const tooMuch = () =>
    unreadable('This file holds too much to read. Remove the rows and columns that are not the menu.');
