/** Returns 'buy' or 'restore' while that is under way, and otherwise null. */
export function busyWith(request) {
  return request?.outcome === null && request.action !== 'price' ? request.action : null;
}

/** What to show a parent, given what the device owns and their latest request to billing. */
export function describeCheckout(unlock, { price, request }) {
  return {
    price,
    isPricing: request?.action === 'price' && request.outcome === null,
    busy: busyWith(request),
    canSell: unlock.billing.canSell,
    hasFailed: failureOf(request) !== null,
    notices: noticesFor(unlock, request),
  };
}

function noticesFor({ fullUnlocked, isPending, purchase }, request) {
  const foundNothing = request?.outcome === 'nothing-found';
  const foundItWaiting = foundNothing || request?.outcome === 'still-pending';
  const isRestored = request?.action === 'restore' && request.outcome === 'purchased';
  const notices = [failureOf(request)];

  if (fullUnlocked && foundNothing) notices.push('unlocked-but-unlisted');
  else if (fullUnlocked) notices.push(isRestored ? 'restored' : 'unlocked');
  else if (isPending) notices.push(foundItWaiting && 'still-pending', 'pending');
  // A purchase that is on record while the topics are locked must have been revoked.
  else notices.push(foundNothing && 'nothing-found', purchase && 'revoked');

  return notices.filter(Boolean);
}

function failureOf(request) {
  const outcome = request?.outcome;
  // When Buy gets no answer, the parent is probably still paying, so that is not called a failure.
  if (outcome === 'no-answer' && request.action !== 'buy') return 'unavailable';
  return outcome === 'unavailable' || outcome === 'restricted' ? outcome : null;
}
