import { Notice } from './Notice';

export function NotSavedNotice() {
  return (
    <Notice
      testID="not-saved"
      tone="unattempted"
      icon="alert-circle"
      message="Your latest results are not saved yet. This device may need more free space."
    />
  );
}
