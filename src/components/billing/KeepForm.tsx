import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { DashedCard } from '@/components/common/DashedCard';
import { MessageState } from '@/components/common/MessageState';
import { Row } from '@/components/common/Row';
import { VStack } from '@/components/common/stacks';
import type { KeepGroup, KeepSelection } from '@/network/generated';
import { goBack } from '@/services/navigation';

import { KeepGroupSection } from './KeepGroupSection';

interface KeepFormProps {
  groups: KeepGroup[];
  selection: KeepSelection;
  onChange: (selection: KeepSelection) => void;
}

export function KeepForm({ groups, selection, onChange }: KeepFormProps): ReactElement {
  const { t } = useTranslation();
  if (groups.length === 0) {
    return (
      <MessageState
        icon="checkmark"
        tone="success"
        title={t('billing.keep.emptyTitle')}
        message={t('billing.keep.emptyMessage')}
        action={{ label: t('common.done'), onPress: goBack }}
      />
    );
  }
  return (
    <>
      <VStack $gap="xxs">
        <AppText variant="subheading" role="heading">
          {t('billing.keep.heading')}
        </AppText>
        <AppText color="secondaryText">{t('billing.keep.explanation')}</AppText>
      </VStack>
      <DashedCard onPress={() => router.navigate('/paywall')}>
        <Row
          icon="sparkles-outline"
          title={t('billing.keep.upgradeTitle')}
          subtitle={t('billing.keep.upgradeSubtitle')}
        />
      </DashedCard>
      {groups.map((group) => (
        <KeepGroupSection
          key={group.kind}
          group={group}
          selection={selection}
          onChange={onChange}
        />
      ))}
    </>
  );
}
