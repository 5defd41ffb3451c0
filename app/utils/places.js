import { findCity } from '@city-plans/rules/cities/index.js';

const PRICE_SIGNS = { EUR: '€', GBP: '£', JPY: '¥', CNY: '¥', INR: '₹', KRW: '₩', TRY: '₺', RUB: '₽', THB: '฿' };

/** "€€". Currencies with no one-character sign borrow the dollar's, as guidebooks do. */
export const priceSigns = (level, cityId) => (PRICE_SIGNS[findCity(cityId)?.currency] ?? '$').repeat(level);

/** 'middle_eastern' is "Middle eastern". */
export const cuisineName = (cuisine) => cuisine.charAt(0).toUpperCase() + cuisine.slice(1).replace(/_/g, ' ');

/** 'https://www.example.com/menu' is "example.com". */
export const siteName = (url) => url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*/, '');
