import { returnMoney } from './service.js';

export const tasks = { refund: returnMoney };
