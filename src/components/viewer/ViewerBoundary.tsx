import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'styled-components/native';

import { IconButton } from '@/components/common/IconButton';
import { LightStatusBar } from '@/components/common/LightStatusBar';
import { MessageState } from '@/components/common/MessageState';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { VStack } from '@/components/common/stacks';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { darkTheme } from '@/design/themes';
import { getErrorCode } from '@/network/errors';
import { goBack } from '@/services/navigation';

interface ViewerBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Like `QueryBoundary`, on the viewer's dark background and with its close button. */
export function ViewerBoundary<Data>({ query, children }: ViewerBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isNotFound = getErrorCode(query.error) === 'not_found';
  if (query.data !== undefined && !isNotFound) {
    return children(query.data);
  }
  return (
    <ThemeProvider theme={darkTheme}>
      <LightStatusBar />
      <Screen>
        <HeaderBar isTransparent>
          <IconButton icon="close" label={t('common.close')} variant="onMedia" onPress={goBack} />
        </HeaderBar>
        <VStack $fill $justify="center">
          {isNotFound ? (
            <MessageState
              icon="image-outline"
              title={t('viewer.goneTitle')}
              message={t('viewer.goneMessage')}
              action={{ label: t('common.back'), onPress: goBack }}
            />
          ) : (
            <QueryBoundary query={query} skeleton={<Skeleton aspectRatio={1} borderRadius={0} />}>
              {children}
            </QueryBoundary>
          )}
        </VStack>
      </Screen>
    </ThemeProvider>
  );
}
