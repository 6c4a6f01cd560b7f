import { t } from 'i18next';
import { useEffect } from 'react';

import type { Device } from '~/db/device';
import { useDevice } from '~/hooks/device';
import { useOpenedCard, type CardLink } from '~/lib/cards/link';
import { ask } from '~/stores/questions';
import { toastError } from '~/stores/toasts';

const agreesTo = (message: string) =>
  ask({ title: t('accounts.card.link.title'), message, confirmLabel: t('accounts.signIn') });

async function openCard(device: Device, { code, server }: CardLink) {
  const { url } = device.server.store.getState();
  if (server && url && server !== url)
    throw new Error(t('accounts.card.link.otherServer', { server }));
  if (server && !url) {
    if (!(await agreesTo(t('accounts.card.link.server', { server })))) return;
    await device.server.connect(server);
  }
  const { user } = device.session.getState();
  if (user && (await device.accounts.isCardOf(user, code))) return;
  if (user && !(await agreesTo(t('accounts.card.link.inUse', { name: user.displayName })))) return;
  await device.accounts.signInByCard(code);
}

/** Signs in with the card whose QR code opened the app. */
export function useCardLink(isReady: boolean) {
  const device = useDevice();
  const link = useOpenedCard((state) => state.link);
  useEffect(() => {
    if (!link || !isReady) return;
    useOpenedCard.setState({ link: null });
    openCard(device, link).catch(toastError);
  }, [device, link, isReady]);
}
