import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ControlRow } from '@/components/common/ControlRow';
import { Notice } from '@/components/common/Notice';
import { ScreenBody } from '@/components/common/ScreenBody';
import { GrantedPermissionList } from '@/components/seats/GrantedPermissionList';
import { useAcceptInvite } from '@/hooks/invites';
import { useUpgradeAction } from '@/hooks/useUpgradeAction';
import type { Invite } from '@/network/generated';
import { openFromMyPets } from '@/services/navigation';

import { DeclineInviteDialog } from './DeclineInviteDialog';
import { InviteCard } from './InviteCard';

interface InviteOfferProps {
  code: string;
  invite: Invite;
}

export function InviteOffer({ code, invite }: InviteOfferProps): ReactElement {
  const { t } = useTranslation();
  const acceptInvite = useAcceptInvite(code);
  const upgradeAction = useUpgradeAction();
  const [isDeclining, setIsDeclining] = useState(false);
  const { ownerName, petName } = invite;

  function handleAccept(): void {
    acceptInvite.mutate(undefined, { onSuccess: ({ id }) => openFromMyPets(`/pets/${id}`) });
  }

  return (
    <>
      <ScreenBody
        footer={
          <ControlRow>
            <Button
              label={t('invites.offer.decline')}
              variant="outlined"
              isDisabled={acceptInvite.isPending}
              onPress={() => setIsDeclining(true)}
            />
            <Button
              label={t('invites.offer.accept')}
              isDisabled={!invite.canAccept}
              isBusy={acceptInvite.isPending}
              onPress={handleAccept}
            />
          </ControlRow>
        }
      >
        {!invite.canAccept && (
          <Notice
            icon="albums"
            tone="warning"
            message={t('invites.offer.quotaFull')}
            action={upgradeAction}
          />
        )}
        {/* No photo is visible before acceptance, so the card shows the species illustration. */}
        <InviteCard
          pet={{ cover: null, species: invite.species }}
          level={invite.level}
          title={t('invites.offer.heading', { ownerName, petName })}
        >
          <AppText variant="caption" color="secondaryText" align="center">
            {t('invites.offer.privacy')}
          </AppText>
        </InviteCard>
        <GrantedPermissionList permissions={invite.permissions} ownerName={ownerName} />
      </ScreenBody>
      {isDeclining && (
        <DeclineInviteDialog
          code={code}
          ownerName={ownerName}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}
