import { LIMITS, partsOfName, type Pupil } from '@field-guide/core';
import { cardsApi, newStudentsSchema, type Card } from '@field-guide/core/api/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '~/components/forms/TextField';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Sheet } from '~/components/ui/Sheet';
import { validate } from '~/db/validate';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { askToDiscard } from '~/hooks/useLeaveGuard';
import { readPastedNames } from '~/lib/cards/pastedNames';
import { ask } from '~/stores/questions';

const BAD_LINES_NAMED = 3;

interface Props {
  classId: string;
  classmates: Pupil[];
  onMade: (cards: Card[]) => void;
  onClose: () => void;
}

export function AddStudentsSheet({ classId, classmates, onMade, onClose }: Props) {
  const { t } = useTranslation();
  const { api, newId } = useDevice();
  const { attempt, busy, problem } = useAttempt();
  const [pasted, setPasted] = useState('');
  // Both outlast a lost reply, so that trying again means the same students.
  const [requestId] = useState(() => newId());
  const [takenNames] = useState(() => classmates.map(({ displayName }) => displayName));

  const meansIt = async (question: 'again' | 'double', names: string[]) =>
    names.length === 0 ||
    ask({
      title: t(`cards.add.${question}`),
      message: t(`cards.add.${question}Message`, { names: [...new Set(names)].join(', ') }),
      confirmLabel: t('cards.add.make'),
    });

  async function make() {
    const { names, badLines } = readPastedNames(pasted);
    if (badLines.length > 0) {
      const named = badLines.slice(0, BAD_LINES_NAMED).map((bad) => t('cards.add.badLine', bad));
      throw new Error([...named, t('cards.add.rule')].join('\n'));
    }
    const body = validate(newStudentsSchema, { names, requestId });
    const doubles = names.filter((name) => partsOfName(name).length > 1);
    const repeats = names.filter((name) => takenNames.includes(name));
    if (!(await meansIt('double', doubles)) || !(await meansIt('again', repeats))) return;
    onMade((await api.call(cardsApi.addStudents, { params: { id: classId }, body })).items);
    onClose();
  }

  async function close() {
    if (!busy && (pasted.trim() === '' || (await askToDiscard()))) onClose();
  }

  return (
    <Sheet
      title={t('cards.add.title')}
      onClose={close}
      footer={
        <>
          {/* Here, since a class's list is taller than the screen. */}
          {problem && <Notice tone="bad" message={problem} />}
          <Button
            variant="primary"
            label={t('cards.add.make')}
            busy={busy}
            onPress={() => attempt(make)}
          />
        </>
      }
    >
      <View className="p-4">
        <TextField
          autoFocus
          multiline
          numberOfLines={6}
          autoCorrect={false}
          autoCapitalize="words"
          label={t('cards.add.names')}
          hint={t('cards.add.namesHint', { max: LIMITS.namesAtOnce })}
          value={pasted}
          onChangeText={setPasted}
        />
      </View>
    </Sheet>
  );
}
