import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { usePasskeyListQuery } from '@/hooks/passkeys';
import type { Account } from '@/network/generated';

import { DisplayNameRow } from './DisplayNameRow';

interface AccountGroupProps {
  account: Account;
}

export function AccountGroup({ account }: AccountGroupProps): ReactElement {
  const { t } = useTranslation();
  const { data: passkeys } = usePasskeyListQuery();
  return (
    <RowGroup label={t('settings.groups.account')}>
      <DisplayNameRow account={account} />
      <Row
        icon="key-outline"
        title={t('passkeys.title')}
        subtitle={passkeys && t('passkeys.savedCount', { count: passkeys.length })}
        onPress={() => router.push('/settings/passkeys')}
      />
    </RowGroup>
  );
}
