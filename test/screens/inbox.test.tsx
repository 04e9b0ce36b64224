import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { router } from 'expo-router';

import { TAB_ROLE } from '@/components/common/tabRoles';
import type { Notification } from '@/network/generated';

import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function createTestNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    type: 'photos_added',
    createdAt: new Date().toISOString(),
    isRead: true,
    actorName: 'Sam',
    petId: 'biscuit',
    petName: 'Biscuit',
    photoId: null,
    photoCount: 1,
    photos: [],
    note: null,
    ...overrides,
  };
}

function mockInbox(items: Partial<Notification>[], nextCursor: string | null = null) {
  mockResponse('GET /notifications', { items: items.map(createTestNotification), nextCursor });
}

function getInboxTab() {
  return within(screen.getByRole(TAB_ROLE, { name: /Inbox/ }));
}

// The screens that notifications open have their own tests.
const navigate = jest.spyOn(router, 'navigate').mockImplementation();

describe('Inbox', () => {
  it.each<[string, string, Partial<Notification>]>([
    ['Sam added 3 photos of Biscuit', '/pets/biscuit', { photoCount: 3 }],
    ['There are 2 new photos', '/pets/biscuit', { photoCount: 2, actorName: null }],
    ['Sam added a photo', '/photos/photo-1', { photoId: 'photo-1' }],
    ['Sam sent a photo', '/pets/biscuit/review', { type: 'contribution_pending' }],
    [
      'is now in Biscuit’s album',
      '/photos/photo-1',
      { type: 'contribution_approved', photoId: 'photo-1' },
    ],
    ['wasn’t added', '/pets/biscuit', { type: 'contribution_rejected' }],
    ['Sam changed the caption', '/photos/photo-1', { type: 'caption_changed', photoId: 'photo-1' }],
    ['Sam accepted', '/pets/biscuit/seats', { type: 'invite_accepted' }],
    ['Sam declined', '/pets/biscuit/seats', { type: 'invite_declined' }],
    ['has ended', '/', { type: 'seat_revoked' }],
    ['was hidden', '/pets/biscuit', { type: 'photo_under_review' }],
    ['We removed the photo', '/settings/reports', { type: 'report_upheld' }],
    ['doesn’t break our rules', '/settings/reports', { type: 'report_dismissed' }],
    ['Your export is ready', '/settings/export', { type: 'export_ready' }],
  ])('navigates from "%s" to %s', async (text, expectedPath, notification) => {
    mockInbox([notification]);
    await renderApp('/inbox');

    await pressControl(new RegExp(text));

    expect(navigate).toHaveBeenCalledWith(expectedPath);
  });

  it('groups notifications by day', async () => {
    const yesterday = subDays(new Date(), 1).toISOString();
    mockInbox([
      { id: '1' },
      { id: '2' },
      { id: '3', createdAt: yesterday },
      { id: '4', createdAt: '2024-03-05T12:00:00' },
    ]);

    await renderApp('/inbox');

    const headings = await screen.findAllByText(/^(Today|Yesterday|5 March)$/);
    expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday', '5 March']);
  });

  it('shows the owner’s note on a rejection', async () => {
    mockInbox([{ type: 'contribution_rejected', note: 'Too blurry' }]);

    await renderApp('/inbox');

    expect(await screen.findByText('“Too blurry”')).toBeOnTheScreen();
  });

  it('marks an unread notification as read when it is opened', async () => {
    mockInbox([{ isRead: false }]);
    mockResponse('POST /notifications/notification-1/read');
    await renderApp('/inbox');

    await pressControl(/Sam added a photo/);

    expect(getRequests('POST /notifications/notification-1/read')).toHaveLength(1);
  });

  it('removes the unread dots after "Mark all read"', async () => {
    mockInbox([{ isRead: false }]);
    mockResponse('GET /notifications/unread-count', { unreadCount: 1 });
    mockResponse('POST /notifications/read');
    await renderApp('/inbox');
    await screen.findByLabelText('Unread');
    mockInbox([{ isRead: true }]);

    await pressControl('Mark all read');

    await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
  });

  it('appends older notifications', async () => {
    mockInbox([{ id: '1' }], 'cursor-1');
    await renderApp('/inbox');
    await screen.findByText('Show older');
    mockInbox([{ id: '2', actorName: 'Rose' }]);

    await pressControl('Show older');

    expect(await screen.findByText(/Rose added/)).toBeOnTheScreen();
    expect(getRequests('GET /notifications').at(-1)?.query).toEqual({ cursor: 'cursor-1' });
  });

  it('skips a type that only a newer app knows', async () => {
    mockResponse('GET /notifications', {
      items: [{ ...createTestNotification(), type: 'future_type' }],
      nextCursor: null,
    });

    await renderApp('/inbox');

    expect(await screen.findByText('All quiet for now')).toBeOnTheScreen();
  });

  it('shows a server error instead of an empty inbox', async () => {
    mockError('GET /notifications', 500, 'internal_error');

    await renderApp('/inbox');

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  });
});

describe('Inbox badge without push permission', () => {
  it('updates within a minute', async () => {
    await renderApp('/');
    mockResponse('GET /notifications/unread-count', { unreadCount: 2 });

    await advanceTime(60_000);

    expect(await getInboxTab().findByText('2')).toBeOnTheScreen();
  });

  it('updates when the app returns to the foreground', async () => {
    await renderApp('/');
    focusManager.setFocused(false);
    mockResponse('GET /notifications/unread-count', { unreadCount: 2 });

    act(() => focusManager.setFocused(true));

    expect(await getInboxTab().findByText('2')).toBeOnTheScreen();
  });
});
