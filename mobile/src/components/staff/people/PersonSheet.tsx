import { ROLES, type User } from '@field-guide/core';
import { peopleApi } from '@field-guide/core/api/people';
import { isCardHolder } from '@field-guide/core/rules/cardHolders';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewCardButton } from '~/components/cards/NewCardButton';
import { ChoiceField } from '~/components/forms/ChoiceField';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { useDevice } from '~/hooks/device';
import { useRefresh } from '~/hooks/useServerData';
import { askThen } from '~/stores/questions';
import { toast, toastError } from '~/stores/toasts';

import { ConfirmationButton } from './Confirmation';
import { TaughtClasses } from './TaughtClasses';
import { usePersonQuestion, type PersonAction } from './usePersonQuestion';

export function PersonSheet({ person, onClose }: { person: User; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const questionAbout = usePersonQuestion();
  const params = { id: person.id };

  async function act(action: PersonAction, request: () => Promise<unknown>) {
    const question = await questionAbout(action, person).catch(toastError);
    if (!question) return;
    await askThen(question, async () => {
      await request();
      onClose();
      toast(t('common.done'));
      await refresh();
    });
  }

  return (
    <Sheet title={person.email ?? person.displayName} onClose={onClose}>
      <View className="gap-3 p-4">
        {isCardHolder(person) && !person.classId && <NewCardButton holder={person} />}
        {!isCardHolder(person) && (
          <ChoiceField
            label={t('staff.people.role')}
            options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
            value={person.role}
            onChange={(role) =>
              role !== person.role &&
              act(role, () => api.call(peopleApi.changeRole, { params, body: { role } }))
            }
          />
        )}
        <ConfirmationButton person={person} onDone={onClose} />
        <Button
          label={t('staff.people.signOut.label')}
          onPress={() => act('signOut', () => api.call(peopleApi.signOut, { params }))}
        />
        <Button
          variant="danger"
          label={t('staff.people.delete.label')}
          onPress={() => act('delete', () => api.call(peopleApi.remove, { params }))}
        />
      </View>
      <TaughtClasses person={person} />
    </Sheet>
  );
}
