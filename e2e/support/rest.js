/** Runs in the page before the app, and counts its calls to the server. */
export function countCalls() {
    const { fetch } = window;
    window.openCalls = 0;
    window.fetch = (...request) => {
        window.openCalls++;
        return fetch(...request).finally(() => window.openCalls--);
    };
}

/** Runs in the page. True once nothing has been loading or moving for some frames. */
function isAtRest() {
    const isBusy =
        window.openCalls > 0 ||
        document.fonts.status === 'loading' ||
        document
            .getAnimations()
            .some(({ playState, effect }) => playState === 'running' && effect.getTiming().iterations === 1) ||
        !document.querySelector('[role=button], [role=tab]') ||
        [...document.querySelectorAll('[aria-label=Loading]')].some((spinner) => spinner.checkVisibility());
    const look = document.body.innerHTML;
    window.stillFrames = !isBusy && look === window.lastLook ? window.stillFrames + 1 : 0;
    window.lastLook = look;
    return window.stillFrames > 5;
}

export async function comeToRest(page) {
    await page.evaluate(() => delete window.lastLook);
    await page.waitForFunction(isAtRest);
}
