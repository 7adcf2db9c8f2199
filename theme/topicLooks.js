const look = (icon, fill) => ({ icon, fill, tint: `${fill}24`, edge: `${fill}66` });

/** Each topic's icon and colour. The tint is see-through, so that it suits both palettes. */
export const TOPIC_LOOKS = {
  'alphabetical-order': look('list', '#2563EB'),
  'anagram-pairs': look('shuffle', '#0284C7'),
  'antonym-pairs': look('git-compare', '#C026D3'),
  antonyms: look('swap-horizontal', '#0E7490'),
  'combined-words': look('extension-puzzle', '#BE3A86'),
  'spelling-errors': look('pencil', '#7C3AED'),
  'synonym-sets': look('layers', '#0F766E'),
  synonyms: look('copy', '#4F46E5'),
  'odd-word-out': look('shapes', '#52628F'),
};

export const APP_LOOK = look('book', '#3B6FE8');

/** A topic that is not listed above gets the app's own look, as does a page with no topic. */
export const lookOf = (topicId) => TOPIC_LOOKS[topicId] ?? APP_LOOK;
