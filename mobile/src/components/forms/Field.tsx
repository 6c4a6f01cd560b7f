import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over a control, with its error or its hint under it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text size="sm" color="body" className="font-medium">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" size="sm" color="bad-ink">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="xs" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
