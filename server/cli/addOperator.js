import { SetupError } from '../errors.js';
import { makeOperator } from '../features/accounts/service.js';
import { requireExistingData, withDatabase } from './withDatabase.js';

export default async function addOperator(email) {
    requireExistingData();
    const found = await withDatabase((ctx) => makeOperator(ctx, email.trim().toLowerCase()));
    // Naming an address ahead of its account would hand the role to whoever signed up with it first.
    if (!found)
        throw new SetupError(`No account has the e-mail ${email}. Sign up in the app first, then run this again.`);
    console.log(`${email} is now an operator.`);
}
