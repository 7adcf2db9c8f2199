import { AppText } from '../../components/AppText';
import { lookUp } from '../../stores/bankStore';

/** The key word in use. It goes under that word's meaning, wherever on the page that is. */
export function ExampleSentence({ word, centred }) {
  const example = lookUp(word)?.example;
  if (!example) return null;
  return <AppText variant="caption" tone="secondary" centred={centred}>{`“${example}”`}</AppText>;
}
