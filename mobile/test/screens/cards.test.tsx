import { shareAsync } from 'expo-sharing';

import { cardLinkOf } from '~/lib/cards/link';

import { redirectSystemPath } from '../../app/+native-intent';
import { act, openApp, press, see, type, waitFor } from '../support/app';
import { createWorld, SERVER } from '../support/world';

test('a teacher shares cards and sets a tablet up, and a link asks before it ends a turn', async () => {
  const world = createWorld();
  const sam = world.cards.addHolder(world.schoolClass.id, 'Sam');
  const device = await world.phoneOf(world.teacher);
  await openApp('/class');
  await press('Students', 'radio');
  await press(/Add students with cards/);
  await type('First names', 'Ana');
  await press('Make cards');
  await press('Share or print the cards');
  await press('I have printed them');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining('sign-in-cards.html'), {
    mimeType: 'text/html',
  });

  await press(/Set up this tablet/);
  await press('Ana', 'checkbox');
  await press('Hand over the tablet');
  await press(/Ana/);
  await type('Four-digit PIN', '1234');
  await type('The same PIN again', '1234');
  await press('Save PIN');
  await see('PIN saved');
  await press(/Ana/);
  await type('Four-digit PIN', '1234');
  await press('Take my turn');

  const userName = () => device.session.getState().user?.displayName;
  const scan = (server: string) =>
    act(async () => {
      const path = cardLinkOf('phone', server, sam.cardCode);
      expect(redirectSystemPath({ path, initial: false })).toBe('');
    });
  await waitFor(() => expect(userName()).toBe('Ana'));
  await scan('https://other.example.org');
  await see(/this device uses another server/);
  await scan(SERVER);
  await see(/It is Ana’s turn/);
  expect(userName()).toBe('Ana');
  await press('Sign in');
  await waitFor(() => expect(userName()).toBe('Sam'));
});
