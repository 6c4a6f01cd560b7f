import { ROLES, verifyRequestSchema, type VerifyRequest } from '@field-guide/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormChoice, FormText } from '~/components/forms/bound';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { askThen } from '~/stores/questions';
import { toast } from '~/stores/toasts';

import { JOIN_CODE_INPUT, SHORT_CODE_INPUT } from './fields';

interface Props {
  email: string;
  invite?: string;
  /** Why a new code may not have been sent. */
  limit?: string;
  onChangeEmail: () => unknown;
}

const validate = zodResolver(verifyRequestSchema);

// A returning student leaves the class code empty, and only students have one.
const resolver: typeof validate = (values, ...rest) => {
  const joinCode = (values.role === 'student' && values.joinCode?.trim()) || undefined;
  return validate({ ...values, joinCode }, ...rest);
};

export function CodeForm({ email, invite, limit, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { attempt, busy, problem } = useAttempt();
  const { control, handleSubmit, resetField } = useForm({
    resolver,
    defaultValues: { email, invite, code: '', role: invite ? 'reviewer' : 'student' },
  });
  const role = useWatch({ control, name: 'role' });

  const [isLong, setIsLong] = useState(Boolean(limit));

  async function signIn(request: VerifyRequest) {
    const user = await accounts.verify(request);
    if (user.role === request.role) return;
    const hasClass = user.role === 'teacher' && Boolean(request.joinCode);
    const question = {
      title: t(`accounts.otherRole.title.${user.role}`),
      message: t(`accounts.otherRole.${hasClass ? 'teacherWithClass' : user.role}`, { email }),
      confirmLabel: t('settings.signOut'),
      cancelLabel: t('accounts.otherRole.goOn'),
    };
    void askThen(question, accounts.signOut);
  }

  async function sendAgain() {
    await accounts.requestCode(email);
    await accounts.awaitCode(email);
    toast(t('accounts.resent'));
  }

  function swapCode() {
    resetField('code');
    setIsLong(!isLong);
  }

  const submit = handleSubmit((request) => attempt(() => signIn(request)));
  const resend = () => attempt(sendAgain);

  return (
    <View className="gap-4">
      {limit ? (
        <Notice tone="warn" message={limit} />
      ) : (
        <Text color="body">{t('accounts.codeSent', { email })}</Text>
      )}
      <FormText
        key={String(isLong)}
        control={control}
        name="code"
        label={t(isLong ? 'accounts.longCode' : 'accounts.code')}
        autoFocus
        onSubmitEditing={() => submit()}
        {...(isLong ? JOIN_CODE_INPUT : SHORT_CODE_INPUT)}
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
        <Button
          pill
          variant="plain"
          label={t(isLong ? 'accounts.useShortCode' : 'accounts.useLongCode')}
          onPress={swapCode}
        />
        <Button pill variant="plain" label={t('accounts.resend')} onPress={resend} />
        <Button pill variant="plain" label={t('accounts.changeEmail')} onPress={onChangeEmail} />
      </View>
    </View>
  );
}
