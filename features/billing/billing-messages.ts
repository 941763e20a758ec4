export const BILLING_MESSAGES = {
  offline: "You're offline",
  unavailable: 'Purchases aren’t available in this version of Oaktag yet.',
  timeout: 'The store is taking too long to answer.',
  failed: 'The store couldn’t complete the request.',
};
