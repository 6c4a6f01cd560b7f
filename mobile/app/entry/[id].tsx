import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EntryForm } from '~/components/journal/EntryForm';
import { NotFound } from '~/components/ui/NotFound';
import { useRecord } from '~/hooks/device';
import { useUnfinishedForms } from '~/hooks/useAutosavedForm';

export default function EntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useRecord('journal-entries', id);
  // A delete from elsewhere must not take the typing away.
  const [opened] = useState(view);
  const [hasTyping] = useState(useUnfinishedForms(`/entry/${id}`).length > 0);
  return opened || hasTyping || id === 'new' ? (
    <EntryForm id={id} view={view ?? opened} />
  ) : (
    <NotFound />
  );
}
