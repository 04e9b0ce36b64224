import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { useSetLanguagePreference } from '@/hooks/language';
import { LANGUAGE_PREFERENCES, useLanguageStore } from '@/stores/languageStore';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedPreference = useLanguageStore((state) => state.preference);
  const setLanguagePreference = useSetLanguagePreference();
  const closeSheet = (): void => setIsChoosing(false);

  return (
    <>
      <Row
        icon="language-outline"
        title={t('settings.language.title')}
        subtitle={t(`settings.language.options.${selectedPreference}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('settings.language.title')} onClose={closeSheet}>
          <AppText color="secondaryText">{t('settings.language.message')}</AppText>
          <RowGroup>
            {LANGUAGE_PREFERENCES.map((preference) => (
              <ChoiceRow
                key={preference}
                title={t(`settings.language.options.${preference}`)}
                isSelected={preference === selectedPreference}
                onPress={() => setLanguagePreference.mutate(preference, { onSuccess: closeSheet })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
