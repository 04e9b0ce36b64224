import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';

import { SignOutSheet } from './SignOutSheet';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Row
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <SignOutSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
