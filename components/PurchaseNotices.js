import { Platform } from 'react-native';
import { themedStyles } from '../theme/theme';
import { Announced } from './Announced';
import { Notice } from './Notice';

const plain = (icon, message, detail) => ({ tone: 'unattempted', icon, message, detail });
const accented = (icon, message, detail) => ({ tone: 'accent', icon, message, detail });

const NOTICES = {
  unavailable: plain('cloud-offline', 'Store unavailable, try later'),
  restricted: plain(
    'hourglass',
    'Purchases are turned off in Screen Time',
    'In the Settings app, open Screen Time, then Content & Privacy Restrictions, and allow in-app ' +
      'purchases. If you have already paid, come back and tap Restore purchase. You can then turn ' +
      'them off again.',
  ),
  'nothing-found': plain(
    'search',
    'No purchase found',
    'If you have paid, check that this device is signed in to the account that you paid with.',
  ),
  revoked: plain(
    'lock-closed',
    'Purchase refunded or no longer shared',
    'Its topics are locked again. All progress is kept.',
  ),
  'still-pending': accented('refresh', 'Still waiting', 'Nothing has been approved so far.'),
  pending: plain(
    'time',
    'Waiting for approval',
    Platform.select({
      // Apple never tells the app that a request was declined, so the words allow for that.
      ios: 'The topics unlock if it is approved. If it was declined, you can ask again.',
      default: 'The topics unlock as soon as it goes through.',
    }),
  ),
  unlocked: accented('lock-open', 'Every topic is open on this device'),
  restored: accented('lock-open', 'Purchase restored', 'Every topic is open on this device.'),
  'unlocked-but-unlisted': accented(
    'lock-open',
    'Every topic stays open on this device',
    'This store account had nothing to restore.',
  ),
};

/** `notices` are keys of NOTICES. */
export function PurchaseNotices({ notices }) {
  const shown = notices.map((name) => NOTICES[name]);
  const spoken = shown.map(({ message, detail = '' }) => `${message}. ${detail}`).join(' ');
  return (
    <Announced message={spoken} style={useStyles().stack}>
      {shown.length > 0 && shown.map((notice) => <Notice key={notice.message} {...notice} />)}
    </Announced>
  );
}

const useStyles = themedStyles(({ fit }) => ({ stack: { gap: fit.spacing } }));
