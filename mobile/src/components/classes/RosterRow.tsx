import { cardsApi, type Card, type CardHolder } from '@field-guide/core/api/cards';
import { classesApi } from '@field-guide/core/api/classes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCardReplacement } from '~/components/cards/useCardReplacement';
import { ToggleField } from '~/components/forms/ToggleField';
import { IconButton } from '~/components/ui/IconButton';
import { Row } from '~/components/ui/Row';
import { useDevice } from '~/hooks/device';
import { useRefresh } from '~/hooks/useServerData';
import { askThen } from '~/stores/questions';
import { toastError } from '~/stores/toasts';

interface Props {
  classId: string;
  userId: string;
  name: string;
  holder: CardHolder | undefined;
  onMade: (cards: Card[]) => void;
}

function removalWords(holder: CardHolder | undefined) {
  if (!holder) return 'classes.roster.removeMessage';
  return holder.hasSignedIn ? 'cards.removeUsed' : 'cards.removeUnused';
}

export function RosterRow({ classId, userId, name, holder, onMade }: Props) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const replace = useCardReplacement(onMade);
  const newCard = t('cards.replace.name', { name });

  const remove = () =>
    askThen(
      {
        title: t('classes.roster.removeTitle', { name }),
        message: t(removalWords(holder)),
        confirmLabel: t('classes.roster.remove'),
        destructive: true,
      },
      () => api.call(classesApi.removeStudent, { params: { id: classId, userId } }).then(refresh),
    );

  const allow = (nameAllowed: boolean) =>
    api
      .call(cardsApi.allowName, { params: { id: userId }, body: { nameAllowed } })
      .then(refresh, toastError);

  return (
    <View className="border-b border-line bg-surface">
      <Row
        className="border-b-0"
        icon="person-outline"
        title={name}
        detail={holder?.cardWorks === false ? t('cards.replace.ended') : undefined}
        actions={
          <>
            {holder && (
              <IconButton
                icon="id-card-outline"
                label={newCard}
                onPress={() => replace(newCard, [userId])}
              />
            )}
            <IconButton
              icon="person-remove-outline"
              color="muted"
              label={t('common.remove', { name })}
              onPress={remove}
            />
          </>
        }
      />
      {holder && (
        <View className="px-4 pb-2">
          <ToggleField
            role="checkbox"
            label={t('cards.permission', { name })}
            value={holder.nameAllowed}
            onChange={allow}
          />
        </View>
      )}
    </View>
  );
}
