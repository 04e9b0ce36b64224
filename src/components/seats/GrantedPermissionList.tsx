import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import type { SeatPermissions } from '@/network/generated';

import { PERMISSION_ROWS } from './permissionRows';

interface GrantedPermissionListProps {
  permissions: Partial<SeatPermissions>;
  ownerName: string;
}

/** Lists the granted permissions only, so that a holder cannot infer what is hidden from them. */
export function GrantedPermissionList({
  permissions,
  ownerName,
}: GrantedPermissionListProps): ReactElement {
  const { t } = useTranslation();
  const grantedRows = PERMISSION_ROWS.filter(({ name }) => name === 'viewAll' || permissions[name]);
  return (
    <RowGroup label={t('seats.holder.permissions')}>
      {grantedRows.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(name === 'viewAll' ? 'seats.holder.view' : `seats.permissions.${name}`)}
          subtitle={
            name === 'contribute' ? t('seats.holder.contributeHint', { ownerName }) : undefined
          }
        />
      ))}
    </RowGroup>
  );
}
