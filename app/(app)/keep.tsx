import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KeepForm } from '@/components/billing/KeepForm';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { StackHeader } from '@/components/navigation/StackHeader';
import { findIncompleteGroup, isSelectionChanged, resolveSelection } from '@/domain/keepSelection';
import { useKeepGroupsQuery, useSaveKeepSelection } from '@/hooks/plans';
import type { KeepSelection } from '@/network/generated';
import { goBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';

export default function KeepScreen(): ReactElement {
  const { t } = useTranslation();
  const groupsQuery = useKeepGroupsQuery();
  const saveMutation = useSaveKeepSelection();
  const [draft, setDraft] = useState<KeepSelection>({});

  const groups = groupsQuery.data ?? [];
  const selection = resolveSelection(groups, draft);
  const incompleteGroup = findIncompleteGroup(groups, selection);
  const { discardDialog, allowExit } = useDiscardGuard(isSelectionChanged(groups, selection));

  function closeScreen(): void {
    showToast(t('billing.keep.saved'));
    allowExit();
    goBack();
  }

  const footer = groups.length > 0 && (
    <>
      <ErrorNotice error={saveMutation.error} />
      {incompleteGroup && (
        <AppText variant="caption" color="warning" align="center">
          {t('billing.keep.incomplete', {
            group: t(`billing.keep.groups.${incompleteGroup.kind}`),
            count: incompleteGroup.limit,
          })}
        </AppText>
      )}
      <Button
        label={t('common.save')}
        isDisabled={incompleteGroup !== undefined}
        isBusy={saveMutation.isPending}
        onPress={() => saveMutation.mutate(selection, { onSuccess: closeScreen })}
      />
    </>
  );

  return (
    <Screen>
      <StackHeader title={t('billing.keep.title')} />
      <ScreenBody footer={footer} onRefresh={groupsQuery.refetch}>
        <QueryBoundary query={groupsQuery} skeleton={<RowGroupSkeleton rowCount={5} />}>
          {() => <KeepForm groups={groups} selection={selection} onChange={setDraft} />}
        </QueryBoundary>
      </ScreenBody>
      {discardDialog}
    </Screen>
  );
}
