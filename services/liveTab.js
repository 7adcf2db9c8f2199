/** A phone runs one copy of the app, so no other can take over. */
export const claimTab = () => () => {};
export const reloadTab = () => {};
