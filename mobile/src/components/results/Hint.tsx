import { Text } from '~/components/ui/Text';

export function Hint({ children }: { children: string }) {
  return (
    <Text size="xs" color="muted">
      {children}
    </Text>
  );
}
