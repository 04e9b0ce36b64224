import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { HStack } from '@/components/common/stacks';
import type { Plan } from '@/network/generated';

import { PlanColumn } from './PlanColumn';
import { PlanValue } from './PlanValue';

const PLANS: Plan[] = ['free', 'member'];
const MIN_LABEL_WIDTH = 100;

interface PlanComparisonRowProps {
  label: string;
  values: Record<Plan, string | boolean>;
}

/** A screen reader reads the row as one sentence. With large text the values wrap under the label. */
export function PlanComparisonRow({ label, values }: PlanComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  function describeValue(value: string | boolean): string {
    if (typeof value === 'string') {
      return value;
    }
    return value ? t('billing.paywall.included') : t('billing.paywall.notIncluded');
  }

  const summary = t('billing.paywall.rowSummary', {
    label,
    free: describeValue(values.free),
    member: describeValue(values.member),
  });
  return (
    <Container accessible role="group" aria-label={summary} $justify="flex-end" $wrap>
      <AppText style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>{label}</AppText>
      <HStack>
        {PLANS.map((plan) => (
          <PlanColumn key={plan} plan={plan}>
            <PlanValue plan={plan} value={values[plan]} />
          </PlanColumn>
        ))}
      </HStack>
    </Container>
  );
}

const Container = styled(HStack)`
  flex-grow: 1;
  align-content: center;
  padding: 7px 0;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;
