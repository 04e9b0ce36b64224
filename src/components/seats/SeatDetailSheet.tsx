import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { Button } from '@/components/common/Button';
import { ControlRow } from '@/components/common/ControlRow';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { VStack } from '@/components/common/stacks';
import { BlockDialog } from '@/components/reports/BlockDialog';
import { hasSeatEnded } from '@/domain/seats';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpgradeAction } from '@/hooks/useUpgradeAction';
import type { Pet, Seat, SeatList } from '@/network/generated';

import { describeSeatDate, describeSeatHolder } from './describeSeat';
import { PermissionSwitches } from './PermissionSwitches';
import { PersonHeader } from './PersonHeader';
import { RevokeSeatDialog } from './RevokeSeatDialog';
import { SeatLevelControl } from './SeatLevelControl';
import { SeatMainAction } from './SeatMainAction';
import { SeatStateBadge } from './SeatStateBadge';

interface SeatDetailSheetProps {
  pet: Pet;
  seat: Seat;
  usage: SeatList['usage'];
  onClose: () => void;
}

export function SeatDetailSheet({ pet, seat, usage, onClose }: SeatDetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const upgradeAction = useUpgradeAction();
  const [openDialog, setOpenDialog] = useState<'revoke' | 'block' | null>(null);
  const hasEnded = hasSeatEnded(seat);
  const isWritable = pet.capabilities.edit && !seat.isReadOnly;
  // A suspended owner can revoke a seat, but not change it or block its holder.
  const isSuspended = pet.readOnlyReason === 'suspended';

  return (
    <>
      <Sheet
        title={seat.displayName}
        header={
          <PersonHeader
            name={seat.displayName}
            details={[describeSeatHolder(seat), describeSeatDate(seat), seat.contact]}
            badge={<SeatStateBadge seat={seat} />}
          />
        }
        onClose={onClose}
      >
        {!isOnline && <Notice icon="cloud-offline" tone="warning" message={t('seats.offline')} />}
        {isSuspended && <ReadOnlyNotice pet={pet} />}
        {!hasEnded && !isSuspended && (
          <>
            {!isWritable && (
              <Notice
                icon="lock-closed"
                tone="warning"
                message={t('seats.readOnly')}
                action={upgradeAction}
              />
            )}
            <SeatLevelControl seat={seat} usage={usage} />
            <PermissionSwitches seat={seat} canGrant={isWritable} />
          </>
        )}
        <VStack $gap="xs">
          <SeatMainAction seat={seat} isWritable={isWritable} onClose={onClose} />
          <ControlRow>
            {!hasEnded && (
              <Button
                label={t('seats.revoke.action')}
                variant="dangerText"
                shape="compact"
                isDisabled={!isOnline}
                onPress={() => setOpenDialog('revoke')}
              />
            )}
            {seat.holderUserId !== null && !isSuspended && (
              <Button
                label={t('seats.block', { name: seat.displayName })}
                variant="dangerText"
                shape="compact"
                isDisabled={!isOnline}
                onPress={() => setOpenDialog('block')}
              />
            )}
          </ControlRow>
        </VStack>
      </Sheet>
      {openDialog === 'revoke' && (
        <RevokeSeatDialog seat={seat} onClose={() => setOpenDialog(null)} onRevoked={onClose} />
      )}
      {openDialog === 'block' && (
        <BlockDialog
          name={seat.displayName}
          target={{ seatId: seat.id }}
          onClose={() => setOpenDialog(null)}
          onBlocked={onClose}
        />
      )}
    </>
  );
}
