const SECTIONS = [
  {
    heading: 'In short',
    text:
      'This app collects nothing and shares nothing. It has no accounts, adverts, analytics, ' +
      'crash reports or tracking.',
  },
  {
    heading: 'What stays on this device',
    text:
      'The app keeps answers and how long they took, progress and mock scores. For stars and Words ' +
      'to learn, it keeps how often each question was missed and when it was last right. It also ' +
      'keeps the number of replaced questions whose notice was dismissed, the unanswered question ' +
      'for parents and recent misses at it, and whether and when the unlock was bought. It never ' +
      'asks for a name, an age or a place. None of this is sent to us or to anyone else.',
  },
  {
    heading: 'The purchase',
    text:
      'The app goes online only to talk to the App Store or Google Play: to get the price, to buy ' +
      'or restore, and to check the purchase whenever the app is opened. Apple or Google takes ' +
      'the payment under its own privacy policy. We never see card or bank details.',
  },
  {
    heading: 'Children',
    text:
      'The app is made for children of 9 to 11, and collects nothing from them. The price, buying, ' +
      'resetting and any link out of the app come after a question for a parent.',
  },
  {
    heading: 'Keeping and deleting',
    text:
      'Everything is kept until you delete it. Reset progress, in Settings, deletes all but the ' +
      'unlock, including stars and Words to learn. Removing the app deletes the rest. Nothing goes ' +
      'into a cloud backup, though some Android phones copy it when you move directly to a new one.',
  },
];

/** The policy's sections, each a heading and a text. "Who we are" is added once a publisher is named. */
export function privacyPolicy({ name, contact }) {
  if (!name || !contact) return SECTIONS;
  const text = `This app is published by ${name}. For questions about privacy, write to ${contact}.`;
  return [...SECTIONS, { heading: 'Who we are', text }];
}
