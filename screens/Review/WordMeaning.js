import { MarkedText } from '../../components/MarkedText';
import { marked } from '../../rules/marks.mjs';
import { themedStyles } from '../../theme/theme';

/** A line of a word list: the word, then any meaning, with any example underneath. */
export function WordMeaning({ word, meaning, example, isLit, style }) {
  const pieces = [
    marked(isLit ? 'litTerm' : 'term', word),
    meaning && ` ${meaning}`,
    example && `\n“${example}”`,
  ].filter(Boolean);
  return (
    <MarkedText
      variant="caption"
      tone="secondary"
      pieces={pieces}
      style={[useStyles().line, style]}
    />
  );
}

const useStyles = themedStyles(({ fit }) => ({ line: { lineHeight: Math.round(19 * fit.scale) } }));
