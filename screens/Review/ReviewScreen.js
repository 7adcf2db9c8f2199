import { useRef, useState } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { HeaderBar } from '../../components/HeaderBar';
import { Page, PageScroll } from '../../components/Page';
import { mistakePositions } from '../../rules/scoring';
import { formatPlace } from '../../rules/wording';
import { ReviewPage } from './ReviewPage';

export function ReviewScreen({ navigation, route }) {
  const { title, answers, onlyMistakes, firstPage = 0 } = route.params;
  const positions = onlyMistakes ? mistakePositions(answers) : [...answers.keys()];
  const [page, setPage] = useState(firstPage);
  const scroller = useRef(null);
  const shownAtRef = useRef(-Infinity);
  const position = positions[page];

  function turnTo(next) {
    setPage(next);
    shownAtRef.current = performance.now();
    scroller.current.scrollTo({ y: 0, animated: false });
  }

  const subtitle = onlyMistakes ? `${title} · mistake ${page + 1} of ${positions.length}` : title;
  const forward =
    page < positions.length - 1
      ? { label: 'Next', onPress: () => turnTo(page + 1) }
      : {
          label: 'Finish',
          shownAtRef,
          onPress: () => navigation.popTo('Results', { title, answers }),
        };

  return (
    <Page
      header={<HeaderBar title="Review" subtitle={subtitle} onBack={navigation.goBack} />}
      footer={
        <ButtonRow>
          <Button
            label="Previous"
            kind="outline"
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
          <Button {...forward} />
        </ButtonRow>
      }
    >
      <PageScroll ref={scroller} tabIndex={0}>
        <ReviewPage place={formatPlace(position, answers.length)} answer={answers[position]} />
      </PageScroll>
    </Page>
  );
}
