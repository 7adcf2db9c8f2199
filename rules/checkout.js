/** 'buy' or 'restore' while one is under way, else null. Loading the price holds nothing up. */
export function busyWith(request) {
  return request?.outcome === null && request.action !== 'price' ? request.action : null;
}

/** What to show a parent, given what the device owns and their latest request to billing. */
export function describeCheckout(unlock, { price, request }) {
  return {
    price,
    isPricing: request?.action === 'price' && request.outcome === null,
    busy: busyWith(request),
    hasFailed: failureOf(request) !== null,
    notices: noticesFor(unlock, request),
  };
}

function noticesFor({ fullUnlocked, isPending, purchase }, request) {
  const foundNothing = request?.outcome === 'nothing-found';
  const isRestored = request?.action === 'restore' && request.outcome === 'purchased';
  const notices = [failureOf(request)];

  if (fullUnlocked && foundNothing) notices.push('unlocked-but-unlisted');
  else if (fullUnlocked) notices.push(isRestored ? 'restored' : 'unlocked');
  else if (isPending) notices.push('pending');
  // A purchase that is on record but no longer unlocks has been refunded.
  else notices.push(foundNothing && 'nothing-found', purchase && 'refunded');

  return notices.filter(Boolean);
}

function failureOf(request) {
  const outcome = request?.outcome;
  // A silent Buy is most often a parent who is still in the payment sheet.
  if (outcome === 'no-answer' && request.action !== 'buy') return 'unavailable';
  return outcome === 'unavailable' || outcome === 'restricted' ? outcome : null;
}
