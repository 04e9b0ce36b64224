import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Field } from '@/components/common/Field';
import { RowGroup } from '@/components/common/RowGroup';
import { VStack } from '@/components/common/stacks';
import { isLevelFull, SEAT_LEVELS } from '@/domain/seats';
import { joinDetails } from '@/domain/text';
import type { SeatLevel, SeatList, SeatUsage } from '@/network/generated';

const LEVEL_ICONS = { family: 'home-outline', friends: 'people-outline' } as const;

interface SeatLevelFieldProps {
  value: SeatLevel;
  usage: SeatList['usage'];
  onChange: (level: SeatLevel) => void;
}

export function SeatLevelField({ value, usage, onChange }: SeatLevelFieldProps): ReactElement {
  const { t } = useTranslation();

  function describeAvailability(levelUsage: SeatUsage): string {
    return isLevelFull(levelUsage)
      ? t('invites.form.full')
      : t('invites.form.available', { count: levelUsage.maxCount - levelUsage.usedCount });
  }

  return (
    <Field label={t('seats.level')}>
      <VStack role="radiogroup" aria-label={t('seats.level')}>
        <RowGroup>
          {SEAT_LEVELS.map((level) => (
            <ChoiceRow
              key={level}
              icon={LEVEL_ICONS[level]}
              title={joinDetails(t(`common.roles.${level}`), describeAvailability(usage[level]))}
              subtitle={t(`invites.form.levels.${level}`)}
              isSelected={level === value}
              onPress={() => onChange(level)}
            />
          ))}
        </RowGroup>
      </VStack>
    </Field>
  );
}
