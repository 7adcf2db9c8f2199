import { Notice } from '../../components/Notice';
import { countStars, hasTrophy } from '../../rules/stars';
import { formatCount } from '../../rules/wording';

/** For a pie that is all green. That alone earns no praise, since she may just have read the answers. */
export function AllGreenNotice({ questions, progress }) {
  const { length } = questions;
  if (hasTrophy(questions, progress)) {
    const message = `Well done! A star on all ${length}.`;
    return <Notice testID="trophy" tone="accent" icon="trophy" message={message} />;
  }
  const starsLeft = formatCount(length - countStars(questions, progress), 'more star');
  return (
    <Notice
      tone="accent"
      icon="star-half"
      message={`All ${length} are green`}
      detail={`Win ${starsLeft} for the trophy, by showing that you still know them days later.`}
    />
  );
}
