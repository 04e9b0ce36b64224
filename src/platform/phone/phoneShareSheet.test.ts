import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { phoneShareSheet } from './phoneShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('phoneShareSheet', () => {
  it('shares text as a message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await phoneShareSheet.shareText('Join the album');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Join the album' });
  });

  it('shares a file by its URI', async () => {
    await phoneShareSheet.shareFile({ uri: 'file:///cache/export.zip', name: 'export.zip' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/export.zip');
  });
});
