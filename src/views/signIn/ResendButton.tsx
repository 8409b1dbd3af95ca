import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { useTimeContext } from '../../hooks/useTimeContext';
import { MINUTE_MS } from '../../utils/time/localTime';

interface ResendButtonProps {
  isSending: boolean;
  onPress: () => void;
}

/** Counts down from when it mounts, because the server sends one code a minute. */
export function ResendButton({ isSending, onPress }: ResendButtonProps): ReactElement {
  const { now } = useTimeContext(1000);
  const [sentAtMs] = useState(now.at);
  const remainingSeconds = Math.ceil((sentAtMs + MINUTE_MS - now.at) / 1000);
  return (
    <Button
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      variant="text"
      size="small"
      isDisabled={remainingSeconds > 0}
      isLoading={isSending}
      onPress={onPress}
    />
  );
}
