import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/MessageState';
import { RowGroup } from '@/components/common/RowGroup';
import { VStack } from '@/components/common/stacks';
import type { Passkey } from '@/network/generated';

import { PasskeyRow } from './PasskeyRow';

interface PasskeyListProps {
  passkeys: Passkey[];
}

export function PasskeyList({ passkeys }: PasskeyListProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = passkeys.length === 0;
  return (
    <>
      <VStack $grow={isEmpty}>
        <MessageState
          icon="finger-print"
          title={t('passkeys.heading')}
          message={t('passkeys.explanation')}
        />
      </VStack>
      {!isEmpty && (
        <RowGroup label={t('passkeys.saved')}>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
