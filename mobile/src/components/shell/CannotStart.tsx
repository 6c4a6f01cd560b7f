import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, type Action } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { Notice } from '~/components/ui/Notice';
import { useAttempt } from '~/hooks/useAttempt';
import { shareErrorLog } from '~/lib/errors/shareErrorLog';

interface Props {
  problem: string;
  action?: Action;
}

/** Settings is out of reach from here, so this offers the error log itself. */
export function CannotStart({ problem, action }: Props) {
  const { t } = useTranslation();
  const sharing = useAttempt();
  return (
    <ScrollView className="bg-surface" contentContainerClassName="grow justify-center py-12">
      <View>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.notLoaded')}
          hint={problem}
          action={action}
        />
      </View>
      <View className="items-center gap-3 px-8">
        <Button
          icon="share-outline"
          label={t('errorLog.share')}
          onPress={() => sharing.attempt(shareErrorLog)}
        />
        {sharing.problem ? <Notice tone="bad" message={sharing.problem} /> : null}
      </View>
    </ScrollView>
  );
}
