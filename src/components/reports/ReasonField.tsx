import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Field } from '@/components/common/Field';
import { RowGroup } from '@/components/common/RowGroup';
import { VStack } from '@/components/common/stacks';
import { REPORT_REASONS, type ReportFormValues } from '@/validation/reportSchemas';

import { REASON_ICONS } from './reasonIcons';

interface ReasonFieldProps {
  control: Control<ReportFormValues>;
}

export function ReasonField({ control }: ReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  const label = t('reports.reasonLabel');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <VStack role="radiogroup" aria-label={label}>
        <RowGroup>
          {REPORT_REASONS.map((reason) => (
            <ChoiceRow
              key={reason}
              icon={REASON_ICONS[reason]}
              title={t(`reports.reasons.${reason}`)}
              subtitle={t(`reports.reasonHints.${reason}`)}
              isSelected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </RowGroup>
      </VStack>
    </Field>
  );
}
