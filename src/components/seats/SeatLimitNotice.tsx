import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useUpgradeAction } from '@/hooks/useUpgradeAction';
import type { SeatLevel } from '@/network/generated';

interface SeatLimitNoticeProps {
  level: SeatLevel;
  maxCount: number;
  /** A level to suggest instead. */
  availableLevel?: SeatLevel;
}

export function SeatLimitNotice({
  level,
  maxCount,
  availableLevel,
}: SeatLimitNoticeProps): ReactElement {
  const { t } = useTranslation();
  const upgradeAction = useUpgradeAction();
  const reason = t('seats.limit.message', { count: maxCount, level: t(`common.roles.${level}`) });
  const suggestion = availableLevel
    ? t('seats.limit.alternative', { level: t(`common.roles.${availableLevel}`) })
    : t('seats.limit.remedy');
  return (
    <Notice
      icon="people"
      tone="warning"
      message={`${reason} ${suggestion}`}
      action={upgradeAction}
    />
  );
}
