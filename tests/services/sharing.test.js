import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { createSharingService } from '../../services/sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('the sharing service', () => {
  it('passes the text as message, the one field that both platforms share', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createSharingService().shareText('Join me');

    expect(share).toHaveBeenCalledWith({ message: 'Join me' });
  });

  it('copies text to the clipboard', async () => {
    await createSharingService().copyText('ABCD-2345');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('ABCD-2345');
  });
});
