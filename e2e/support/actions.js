/* What a person does on a page, or within one part of it. A string matches the whole name; a pattern, any part. */

const whole = (name) => ({ exact: typeof name === 'string' });

export const button = (page, name) => page.getByRole('button', { name, ...whole(name) });

export const shown = (page, text) => page.getByText(text, whole(text)).filter({ visible: true });

export const see = (page, text) => shown(page, text).first().waitFor();

/** Presses each in turn. Of buttons with one name, the last is the one on top: a dialog's or a sheet's. */
export async function press(page, ...names) {
    for (const name of names) await button(page, name).last().click();
}

export const openTab = (page, name) => page.getByRole('tab', { name, ...whole(name) }).click();

export async function fill(page, fields) {
    for (const [label, text] of Object.entries(fields)) {
        await page.getByLabel(label, whole(label)).filter({ visible: true }).last().fill(text);
    }
}

/** Completes the sign-up screen that a guest's action has opened. */
export async function signUp(page, name) {
    const email = `${name.replace(/\W/g, '')}.${Date.now()}@example.com`;
    await fill(page, { Name: name, Email: email, Password: 'a long password' });
    await press(page, 'Create account');
}

/** Airplane mode from the next start on. A phone has the app installed, so its files load while every call fails. */
export const cutOffServer = (page) =>
    page.route('**/*', (route) => (route.request().resourceType() === 'fetch' ? route.abort() : route.fallback()));
