import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StackHeader } from '@/components/navigation/StackHeader';
import { AddPasskeyButton } from '@/components/passkeys/AddPasskeyButton';
import { PasskeyList } from '@/components/passkeys/PasskeyList';
import { usePasskeyListQuery } from '@/hooks/passkeys';

export default function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const passkeysQuery = usePasskeyListQuery();
  return (
    <Screen>
      <StackHeader title={t('passkeys.title')} />
      <ScreenBody
        footer={passkeysQuery.data && <AddPasskeyButton />}
        onRefresh={passkeysQuery.refetch}
      >
        <QueryBoundary query={passkeysQuery} skeleton={<RowGroupSkeleton rowCount={2} />}>
          {(passkeys) => <PasskeyList passkeys={passkeys} />}
        </QueryBoundary>
      </ScreenBody>
    </Screen>
  );
}
