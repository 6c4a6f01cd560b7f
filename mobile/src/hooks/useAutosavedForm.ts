import type { Href } from 'expo-router';
import { t } from 'i18next';
import { useContext, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useDevice, type Device } from '~/hooks/device';
import { FormRescueContext, type FormRescue } from '~/lib/formRescue';
import { toast, toastError } from '~/stores/toasts';

const PREFIX = 'form/';

interface UnfinishedForm<Values> {
  values: Values;
  /** The screen that shows it. */
  href: Href & string;
}

function isForm<Values>(stored: unknown): stored is UnfinishedForm<Values> {
  const { href, values } = (stored ?? {}) as Partial<UnfinishedForm<unknown>>;
  return typeof href === 'string' && typeof values === 'object' && values !== null;
}

export const forgetForm = (device: Device, href: string) =>
  device.screenState.remove(PREFIX + href).catch(toastError);

function openForm<Values extends object>(
  device: Device,
  href: Href & string,
  blank: () => Values,
  rescue: FormRescue,
) {
  const key = PREFIX + href;
  const authorId = device.session.getState().user?.id;
  const stored = device.screenState.get(key);
  const left = isForm<Values>(stored) ? stored.values : null;
  const restored = left && rescue.valuesToTry(key, left);
  const store = createStore(() => ({
    // The form may have gained fields since it was left.
    values: { ...blank(), ...restored },
    isRestored: Boolean(restored),
  }));
  let isTouched = Boolean(restored);
  let isClosed = false;

  function write(changes: Partial<Values>) {
    const values = { ...store.getState().values, ...changes };
    store.setState({ values });
    // A photo may finish after the device has changed hands.
    const isAuthors = device.session.getState().user?.id === authorId;
    return isTouched && !isClosed && isAuthors
      ? device.screenState.set(key, { values, href }).catch(toastError)
      : Promise.resolve();
  }

  return {
    store,
    href,
    isPartlyRestored: Object.keys(restored ?? {}).length < Object.keys(left ?? {}).length,
    latest: () => store.getState().values,
    change(changes: Partial<Values>) {
      isTouched = true;
      rescue.noteChange(key);
      return write(changes);
    },
    /** For what the form fills in by itself, which alone is not worth keeping. */
    fill: write,
    async startOver() {
      isTouched = false;
      store.setState({ values: blank(), isRestored: false });
      await forgetForm(device, href);
    },
    /** Once its record is saved or deleted. */
    async close() {
      isClosed = true;
      await forgetForm(device, href);
    },
  };
}

export type FormAutosave<Values extends object> = ReturnType<typeof openForm<Values>>;

/** A form that is stored as it is filled in, so that it outlasts Back, a kill and a flat battery. */
export function useAutosavedForm<Values extends object>(href: Href & string, blank: () => Values) {
  const device = useDevice();
  const rescue = useContext(FormRescueContext);
  const [autosave] = useState(() => openForm(device, href, blank, rescue));
  useEffect(() => {
    if (autosave.isPartlyRestored) toast(t('sightings.partlyRestored'));
  }, [autosave]);
  return { autosave, ...useStore(autosave.store) };
}

/** The forms under a path that were left unfinished. */
export function useUnfinishedForms<Values>(path: string): UnfinishedForm<Values>[] {
  const screenState = useStore(useDevice().session, (session) => session.screenState);
  return [...screenState].flatMap(([key, form]) =>
    key.startsWith(PREFIX + path) && isForm<Values>(form) ? form : [],
  );
}
