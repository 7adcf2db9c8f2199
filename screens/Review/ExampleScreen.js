import { Button } from '../../components/Button';
import { HeaderBar, HeaderMark } from '../../components/HeaderBar';
import { useBankStore } from '../../stores/bankStore';
import { LessonPage } from './LessonPage';

/** A topic's worked example and tip. It is none of the topic's questions, so a lock does not hide it. */
export function ExampleScreen({ navigation, route }) {
  const topic = useBankStore((bank) => bank.topicsById.get(route.params.topicId));
  return (
    <LessonPage
      question={topic.examples[0]}
      tip={topic.tip}
      header={
        <HeaderBar
          title="How it works"
          subtitle={topic.title}
          onBack={navigation.goBack}
          end={<HeaderMark topicId={topic.id} />}
        />
      }
      footer={<Button label="Got it" onPress={navigation.goBack} />}
    />
  );
}
