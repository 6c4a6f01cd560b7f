import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDevice } from '~/hooks/device';
import { logAs } from '~/lib/errors/errorLog';

/** The invitation in the link, if any. `isOpen` is undefined until the server has answered. */
export function useInvite() {
  const { accounts } = useDevice();
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const [checked, setChecked] = useState<{ invite: string; isOpen: boolean }>();

  useEffect(() => {
    if (!invite) return;
    accounts
      .checkInvite(invite)
      .then(({ isOpen }) => setChecked({ invite, isOpen }), logAs('action'));
  }, [accounts, invite]);

  const isOpen = checked?.invite === invite ? checked?.isOpen : undefined;
  return { invite: isOpen === false ? undefined : invite, isOpen };
}
