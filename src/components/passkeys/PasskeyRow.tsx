import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { formatDate } from '@/i18n/formatters';
import type { Passkey } from '@/network/generated';

import { RemovePasskeyDialog } from './RemovePasskeyDialog';

interface PasskeyRowProps {
  passkey: Passkey;
}

export function PasskeyRow({ passkey }: PasskeyRowProps): ReactElement {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const name = passkey.providerName ?? t('passkeys.defaultName');
  const creationText = t('passkeys.addedOn', { date: formatDate(passkey.createdAt, 'medium') });
  const usageText = passkey.lastUsedAt
    ? t('passkeys.lastUsedOn', { date: formatDate(passkey.lastUsedAt, 'medium') })
    : t('passkeys.neverUsed');

  return (
    <>
      <Row
        icon="key-outline"
        title={name}
        subtitle={`${creationText}\n${usageText}`}
        accessory={
          <IconButton
            icon="trash-outline"
            label={t('passkeys.remove.label', { name })}
            variant="dangerText"
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {isRemoving && (
        <RemovePasskeyDialog passkeyId={passkey.id} onClose={() => setIsRemoving(false)} />
      )}
    </>
  );
}
