import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import Svg from 'react-native-svg';

import { getRequests, mockError, mockResponse } from '../support/mockApi';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';
import { createActiveSeat, createInvitedSeat, mockSeats } from '../support/seatApi';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FORM_PATH = '/pets/biscuit/seats/new';
const RESULT_PATH = '/pets/biscuit/seats/seat-1';
const FAMILY_SEAT = createActiveSeat({ level: 'family' });

describe('invite form', () => {
  it('sends the name, level and contact', async () => {
    mockSeats([]);
    mockResponse('POST /pets/biscuit/seats', createInvitedSeat());
    await renderApp(FORM_PATH);

    await enterText('Name', ' Rose ');
    await pressControl(/^Family/, 'radio');
    await enterText('Email or phone (optional)', '555 0100');
    await pressControl('Create invite');

    expect(getRequests('POST /pets/biscuit/seats')).toMatchObject([
      { body: { displayName: 'Rose', level: 'family', contact: '555 0100' } },
    ]);
  });

  it('navigates to the code of the new invite', async () => {
    mockSeats([]);
    mockResponse('POST /pets/biscuit/seats', createInvitedSeat());
    await renderApp(FORM_PATH);
    await enterText('Name', 'Priya');
    mockSeats([createInvitedSeat()]);

    await pressControl('Create invite');

    expect(await screen.findByText('K7QM 4XPD')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    mockSeats([]);
    await renderApp(FORM_PATH);

    await pressControl('Create invite');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('refuses a full level and suggests the other', async () => {
    mockSeats([FAMILY_SEAT]);
    await renderApp(FORM_PATH);

    await pressControl(/^Family/, 'radio');

    expect(screen.getByText(/it’s taken. You can still give a Friends seat/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create invite' })).toBeDisabled();
  });

  it('returns from an upgrade with the input intact and the level available', async () => {
    mockSeats([FAMILY_SEAT]);
    await renderApp(FORM_PATH);
    await enterText('Name', 'Rose');
    await pressControl(/^Family/, 'radio');
    await pressControl('Upgrade');
    mockSeats([FAMILY_SEAT], { maxCounts: { family: 3, friends: 7 } });

    await pressControl('Close');

    expect(await screen.findByRole('radio', { name: /^Family · 2 seats left/ })).toBeChecked();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rose');
  });

  it('keeps the input when the server refuses', async () => {
    mockSeats([]);
    mockError('POST /pets/biscuit/seats', 402, 'seat_limit_reached');
    await renderApp(FORM_PATH);
    await enterText('Name', 'Rose');

    await pressControl('Create invite');

    await screen.findByText('All your seats at that level are taken.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rose');
  });
});

describe('invite result', () => {
  it('shares only the link and the code as text', async () => {
    mockSeats([createInvitedSeat()]);
    const { services } = await renderApp(RESULT_PATH);

    await pressControl('Share invite');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      'You’re invited to a private album on Lapful: http://localhost/invite/K7QM4XPD\nOr enter this code in the app: K7QM 4XPD',
    );
  });

  it('shares the QR code as an image file', async () => {
    mockSeats([createInvitedSeat()]);
    const { services } = await renderApp(RESULT_PATH);
    await screen.findByText('K7QM 4XPD');
    const qrCode: Svg = screen.getByLabelText(/^QR code/).findByType(Svg).instance;
    jest.spyOn(qrCode, 'toDataURL').mockImplementation((callback) => callback('UE5H'));

    await pressControl('Share QR');

    expect(services.fileTransfer.writeBase64).toHaveBeenCalledWith('lapful-invite.png', 'UE5H');
    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  it('copies the code', async () => {
    mockSeats([createInvitedSeat()]);
    await renderApp(RESULT_PATH);

    await pressControl('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('K7QM 4XPD');
  });

  it('shows within 5 seconds that the open invite was accepted', async () => {
    mockSeats([createInvitedSeat()]);
    await renderApp(RESULT_PATH);
    await screen.findByText('K7QM 4XPD');
    mockSeats([createActiveSeat()]);

    await advanceTime(5000);

    expect(await screen.findByText('Accepted by Priya')).toBeOnTheScreen();
  });

  it.each([
    ['Accepted by Priya', createActiveSeat()],
    ['This code no longer works', createInvitedSeat({ isInviteExpired: true })],
  ])('shows "%s" instead of a closed invite’s code', async (expectedTitle, seat) => {
    mockSeats([seat]);

    await renderApp(RESULT_PATH);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
