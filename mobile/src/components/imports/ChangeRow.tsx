import type { ContentKind } from '@field-guide/core';
import type { ChangedValue, GuidePlan } from '@field-guide/core/imports';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SharingLine } from '~/components/staff/editing/SharingLine';
import { Row } from '~/components/ui/Row';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { fieldLabels } from '~/lib/editing/fieldLabels';
import { spellValue } from '~/lib/editing/spellValue';

const BETWEEN_ITEMS = ' | ';

function Value({ kind, value }: { kind: ContentKind; value: ChangedValue }) {
  const { t } = useTranslation();
  const { field, form, before, after } = value;
  function shown(text: string) {
    if (form === 'flag') return t(text === 'true' ? 'imports.plan.yes' : 'imports.plan.no');
    if (text === '') return t('imports.plan.empty');
    if (form === 'shape') return t('imports.plan.shape', { points: Number(text) });
    return spellValue(kind, field, text.split(BETWEEN_ITEMS)).join(BETWEEN_ITEMS);
  }
  return (
    <View className="mt-2 border-l-2 border-line pl-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text size="sm" className="font-medium">
          {fieldLabels(kind, [field])}
        </Text>
        {after === '' && <Tag tone="bad" label={t('imports.plan.cleared')} />}
      </View>
      {form === 'file' ? (
        <Text size="sm">{t('imports.plan.fileReplaced')}</Text>
      ) : (
        <>
          <Text size="sm" color="muted">
            {t('imports.plan.before', { value: shown(before) })}
          </Text>
          {after !== '' && (
            <Text size="sm">{t('imports.plan.after', { value: shown(after) })}</Text>
          )}
        </>
      )}
    </View>
  );
}

export function ChangeRow({ change }: { change: GuidePlan['changes'][number] }) {
  const { t } = useTranslation();
  const { kind, action, name, values, media, sharing } = change;
  const detail = media
    ? t('imports.plan.media', {
        owner: media.owner,
        kind: t(`imports.plan.mediaKinds.${media.kind}`),
      })
    : t(`imports.guide.kinds.${kind}`);
  const tone = action === 'add' ? 'good' : 'warn';
  return (
    <Row
      title={name}
      detail={detail}
      tags={<Tag tone={tone} label={t(`imports.guide.action.${action}`)} />}
    >
      {sharing && <SharingLine sharing={sharing} />}
      {values.map((value) => (
        <Value key={value.field} kind={kind} value={value} />
      ))}
    </Row>
  );
}
