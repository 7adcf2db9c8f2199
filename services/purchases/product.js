/** Must match the product in App Store Connect and in Play Console. */
export const PRODUCT_ID = 'unlock_all_topics';
