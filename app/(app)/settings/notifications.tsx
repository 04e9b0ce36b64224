import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroup } from '@/components/common/RowGroup';
import { RowGroupSkeleton } from '@/components/common/RowGroupSkeleton';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { PushKindRow } from '@/components/inbox/PushKindRow';
import { PushPermissionCard } from '@/components/inbox/PushPermissionCard';
import { StackHeader } from '@/components/navigation/StackHeader';
import { usePushPermissionQuery, usePushPreferencesQuery } from '@/hooks/push';

const KIND_ROWS = [
  { kind: 'newPhotos', icon: 'images-outline' },
  { kind: 'contributions', icon: 'file-tray-outline' },
  { kind: 'reviewResults', icon: 'checkmark-circle-outline' },
  { kind: 'seats', icon: 'people-outline' },
  { kind: 'reports', icon: 'flag-outline' },
  { kind: 'exports', icon: 'archive-outline' },
] as const;

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: permission } = usePushPermissionQuery();
  const preferencesQuery = usePushPreferencesQuery();

  return (
    <Screen>
      <StackHeader title={t('settings.notifications.title')} />
      <ScreenBody>
        {permission && <PushPermissionCard permission={permission} />}
        <QueryBoundary
          query={preferencesQuery}
          skeleton={<RowGroupSkeleton rowCount={KIND_ROWS.length} />}
        >
          {(preferences) => (
            <>
              <RowGroup label={t('inbox.kindsLabel')}>
                {KIND_ROWS.map(({ kind, icon }) => (
                  <PushKindRow key={kind} kind={kind} icon={icon} isOn={preferences[kind]} />
                ))}
              </RowGroup>
              <AppText variant="caption" color="secondaryText" align="center">
                {t('inbox.settingsFootnote')}
              </AppText>
            </>
          )}
        </QueryBoundary>
      </ScreenBody>
    </Screen>
  );
}
