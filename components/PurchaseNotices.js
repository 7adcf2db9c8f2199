import { Platform } from 'react-native';
import { themedStyles } from '../theme/theme';
import { Announced } from './Announced';
import { Notice } from './Notice';

const setback = (icon, message, detail) => ({ tone: 'unattempted', icon, message, detail });
const news = (icon, message, detail) => ({ tone: 'accent', icon, message, detail });

const NOTICES = {
  unavailable: setback('cloud-offline', 'Store unavailable, try later'),
  restricted: setback(
    'hourglass',
    'Purchases are turned off in Screen Time',
    'In the Settings app, open Screen Time, then Content & Privacy Restrictions, and allow in-app ' +
      'purchases. If you have already paid, come back and tap Restore purchase. You can then turn ' +
      'them off again.',
  ),
  'nothing-found': setback(
    'search',
    'No purchase found',
    'If you have paid, check that this device is signed in to the account that you paid with.',
  ),
  refunded: setback(
    'lock-closed',
    'The purchase was refunded',
    'Its topics are locked again. All progress is kept.',
  ),
  pending: news(
    'time',
    'Waiting for approval',
    Platform.select({
      // Apple never tells the app of a no.
      ios: 'The topics unlock if it is approved. If it was declined, you can ask again.',
      default: 'The topics unlock as soon as it goes through.',
    }),
  ),
  unlocked: news('lock-open', 'Every topic is open on this device'),
  restored: news('lock-open', 'Purchase restored', 'Every topic is open on this device.'),
  'unlocked-but-unlisted': news(
    'lock-open',
    'Every topic stays open on this device',
    'The store had nothing to add for this account.',
  ),
};

/** `notices` are keys of NOTICES. */
export function PurchaseNotices({ notices }) {
  const spoken = notices.flatMap((name) => [NOTICES[name].message, NOTICES[name].detail ?? []]);
  return (
    <Announced message={spoken.flat().join('. ')} style={useStyles().stack}>
      {notices.length > 0 && notices.map((name) => <Notice key={name} {...NOTICES[name]} />)}
    </Announced>
  );
}

const useStyles = themedStyles(({ fit }) => ({ stack: { gap: fit.spacing } }));
