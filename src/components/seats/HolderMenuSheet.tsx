import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { BlockDialog } from '@/components/reports/BlockDialog';
import type { Pet } from '@/network/generated';
import { exitAlbum } from '@/services/revocation';

import { GrantedPermissionList } from './GrantedPermissionList';
import { LeaveAlbumDialog } from './LeaveAlbumDialog';
import { PersonHeader } from './PersonHeader';

interface HolderMenuSheetProps {
  pet: Pet;
  onClose: () => void;
}

export function HolderMenuSheet({ pet, onClose }: HolderMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'leave' | 'block' | null>(null);
  const { ownerName } = pet;
  const { upload, seeCaptions, download } = pet.capabilities;
  const title = t('seats.holder.title', { petName: pet.name });

  return (
    <>
      <Sheet
        title={title}
        header={
          <PersonHeader
            name={ownerName}
            title={title}
            details={[t('seats.holder.sharedBy', { ownerName })]}
            badge={<Badge label={t(`common.roles.${pet.role}`)} />}
          />
        }
        onClose={onClose}
      >
        <GrantedPermissionList
          permissions={{ contribute: upload, seeCaptions, download }}
          ownerName={ownerName}
        />
        <RowGroup>
          <Row
            icon="exit-outline"
            tone="danger"
            title={t('seats.holder.leave')}
            onPress={() => setOpenDialog('leave')}
          />
          <Row
            icon="ban-outline"
            tone="danger"
            title={t('seats.block', { name: ownerName })}
            onPress={() => setOpenDialog('block')}
          />
        </RowGroup>
      </Sheet>
      {openDialog === 'leave' && <LeaveAlbumDialog pet={pet} onClose={() => setOpenDialog(null)} />}
      {openDialog === 'block' && (
        <BlockDialog
          name={ownerName}
          target={{ petId: pet.id }}
          onClose={() => setOpenDialog(null)}
          onBlocked={() => {
            onClose();
            exitAlbum(pet.id);
          }}
        />
      )}
    </>
  );
}
