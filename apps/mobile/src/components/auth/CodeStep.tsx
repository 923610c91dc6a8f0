import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { codeField } from '@bikeskilog/core/api';
import { fonts } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSession } from '../../hooks/useSession';
import { Button, Screen, Text, TextField, useToast } from '../common';
import { SignInProblem } from './SignInProblem';
import { useSignInAction } from './useSignInAction';

const resolver = zodResolver(z.object({ code: codeField }));

export function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const session = useSession();
  const toast = useToast();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const { run, busy, error } = useSignInAction();
  useAndroidBack(onBack);

  const signIn = () => run(handleSubmit(({ code }) => session.signIn(email, code)));
  const resend = () =>
    run(async () => {
      await session.requestCode(email);
      reset();
      toast('A new code is on its way');
    });

  return (
    <Screen title="Sign in" onBack={onBack} footer={<Button label="Continue" busy={busy} onPress={signIn} />}>
      <Text kind="headline">Check your e-mail</Text>
      <Text tone="secondary">We sent a code to {email}. It works for 10 minutes.</Text>
      <TextField
        control={control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={signIn}
        style={styles.code}
      />
      <SignInProblem error={error} />
      <Button label="Send a new code" kind="plain" disabled={busy} onPress={resend} />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fonts.figures, fontSize: 26, letterSpacing: 8 } });
