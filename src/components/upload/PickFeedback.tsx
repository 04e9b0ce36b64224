import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { PermissionDialog } from '@/components/common/PermissionDialog';
import type { MediaSelection } from '@/hooks/useMediaSelection';

import { PICK_SOURCE_ICONS } from './pickSources';

interface PickFeedbackProps {
  selection: MediaSelection;
}

/** Explains a pick that gave nothing, or less than the user chose. */
export function PickFeedback({ selection }: PickFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const { unreadableCount, deniedSource, dismissDenial } = selection;
  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          icon="alert-circle"
          tone="warning"
          message={t('upload.unreadable', { count: unreadableCount })}
        />
      )}
      {deniedSource && (
        <PermissionDialog
          icon={PICK_SOURCE_ICONS[deniedSource]}
          title={t(`upload.denied.${deniedSource}.title`)}
          message={t(`upload.denied.${deniedSource}.message`)}
          onClose={dismissDenial}
        />
      )}
    </>
  );
}
