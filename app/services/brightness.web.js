/** A browser has no say in the screen's brightness. */
export const brightenScreen = () => () => {};
