import { useState, type ReactElement } from 'react';

import { Row } from '@/components/common/Row';
import type { Account } from '@/network/generated';

import { DisplayNameSheet } from './DisplayNameSheet';

interface DisplayNameRowProps {
  account: Account;
}

export function DisplayNameRow({ account }: DisplayNameRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon="person-outline"
        title={account.displayName}
        subtitle={account.email}
        onPress={account.isSuspended ? undefined : () => setIsEditing(true)}
      />
      {isEditing && (
        <DisplayNameSheet displayName={account.displayName} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
