import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { PurchaseNotice } from '../../components/PurchaseNotice';
import { RestoreButton } from '../../components/RestoreButton';
import { lockedTopics } from '../../rules/locks';
import { useBankStore } from '../../stores/bankStore';
import { buy, loadPrice, restore, useUnlockStore } from '../../stores/unlockStore';
import { WRAPPING_ROW } from '../../theme/metrics';
import { PriceCard } from './PriceCard';

function renderTopic(topic, style) {
  return (
    <View key={topic.id} accessible style={style}>
      <Icon name="lock-closed" size="small" />
      <View style={styles.words}>
        <AppText variant="label">{topic.title}</AppText>
        <AppText
          variant="caption"
          tone="secondary"
        >{`${topic.questions.length} questions`}</AppText>
      </View>
    </View>
  );
}

export function UnlockScreen({ navigation }) {
  const { topics } = useBankStore();
  const { fullUnlocked, price, priceStatus, storeNote, busy, notice } = useUnlockStore();
  const shownNotice = notice ?? (priceStatus === 'unavailable' ? 'unavailable' : null);
  const canBuy = !busy && priceStatus !== 'loading';
  const scroller = useRef(null);
  useEffect(() => {
    loadPrice();
  }, []);
  useEffect(() => {
    scroller.current.scrollToTop();
  }, [shownNotice]);
  useEffect(() => {
    if (fullUnlocked) navigation.popToTop();
  }, [fullUnlocked, navigation]);

  return (
    <Page
      ref={scroller}
      header={
        <HeaderBar title="Unlock all topics" subtitle="For parents" onBack={navigation.goBack} />
      }
      footer={
        <>
          <Button label={busy === 'buying' ? 'Buying…' : 'Buy'} disabled={!canBuy} onPress={buy} />
          <RestoreButton busy={busy} onPress={restore} />
        </>
      }
    >
      <PurchaseNotice notice={shownNotice} />
      <PriceCard
        price={price}
        priceStatus={priceStatus}
        storeNote={storeNote}
        onRetry={loadPrice}
      />
      <ListCard items={lockedTopics(topics, false)} renderRow={renderTopic} />
    </Page>
  );
}

const styles = StyleSheet.create({ words: { ...WRAPPING_ROW, flex: 1 } });
