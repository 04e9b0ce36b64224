import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/RowGroup';
import type { NotificationDay } from '@/domain/notifications';
import { formatDate } from '@/i18n/formatters';

import { NotificationRow } from './NotificationRow';

interface NotificationDayGroupProps {
  day: NotificationDay;
}

export function NotificationDayGroup({ day }: NotificationDayGroupProps): ReactElement {
  const { t } = useTranslation();

  function getLabel(): string {
    const date = parseISO(day.date);
    if (isToday(date)) {
      return t('inbox.today');
    }
    return isYesterday(date) ? t('inbox.yesterday') : formatDate(day.date, 'dayAndMonth');
  }

  return (
    <RowGroup label={getLabel()}>
      {day.notifications.map((notification) => (
        <NotificationRow key={notification.id} notification={notification} />
      ))}
    </RowGroup>
  );
}
