const refuse = () => Promise.reject(new Error('This build has no billing'));

/** The `PurchaseStore` of a release in a browser, or of any build without the billing module. */
export const noBilling = {
  name: 'none',
  note: 'Buying needs the phone app',
  canSell: false,
  listsPending: false,
  getPrice: async () => null,
  buy: refuse,
  restore: refuse,
  checkOwnership: refuse,
  subscribe: () => () => {},
  finish: refuse,
};
