import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/RowGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { usePermissionEditor } from '@/hooks/seats';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Seat, SeatPermissions } from '@/network/generated';

import { PERMISSION_ROWS } from './permissionRows';

interface PermissionSwitchesProps {
  seat: Seat;
  /** False for a read-only seat, whose permissions can only be switched off. */
  canGrant: boolean;
}

export function PermissionSwitches({ seat, canGrant }: PermissionSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { permissions, updatePermissions } = usePermissionEditor(seat);
  const hints: Partial<Record<keyof SeatPermissions, string>> = {
    viewAll: t('seats.permissionHints.viewAll'),
    contribute: t('seats.permissionHints.contribute'),
  };

  return (
    <RowGroup>
      {PERMISSION_ROWS.map(({ name, icon }) => (
        <SwitchRow
          key={name}
          icon={icon}
          title={t(`seats.permissions.${name}`)}
          subtitle={hints[name]}
          isOn={permissions[name]}
          isDisabled={!isOnline || (!canGrant && !permissions[name])}
          onChange={(isOn) => updatePermissions({ [name]: isOn })}
        />
      ))}
    </RowGroup>
  );
}
