import { useEffect, useRef } from 'react';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { Page } from '../../components/Page';
import { PrivacyLink } from '../../components/PrivacyLink';
import { PurchaseNotices } from '../../components/PurchaseNotices';
import { RestoreButton } from '../../components/RestoreButton';
import { lockedTopics } from '../../rules/locks';
import { useBankStore } from '../../stores/bankStore';
import { buy, loadPrice, restore, useCheckout, watchPrice } from '../../stores/checkoutStore';
import { useUnlockStore } from '../../stores/unlockStore';
import { ExampleRow } from './ExampleRow';
import { OfferCard } from './OfferCard';

function BuyButton({ price, isPricing, busy, canSell }) {
  const label =
    (busy === 'buy' && 'Buying…') ||
    (isPricing && 'Getting the price…') ||
    (price ? `Buy for ${price}` : 'Buy');
  return <Button label={label} disabled={!canSell || isPricing || Boolean(busy)} onPress={buy} />;
}

export function UnlockScreen({ navigation }) {
  const { topics } = useBankStore();
  const { fullUnlocked, billing } = useUnlockStore();
  const { price, isPricing, hasFailed, busy, canSell, notices } = useCheckout();
  const topicsForSale = lockedTopics(topics, false);
  const page = useRef(null);
  const noticesShown = notices.join();

  useEffect(() => watchPrice(), []);
  useEffect(() => page.current.scrollToTop(), [noticesShown]);
  useEffect(() => {
    if (fullUnlocked) navigation.popToTop();
  }, [fullUnlocked, navigation]);

  return (
    <Page
      ref={page}
      header={
        <HeaderBar title="Unlock all topics" subtitle="For parents" onBack={navigation.goBack} />
      }
      lead={
        <>
          {/* After an unlock this screen closes and a toast says so, so it shows no notice. */}
          <PurchaseNotices notices={fullUnlocked ? [] : notices} />
          {hasFailed && !price && (
            <ButtonRow>
              <Button label="Try again" kind="outline" onPress={loadPrice} />
            </ButtonRow>
          )}
          <OfferCard topicsForSale={topicsForSale} topicCount={topics.length} />
        </>
      }
      footerUnder="lead"
      footer={
        <>
          {billing.note && (
            <AppText variant="tag" centred>
              {billing.note}
            </AppText>
          )}
          <BuyButton price={price} isPricing={isPricing} busy={busy} canSell={canSell} />
          <RestoreButton busy={busy} canSell={canSell} onPress={restore} />
        </>
      }
    >
      <ListCard
        items={topicsForSale}
        renderRow={(topic, style) => (
          <ExampleRow
            key={topic.id}
            topic={topic}
            style={style}
            onPress={() => navigation.navigate('Example', { topicId: topic.id })}
          />
        )}
      />
      <PrivacyLink onPress={() => navigation.navigate('Privacy')} />
    </Page>
  );
}
