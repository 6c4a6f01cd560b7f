import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { toastError } from '~/stores/toasts';

import type { FileDropProps } from './FileDrop';

const EVENTS = ['dragover', 'dragleave', 'drop'] as const;

function assetOf(file: File) {
  const { name, size, type, lastModified } = file;
  return { file, name, size, lastModified, mimeType: type, uri: URL.createObjectURL(file) };
}

/** Takes files that are dropped anywhere on the page. */
export function FileDrop({ disabled, onDrop }: FileDropProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isOver, setOver] = useState(false);

  const follow = useEffectEvent((event: DragEvent) => {
    const dragged = event.dataTransfer;
    if (!dragged?.types.includes('Files')) return;
    // Otherwise the browser leaves the app to show the file.
    event.preventDefault();
    dragged.dropEffect = disabled ? 'none' : 'copy';
    setOver(event.type === 'dragover' && !disabled);
    if (event.type !== 'drop' || disabled) return;
    const entries = Array.from(dragged.items, (item) => item.webkitGetAsEntry());
    const folder = entries.find((entry) => entry?.isDirectory);
    if (folder) toastError(new Error(t('imports.plan.dropFolder', { name: folder.name })));
    else onDrop(Array.from(dragged.files, assetOf));
  });

  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: DragEvent) => follow(event);
    for (const name of EVENTS) window.addEventListener(name, listener);
    return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
  }, [isFocused]);

  return (
    <View
      className={`items-center rounded-lg border border-dashed border-line p-4 ${isOver ? 'bg-accent-soft' : ''}`}
    >
      <Text size="sm" color="body">
        {t(isOver ? 'imports.plan.dropNow' : 'imports.plan.dropHint')}
      </Text>
    </View>
  );
}
