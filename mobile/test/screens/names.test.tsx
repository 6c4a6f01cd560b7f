import { contentApi } from '@field-guide/core/api/resources';
import { fireEvent } from 'expo-router/testing-library';

import { players } from '../doubles/audio';
import { act, openApp, press, screen, see, type, waitFor } from '../support/app';
import { createWorld } from '../support/world';

test('a sitting needs consent, and a name is recorded, spelled with the keys and sent', async () => {
  const world = createWorld();
  const beaver = world.addSpecies({ published: false });
  world.addSpecies({ commonName: 'Otter', scientificName: 'Lontra canadensis' });
  const device = await world.phoneOf(world.reviewer);
  await openApp('/staff/names');

  await press('Kootenai names', 'radio');
  await type("Speaker's credit", 'Test speaker');
  await press('Everyone', 'radio');
  await press('Begin');
  await see(/Nothing is recorded without their consent/);
  await press('The speaker agrees', 'checkbox');
  await press('Begin');
  await see('1 of 2');

  await type('Spelling', 'zzqq');
  const nativeEvent = { selection: { start: 2, end: 2 } };
  await act(async () =>
    fireEvent(screen.getByLabelText('Spelling'), 'selectionChange', { nativeEvent }),
  );
  await press('Glottal stop');
  expect(screen.getByDisplayValue('zzʔqq').props.selection).toEqual({ start: 3, end: 3 });

  await press('Record');
  await see('1 of 30 seconds');
  await press('Stop recording');
  await press('Listen');
  await waitFor(() => expect(players.at(-1)?.uri).toMatch(/\/photos\/.*\.m4a$/));
  await press('Keep');
  await see('2 of 2');

  await act(device.sync.now);
  expect(device.sync.status.getState().badge).toBe('synced');
  const saved = await device.api.call(contentApi('species').read, { params: { id: beaver.id } });
  expect(saved).toMatchObject({ nameKootenai: 'zzʔqq' });
});
