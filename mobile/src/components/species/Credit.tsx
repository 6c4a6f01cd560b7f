import { Text } from '~/components/ui/Text';

export function Credit({ of }: { of: { credit: string } | undefined }) {
  if (!of?.credit) return null;
  return (
    <Text size="xs" color="muted">
      {of.credit}
    </Text>
  );
}
