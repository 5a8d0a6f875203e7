/** Asks before the app is closed, until the returned function is called. A phone cannot ask. */
export const warnBeforeClosing = () => () => {};
