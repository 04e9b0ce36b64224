import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { formatDate } from '@/i18n/formatters';

interface DeadlineNoticeProps {
  deadlineAt: string;
}

export function DeadlineNotice({ deadlineAt }: DeadlineNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isOverdue = isPast(deadlineAt);
  return (
    <Notice
      icon="time-outline"
      tone={isOverdue ? 'warning' : 'primary'}
      message={t(isOverdue ? 'reports.overdue' : 'reports.deadline', {
        date: formatDate(deadlineAt, 'dayAndMonth'),
        time: formatDate(deadlineAt, 'time'),
      })}
    />
  );
}
