import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';

interface PasskeyErrorNoticeProps {
  error: Error | null;
  /** Shown when the system prompt failed rather than a request. */
  promptFailureMessage: string;
}

export function PasskeyErrorNotice({
  error,
  promptFailureMessage,
}: PasskeyErrorNoticeProps): ReactElement {
  if (error && !isAxiosError(error)) {
    return <Notice icon="alert-circle" tone="danger" message={promptFailureMessage} />;
  }
  return <ErrorNotice error={error} />;
}
