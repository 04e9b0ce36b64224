import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { MissingAccountForm } from '@/components/auth/MissingAccountForm';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/navigation/StackHeader';

export default function CodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, displayName } = useLocalSearchParams<{ email: string; displayName?: string }>();
  const [verifiedCode, setVerifiedCode] = useState<string | null>(null);

  return (
    <Screen>
      <StackHeader title={t(verifiedCode ? 'auth.createAccount' : 'auth.codeTitle')} />
      {verifiedCode ? (
        <MissingAccountForm email={email} code={verifiedCode} />
      ) : (
        <CodeForm email={email} displayName={displayName} onAccountMissing={setVerifiedCode} />
      )}
    </Screen>
  );
}
