const refuse = () => Promise.reject(new Error('This build has no app store'));

/** The `PurchaseStore` of a build without the billing module. */
export const unavailableStore = {
  name: 'app-store',
  note: null,
  getPrice: refuse,
  buy: refuse,
  restore: refuse,
  checkOwnership: refuse,
  subscribe: () => () => {},
  finish: refuse,
};
