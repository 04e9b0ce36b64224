import type { ReactElement } from 'react';

import { describeError } from '@/i18n/describeError';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
}

/** The error of a mutation that has `meta.hasInlineError`. */
export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  return error && <Notice icon="alert-circle" tone="danger" message={describeError(error)} />;
}
