import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { MessageState } from '@/components/common/MessageState';
import { Sheet } from '@/components/common/Sheet';
import { setAlbumLossReason, useLostAlbumStore } from '@/stores/lostAlbumStore';

/** Explains on My Pets why an album closed. */
export function LostAlbumSheet(): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const reason = useLostAlbumStore((state) => state.reason);
  if (reason === null || !isFocused) {
    return null;
  }

  const title = t(`seats.lostAlbum.${reason}.title`);
  const message = t(`seats.lostAlbum.${reason}.message`);
  const closeSheet = (): void => setAlbumLossReason(null);
  return (
    <Sheet
      title={title}
      header={<MessageState icon="paw-outline" title={title} message={message} />}
      onClose={closeSheet}
    >
      <Button label={t('seats.acknowledge')} onPress={closeSheet} />
    </Sheet>
  );
}
