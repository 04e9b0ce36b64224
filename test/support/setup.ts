import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { i18n } from '@/i18n/i18n';
import { queryClient } from '@/query/queryClient';
import { useLanguageStore } from '@/stores/languageStore';
import { useSessionStore } from '@/stores/sessionStore';

import { createTestAccount } from './factories';
import { axiosMock, mockResponse } from './mockApi';

// Long enough for a query's one retry.
configure({ asyncUtilTimeout: 3000 });
jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

beforeEach(async () => {
  useSessionStore.setState(useSessionStore.getInitialState());
  useLanguageStore.setState(useLanguageStore.getInitialState());
  queryClient.clear();
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');

  // What every signed-in screen requests.
  axiosMock.reset();
  mockResponse('GET /me', createTestAccount());
  mockResponse('GET /pets', { items: [] });
  mockResponse('GET /notifications/unread-count', { unreadCount: 0 });
});
