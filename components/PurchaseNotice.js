import { Announced } from './Announced';
import { Notice } from './Notice';

const NOTICES = {
  unavailable: {
    tone: 'incorrect',
    icon: 'cloud-offline-outline',
    message: 'Store unavailable, try later',
  },
  pending: { tone: 'skipped', icon: 'time-outline', message: 'Waiting for approval' },
  'nothing-found': {
    tone: 'accent',
    icon: 'information-circle-outline',
    message: 'No purchase found',
  },
};

export function PurchaseNotice({ notice }) {
  const details = NOTICES[notice];
  return <Announced message={details?.message}>{details && <Notice {...details} />}</Announced>;
}
