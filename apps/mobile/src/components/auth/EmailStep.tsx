import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { sessionInput } from '@bikeskilog/core/api';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSession } from '../../hooks/useSession';
import { Button, Screen, Text, TextField } from '../common';
import { SignInProblem } from './SignInProblem';
import { useSignInAction } from './useSignInAction';

const resolver = zodResolver(sessionInput.pick({ email: true }));

export function EmailStep({ email, onSent, onBack }: { email: string; onSent(email: string): void; onBack(): void }) {
  const session = useSession();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email } });
  const { run, busy, error } = useSignInAction();
  useAndroidBack(onBack);

  const send = () =>
    run(
      handleSubmit(async (form) => {
        // On Android, a screen that mounts under an open keyboard gets no keyboard event, so its button would be covered.
        Keyboard.dismiss();
        await session.requestCode(form.email);
        onSent(form.email);
      }),
    );

  return (
    <Screen
      title="Sign in"
      onBack={onBack}
      footer={<Button label={error ? 'Try again' : 'Send code'} busy={busy} onPress={send} />}
    >
      <Text kind="headline">What is your e-mail address?</Text>
      <Text tone="secondary">We send you a six-digit code. If you are new, that also makes your account.</Text>
      <TextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={send}
      />
      <SignInProblem error={error} />
    </Screen>
  );
}
