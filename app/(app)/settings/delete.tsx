import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountDialog } from '@/components/accountData/DeleteAccountDialog';
import { DeletionSummary } from '@/components/accountData/DeletionSummary';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StackHeader } from '@/components/navigation/StackHeader';
import { openSubscriptionManagement } from '@/services/externalLinks';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <StackHeader title={t('accountData.deletion.title')} />
      <ScreenBody
        footer={
          <Button
            label={t('accountData.deletion.action')}
            variant="danger"
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        <Notice icon="warning" tone="danger" message={t('accountData.deletion.warning')} />
        <RowGroup label={t('accountData.deletion.before.title')}>
          <Row
            icon="archive-outline"
            tone="success"
            title={t('accountData.deletion.before.export')}
            subtitle={t('accountData.deletion.before.exportDetail')}
            onPress={() => router.navigate('/settings/export')}
          />
          <Row
            icon="card-outline"
            tone="warning"
            title={t('accountData.deletion.before.subscription')}
            subtitle={t('accountData.deletion.before.subscriptionDetail')}
            accessory={<Icon name="open-outline" size={18} color="secondaryText" />}
            onPress={() => openSubscriptionManagement()}
          />
        </RowGroup>
        <DeletionSummary />
      </ScreenBody>
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
