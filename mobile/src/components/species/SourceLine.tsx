import { Text } from '~/components/ui/Text';

/** Small print that says where something came from. */
export function SourceLine({ text }: { text: string | undefined }) {
  if (!text) return null;
  return (
    <Text size="xs" color="muted">
      {text}
    </Text>
  );
}
