import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { usePasskeyListQuery } from '@/hooks/passkeys';
import { usePushPermissionQuery } from '@/hooks/push';
import type { Account } from '@/network/generated';

import { DisplayNameRow } from './DisplayNameRow';

interface AccountGroupProps {
  account: Account;
}

export function AccountGroup({ account }: AccountGroupProps): ReactElement {
  const { t } = useTranslation();
  const { data: passkeys } = usePasskeyListQuery();
  const { data: pushPermission } = usePushPermissionQuery();
  const pushState = pushPermission === 'granted' ? 'on' : 'off';
  return (
    <RowGroup label={t('settings.groups.account')}>
      <DisplayNameRow account={account} />
      <Row
        icon="key-outline"
        title={t('passkeys.title')}
        subtitle={passkeys && t('passkeys.savedCount', { count: passkeys.length })}
        onPress={() => router.navigate('/settings/passkeys')}
      />
      <Row
        icon="notifications-outline"
        title={t('settings.notifications.title')}
        subtitle={pushPermission && t(`settings.notifications.${pushState}`)}
        onPress={() => router.navigate('/settings/notifications')}
      />
    </RowGroup>
  );
}
