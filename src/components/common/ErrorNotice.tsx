import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';

import { describeError } from '@/i18n/describeError';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
  /** Shown when a platform service failed rather than a request. */
  platformErrorMessage?: string;
}

/** The error of a mutation that has `meta.skipsErrorToast`. */
export function ErrorNotice({
  error,
  platformErrorMessage,
}: ErrorNoticeProps): ReactElement | null {
  if (!error) {
    return null;
  }
  const message =
    platformErrorMessage && !isAxiosError(error) ? platformErrorMessage : describeError(error);
  return <Notice icon="alert-circle" tone="danger" message={message} />;
}
