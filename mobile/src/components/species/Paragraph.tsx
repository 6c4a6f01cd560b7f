import { Text } from '~/components/ui/Text';

const LEAD_IN = /^([^:.\n]{1,30}:)(\s[\s\S]*)$/;

/** It may open with a few words and a colon, which are set in bold. */
export function Paragraph({ text }: { text: string }) {
  if (!text) return null;
  const [, lead, rest = text] = LEAD_IN.exec(text) ?? [];
  return (
    <Text color="body">
      {lead && <Text className="font-semibold">{lead}</Text>}
      {rest}
    </Text>
  );
}
