import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { useHistoryStore } from '../../stores/historyStore';
import { ScoreChart } from './ScoreChart';

/** The chart, or the reason that there is none. */
export function Scores({ onRetry }) {
  const mockList = useHistoryStore((state) => state.mockList);
  if (!mockList) return null;
  const { mocks, isWhole, isLost } = mockList;
  const isUnreadable = !isWhole || isLost;
  return (
    <>
      {isUnreadable && (
        <MessageCard
          icon="alert-circle"
          title={`${mocks.length > 0 ? 'Some' : 'Your'} mock scores could not be read`}
          advice="You can still take a new mock."
        >
          {!isLost && (
            <View style={styles.retry}>
              <Button label="Try again" kind="outline" onPress={onRetry} />
            </View>
          )}
        </MessageCard>
      )}
      {!isUnreadable && mocks.length === 0 && (
        <MessageCard
          icon="bar-chart"
          title="No mock tests yet"
          advice="Each one you finish adds a bar here."
        />
      )}
      {/* A new mock starts the chart afresh, at the newest bar and with none chosen. */}
      {mocks.length > 0 && <ScoreChart key={mocks.length} mocks={mocks} />}
    </>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'stretch' },
});
