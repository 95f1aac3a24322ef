import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

test('shares the text as the message, which both platforms support', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('10K in 47:30');

  expect(Share.share).toHaveBeenCalledWith({ message: '10K in 47:30' });
});
