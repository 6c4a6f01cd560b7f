import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EntryForm } from '~/components/journal/EntryForm';
import { NotFound } from '~/components/ui/NotFound';
import { useRecord } from '~/hooks/device';

export default function EntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useRecord('journal-entries', id);
  // A delete from elsewhere must not take the typing away.
  const [opened] = useState(view);
  return opened || id === 'new' ? <EntryForm view={view ?? opened} /> : <NotFound />;
}
