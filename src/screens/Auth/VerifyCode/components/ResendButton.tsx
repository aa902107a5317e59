import { useState } from 'react';
import { useAuthApi } from '../../../../api/auth';
import { AppText, TextButton } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useServerNow } from '../../../../hooks/useServerNow';
import { formatClock } from '../../../../utils/text';

const RESEND_INTERVAL_MS = 30_000;

export function ResendButton({ contact }: { contact: string }) {
  const authApi = useAuthApi();
  const runAction = useAction();
  const now = useServerNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingMs = sentAt + RESEND_INTERVAL_MS - now;

  async function resendCode() {
    await authApi.requestCode(contact);
    setSentAt(now);
  }

  if (remainingMs > 0) {
    return (
      <AppText variant="label" color="textSecondary" isTabular>
        Resend in {formatClock(remainingMs / 1000)}
      </AppText>
    );
  }
  return (
    <TextButton
      label="Resend code"
      onPress={() => runAction(resendCode, { successMessage: 'We sent a new code' })}
    />
  );
}
