import {
  isImageKind,
  isNameRecording,
  type GuideMedia,
  type MediaAsset,
  type MediaKind,
} from '@field-guide/core';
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
import { PlaySaved } from './PlayButtons';
import { SharingLine } from './SharingLine';

interface Props {
  /** What a new file belongs to. Without a position, it goes last. */
  owner: Partial<Pick<MediaAsset, 'speciesId' | 'areaId' | 'language' | 'position'>>;
  kinds: MediaKind[];
  media: GuideMedia[];
  /** Left out, nothing can be added. */
  addLabel?: string;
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

  const titleOf = ({ kind, language, form, trackPart }: GuideMedia) => {
    if (language) return t(`recordings.placeName.${language}`);
    const shows = trackPart ? t(`staff.identifying.choices.trackPart.${trackPart}`) : form;
    return [t(`staff.media.kinds.${kind}`), shows].filter(Boolean).join(': ');
  };

  function actionsOf(asset: GuideMedia, above: GuideMedia | undefined) {
    const canMoveUp = above?.kind === asset.kind && !asset.language;
    if (isImageKind(asset.kind) && !canMoveUp) return undefined;
    return (
      <>
        {canMoveUp && (
          <IconButton
            icon="arrow-up"
            label={t('staff.media.moveUp')}
            onPress={() => moveUp(asset).catch(toastError).finally(refresh)}
          />
        )}
        {!isImageKind(asset.kind) && <PlaySaved file={asset.file} name={titleOf(asset)} />}
      </>
    );
  }

  const rows = ordered.map((asset, index) => ({
    id: asset.id,
    title: titleOf(asset),
    detail: asset.caption || asset.credit,
    children: isNameRecording(asset.kind) && <SharingLine sharing={asset} />,
    icon: 'volume-medium-outline' as const,
    leading: asset.thumbnail ? (
      <View className="h-14 w-14 overflow-hidden rounded-lg bg-paper">
        <GuideImage file={asset.thumbnail} />
      </View>
    ) : undefined,
    actions: actionsOf(asset, ordered[index - 1]),
  }));
  const position = Math.max(-1, ...media.map((asset) => asset.position)) + 1;

  return (
    <ContentRows
      kind="media-assets"
      rows={rows}
      addLabel={addLabel}
      slot={owner.language}
      editor={(stored, close) => (
        <MediaSheet
          stored={stored && { ...stored, language: stored.language ?? owner.language ?? null }}
          placing={{ position, ...owner }}
          kinds={kinds}
          onClose={close}
        />
      )}
    />
  );
}
