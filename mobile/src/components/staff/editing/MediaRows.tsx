import type { GuideMedia, MediaKind } from '@field-guide/core';
import { contentApi } from '@field-guide/core/api/resources';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuideImage } from '~/components/species/GuideImage';
import { IconButton } from '~/components/ui/IconButton';
import { useDevice } from '~/hooks/device';
import { useRefresh } from '~/hooks/useServerData';
import { toastError } from '~/stores/toasts';

import { ContentRows } from './ContentRows';
import { MediaSheet } from './MediaSheet';

interface Props {
  owner: { speciesId: string } | { areaId: string };
  kinds: MediaKind[];
  media: GuideMedia[];
  addLabel: string;
}

export function MediaRows({ owner, kinds, media, addLabel }: Props) {
  const { t } = useTranslation();
  const { api, newId } = useDevice();
  const refresh = useRefresh();
  const ordered = [...media].sort(
    (a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind) || a.position - b.position,
  );

  /** Renumbers all of its kind, since imported files may share a position. */
  async function moveUp(moved: GuideMedia) {
    const siblings = ordered.filter(({ kind }) => kind === moved.kind);
    const from = siblings.indexOf(moved);
    siblings.splice(from - 1, 0, ...siblings.splice(from, 1));
    for (const [position, { id, position: before }] of siblings.entries()) {
      if (position === before) continue;
      const { read, save } = contentApi('media-assets');
      const stored = await api.call(read, { params: { id } });
      const edits = [...stored.edits, newId()];
      await api.call(save, { params: { id }, body: { ...stored, position, edits } });
    }
  }

  const rows = ordered.map((asset, index) => ({
    id: asset.id,
    title: t(`staff.media.kinds.${asset.kind}`),
    detail: asset.caption || asset.credit,
    icon: 'volume-medium-outline' as const,
    leading: asset.thumbnail ? (
      <View className="h-14 w-14 overflow-hidden rounded-lg bg-paper">
        <GuideImage file={asset.thumbnail} />
      </View>
    ) : undefined,
    actions:
      ordered[index - 1]?.kind === asset.kind ? (
        <IconButton
          icon="arrow-up"
          label={t('staff.media.moveUp')}
          onPress={() => moveUp(asset).catch(toastError).finally(refresh)}
        />
      ) : undefined,
  }));
  const position = Math.max(-1, ...media.map((asset) => asset.position)) + 1;

  return (
    <ContentRows
      kind="media-assets"
      rows={rows}
      addLabel={addLabel}
      editor={(stored, close) => (
        <MediaSheet
          stored={stored}
          placing={{ ...owner, position }}
          kinds={kinds}
          onClose={close}
        />
      )}
    />
  );
}
