import { ROLES, verifyRequestSchema } from '@field-guide/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormChoice, FormText } from '~/components/forms/bound';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { toast } from '~/stores/toasts';

import { JOIN_CODE_INPUT } from './fields';

interface Props {
  email: string;
  invite?: string;
  onChangeEmail: () => void;
}

const validate = zodResolver(verifyRequestSchema);

// A returning student leaves the class code empty, and only students have one.
const resolver: typeof validate = (values, ...rest) => {
  const joinCode = (values.role === 'student' && values.joinCode?.trim()) || undefined;
  return validate({ ...values, joinCode }, ...rest);
};

export function CodeForm({ email, invite, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { attempt, busy, problem } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email, invite, code: '', role: invite ? 'reviewer' : 'student' },
  });
  const role = useWatch({ control, name: 'role' });

  const submit = handleSubmit((request) => attempt(() => accounts.verify(request)));
  const resend = () =>
    attempt(() => accounts.requestCode(email).then(() => toast(t('accounts.resent'))));

  return (
    <View className="gap-4">
      <Text color="body">{t('accounts.codeSent', { email })}</Text>
      <FormText
        control={control}
        name="code"
        label={t('accounts.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FormChoice
        control={control}
        name="role"
        label={t('accounts.role')}
        hint={role === 'reviewer' && !invite ? t('accounts.reviewerHint') : undefined}
        options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
      />
      {role === 'student' && (
        <FormText
          control={control}
          name="joinCode"
          label={t('accounts.joinCode')}
          hint={t('accounts.joinCodeHint')}
          onSubmitEditing={() => submit()}
          {...JOIN_CODE_INPUT}
        />
      )}
      {problem && <Notice tone="bad" message={problem} />}
      <Button variant="primary" label={t('accounts.signIn')} busy={busy} onPress={submit} />
      <View className="flex-row flex-wrap justify-center">
        <Button pill variant="plain" label={t('accounts.resend')} onPress={resend} />
        <Button pill variant="plain" label={t('accounts.changeEmail')} onPress={onChangeEmail} />
      </View>
    </View>
  );
}
