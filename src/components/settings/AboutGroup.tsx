import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { openPublicPage } from '@/services/externalLinks';

const PAGES = [
  { page: 'support', icon: 'help-buoy-outline' },
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'privacy', icon: 'shield-checkmark-outline' },
] as const;

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup label={t('settings.groups.about')}>
      {PAGES.map(({ page, icon }) => (
        <Row
          key={page}
          icon={icon}
          title={t(`settings.pages.${page}`)}
          accessory={<Icon name="open-outline" size={18} color="secondaryText" />}
          onPress={() => openPublicPage(page)}
        />
      ))}
    </RowGroup>
  );
}
