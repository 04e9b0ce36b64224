import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { mockAlbum } from '../support/albumApi';
import { createReadOnlyPet } from '../support/factories';
import { getRequests, mockError, mockResponse, onRoute } from '../support/mockApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import {
  createActiveSeat,
  createInvitedSeat,
  FRIENDS_PERMISSIONS,
  mockSeats,
} from '../support/seatApi';

const RESPONSE_DELAY_MS = 1000;

async function openSeatDetail() {
  const app = await renderApp('/pets/biscuit/seats');
  await pressControl(/Priya/);
  return app;
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

function mockSlowUpdate(createResponse: () => [number, object]) {
  onRoute('PATCH /seats/seat-1').replyOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(createResponse()), RESPONSE_DELAY_MS)),
  );
}

function mockSlowFailure() {
  mockSlowUpdate(() => [500, { code: 'internal_error' }]);
}

function mockSlowSuccess(savedPermissions: object) {
  const seat = createActiveSeat({ permissions: { ...FRIENDS_PERMISSIONS, ...savedPermissions } });
  mockSlowUpdate(() => {
    mockSeats([seat]);
    return [200, seat];
  });
}

describe('Manage Seats', () => {
  it('shows the used and available seats of each level', async () => {
    mockSeats([createActiveSeat()]);

    await renderApp('/pets/biscuit/seats');

    expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('says that an album without seats is private', async () => {
    mockSeats([]);

    await renderApp('/pets/biscuit/seats');

    expect(await screen.findByText('Only you can see Biscuit')).toBeOnTheScreen();
  });

  it.each([
    ['Active', createActiveSeat()],
    ['Read-only', createActiveSeat({ isReadOnly: true })],
    ['Left', createActiveSeat({ status: 'declined' })],
    ['Revoked', createActiveSeat({ status: 'revoked' })],
    ['Invited', createInvitedSeat()],
    ['Expired', createInvitedSeat({ isInviteExpired: true })],
    ['Declined', createInvitedSeat({ status: 'declined' })],
  ])('marks a seat as %s', async (expectedLabel, seat) => {
    mockSeats([seat]);

    await renderApp('/pets/biscuit/seats');

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows within 5 seconds that an open invite was accepted', async () => {
    mockSeats([createInvitedSeat()]);
    await renderApp('/pets/biscuit/seats');
    await screen.findByText('Invited');
    mockSeats([createActiveSeat()]);

    await advanceTime(5000);

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('does not poll while no invite is open', async () => {
    mockSeats([createActiveSeat()]);
    await renderApp('/pets/biscuit/seats');

    await advanceTime(30_000);

    expect(getRequests('GET /pets/biscuit/seats')).toHaveLength(1);
  });

  it('offers no Invite without the edit capability', async () => {
    mockSeats([], { pet: createReadOnlyPet() });

    await renderApp('/pets/biscuit/seats');

    await screen.findByText('0 of 1');
    expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
  });
});

describe('Seat Detail permissions', () => {
  it('moves a switch before the server responds', async () => {
    mockSeats([createActiveSeat()]);
    mockSlowSuccess({ download: true });
    await openSeatDetail();

    await pressControl('Download', 'switch');

    expect(getSwitch('Download')).toBeChecked();
  });

  it('rolls a switch back with a message when its change fails', async () => {
    mockSeats([createActiveSeat()]);
    mockSlowFailure();
    await openSeatDetail();

    await pressControl('Download', 'switch');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: 'Download', checked: false }),
    ).toBeOnTheScreen();
  });

  it('keeps a later change when an earlier one fails', async () => {
    mockSeats([createActiveSeat()]);
    mockSlowFailure();
    mockSlowSuccess({ seeCaptions: false });
    await openSeatDetail();

    await pressControl('Download', 'switch');
    await pressControl('See captions', 'switch');
    await advanceTime(1.5 * RESPONSE_DELAY_MS);

    expect(getSwitch('Download')).not.toBeChecked();
    expect(getSwitch('See captions')).not.toBeChecked();
  });

  it('keeps the second of two quick presses when the first response arrives', async () => {
    mockSeats([createActiveSeat()]);
    mockSlowSuccess({ download: true });
    mockSlowSuccess({ download: false });
    await openSeatDetail();

    await pressControl('Download', 'switch');
    await pressControl('Download', 'switch');
    await advanceTime(1.5 * RESPONSE_DELAY_MS);

    expect(getSwitch('Download')).not.toBeChecked();
  });

  it('sends one change at a time', async () => {
    mockSeats([createActiveSeat()]);
    mockSlowSuccess({ download: true });
    await openSeatDetail();

    await pressControl('Download', 'switch');
    await pressControl('See captions', 'switch');

    expect(getRequests('PATCH /seats/seat-1')).toMatchObject([
      { body: { permissions: { download: true } } },
    ]);
  });

  it('lets a read-only seat lose a permission but not gain one', async () => {
    mockSeats([createActiveSeat({ isReadOnly: true })]);

    await openSeatDetail();

    expect(getSwitch('See captions')).toBeEnabled();
    expect(getSwitch('Download')).toBeDisabled();
  });

  it('lets a suspended owner revoke a seat but not change it or block its holder', async () => {
    mockSeats([createActiveSeat()], {
      pet: { ...createReadOnlyPet(), readOnlyReason: 'suspended' },
    });

    await openSeatDetail();

    expect(screen.getByRole('button', { name: 'Revoke seat' })).toBeEnabled();
    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Block Priya' })).toBeNull();
  });

  it('says offline that a change needs a connection', async () => {
    mockSeats([createActiveSeat()]);
    await openSeatDetail();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Changing a seat needs a connection.')).toBeOnTheScreen();
    expect(getSwitch('Download')).toBeDisabled();
  });
});

describe('Seat Detail level', () => {
  it('warns about the reset before it changes the level', async () => {
    mockSeats([createActiveSeat()]);
    await openSeatDetail();

    await pressControl('Family', 'radio');

    expect(screen.getByText(/reset to the Family defaults/)).toBeOnTheScreen();
    expect(getRequests('PATCH /seats/seat-1')).toEqual([]);
  });

  it('changes the level after confirmation', async () => {
    mockSeats([createActiveSeat()]);
    mockResponse('PATCH /seats/seat-1', createActiveSeat({ level: 'family' }));
    await openSeatDetail();

    await pressControl('Family', 'radio');
    await pressControl('Move to Family');

    expect(getRequests('PATCH /seats/seat-1')).toMatchObject([{ body: { level: 'family' } }]);
  });

  it('offers the upgrade when the other level is full', async () => {
    mockSeats([
      createActiveSeat(),
      createActiveSeat({ id: 'seat-2', displayName: 'Rose', level: 'family' }),
    ]);
    await openSeatDetail();

    await pressControl('Family', 'radio');

    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  });
});

describe('Seat Detail actions', () => {
  it('names the account that accepted', async () => {
    mockSeats([createActiveSeat({ holderName: 'Tom' })]);

    await openSeatDetail();

    expect(screen.getByText('Accepted by Tom')).toBeOnTheScreen();
  });

  it('opens the album as the seat sees it', async () => {
    mockAlbum();
    mockSeats([createActiveSeat()]);
    await openSeatDetail();

    await pressControl('See what Priya sees');

    expect(await screen.findByText('Viewing as Priya')).toBeOnTheScreen();
  });

  it('revokes the seat after confirmation', async () => {
    mockSeats([createActiveSeat()]);
    mockResponse('DELETE /seats/seat-1');
    await openSeatDetail();

    await pressControl('Revoke seat');
    await pressControl('Revoke');

    expect(await screen.findByText('Seat revoked')).toBeOnTheScreen();
  });

  it('shows why a revocation failed', async () => {
    mockSeats([createActiveSeat()]);
    mockError('DELETE /seats/seat-1', 503, 'service_unavailable');
    await openSeatDetail();

    await pressControl('Revoke seat');
    await pressControl('Revoke');

    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  });

  it('blocks the holder of the seat', async () => {
    mockSeats([createActiveSeat()]);
    mockResponse('POST /blocks', {});
    await openSeatDetail();

    await pressControl('Block Priya');
    await pressControl('Block');

    expect(getRequests('POST /blocks')).toMatchObject([{ body: { seatId: 'seat-1' } }]);
  });

  it('shows the code of an open invite again', async () => {
    mockSeats([createInvitedSeat()]);
    await openSeatDetail();

    await pressControl('Show invite');

    expect(await screen.findByText('K7QM 4XPD')).toBeOnTheScreen();
  });

  it('shows the new code after renewing an expired invite', async () => {
    const renewedSeat = createInvitedSeat({ inviteCode: 'NEWC0DE2' });
    mockSeats([createInvitedSeat({ isInviteExpired: true })]);
    mockResponse('POST /seats/seat-1/renew', renewedSeat);
    await openSeatDetail();
    mockSeats([renewedSeat]);

    await pressControl('Renew invite');

    expect(await screen.findByText('NEWC 0DE2')).toBeOnTheScreen();
  });

  it('starts a new invite with the name of an ended seat', async () => {
    mockSeats([createActiveSeat({ status: 'revoked' })]);
    await openSeatDetail();

    await pressControl('Invite again');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Priya');
  });
});
