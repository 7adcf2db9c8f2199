import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { HeaderBar, HeaderMark } from '../../components/HeaderBar';
import { MessageCard } from '../../components/MessageCard';
import { Page } from '../../components/Page';
import { Question } from '../../components/question/Question';
import { useBankStore } from '../../stores/bankStore';
import { LessonPage } from './LessonPage';

/** The question to try, then its lesson. Question starts the tap guard as it appears and as it goes. */
function Example({ topic, question, place, header, footer }) {
  // Undefined until she chooses, and null if she asks to be shown.
  const [chosenIndex, choose] = useState();
  if (chosenIndex !== undefined) {
    const answer = chosenIndex === null ? undefined : { chosenIndex };
    return <LessonPage {...{ question, answer, header, footer }} tip={topic.tip} />;
  }
  return (
    <View testID={`question-${question.id}`} style={styles.page}>
      <Page header={header}>
        <Question
          question={question}
          instructions={topic.instructions}
          place={place}
          passLabel="Show me"
          onChoose={choose}
        />
      </Page>
    </View>
  );
}

/**
 * "How it works": an example of each of a topic's forms, untimed and unrecorded. The examples are
 * not among the topic's questions, so a locked topic can show them.
 */
export function ExampleScreen({ navigation, route }) {
  const topic = useBankStore((bank) => bank.topicsById.get(route.params.topicId));
  const [index, setIndex] = useState(0);
  const { examples } = topic;
  const place = `example ${index + 1} of ${examples.length}`;
  const hasNext = index + 1 < examples.length;

  const header = (
    <HeaderBar
      title="How it works"
      subtitle={examples.length > 1 ? `${topic.title} · ${place}` : topic.title}
      onBack={navigation.goBack}
      end={<HeaderMark topicId={topic.id} />}
    />
  );
  const footer = (
    <ButtonRow>
      <Button label="Got it" kind={hasNext ? 'outline' : 'primary'} onPress={navigation.goBack} />
      {hasNext && <Button label="Next example" onPress={() => setIndex(index + 1)} />}
    </ButtonRow>
  );

  // An invalid example is dropped as the bank loads, which can leave a topic with only its tip.
  if (examples.length === 0) {
    return (
      <Page header={header} footer={footer}>
        <MessageCard icon="bulb" title="Tip" advice={topic.tip} />
      </Page>
    );
  }
  return <Example key={index} question={examples[index]} {...{ topic, place, header, footer }} />;
}

const styles = StyleSheet.create({ page: { flex: 1 } });
