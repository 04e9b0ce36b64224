import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';

export function ExportContents(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup label={t('accountData.export.contents.title')}>
        <Row
          icon="images-outline"
          title={t('accountData.export.contents.originals')}
          subtitle={t('accountData.export.contents.originalsDetail')}
        />
        <Row
          icon="document-text-outline"
          title={t('accountData.export.contents.metadata')}
          subtitle={t('accountData.export.contents.metadataDetail')}
        />
      </RowGroup>
      <Notice icon="information-circle" message={t('accountData.export.contents.conversion')} />
    </>
  );
}
