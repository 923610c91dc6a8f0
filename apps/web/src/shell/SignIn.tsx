import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { codeField, emailField } from '@bikeskilog/core/api';
import { Button } from '../common/Button';
import { Form, SubmitButton, TextField } from '../common/Form';
import { ErrorNotice } from '../common/Status';
import { api, useOpenSessionMutation, useRequestCodeMutation } from './api';
import { Brand } from './Brand';
import { signedIn, useSessionState } from './session';

const emailResolver = zodResolver(z.object({ email: emailField }));
const codeResolver = zodResolver(z.object({ code: codeField }));

export function SignIn({ title, introduction }: { title: string; introduction: string }) {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <main className="sign-in">
      <Brand title={title} />
      <p className="secondary">
        {email === null ? introduction : `We sent a code to ${email}. It works for 10 minutes.`}
      </p>
      {email === null ? <EmailForm onSent={setEmail} /> : <CodeForm email={email} onBack={() => setEmail(null)} />}
    </main>
  );
}

function EmailForm({ onSent }: { onSent(email: string): void }) {
  const form = useForm({ resolver: emailResolver, defaultValues: { email: '' } });
  const [requestCode] = useRequestCodeMutation();

  async function sendCode({ email }: { email: string }) {
    await requestCode(email).unwrap();
    onSent(email);
  }

  return (
    <Form form={form} onSubmit={sendCode}>
      <TextField name="email" label="E-mail address" type="email" autoComplete="email" placeholder="name@example.com" />
      <SubmitButton>Send code</SubmitButton>
    </Form>
  );
}

function CodeForm({ email, onBack }: { email: string; onBack(): void }) {
  const form = useForm({ resolver: codeResolver, defaultValues: { code: '' } });
  const dispatch = useDispatch();
  const previousUserId = useSessionState().current?.user.id;
  const [openSession] = useOpenSessionMutation();
  const [requestCode, resend] = useRequestCodeMutation();

  async function signIn({ code }: { code: string }) {
    const units = navigator.language === 'en-US' ? 'imperial' : 'metric';
    const session = await openSession({ email, code, units }).unwrap();
    dispatch(signedIn(session));
    if (session.user.id !== previousUserId) dispatch(api.util.resetApiState());
  }

  return (
    <Form form={form} onSubmit={signIn}>
      <TextField
        name="code"
        label="Six-digit code"
        className="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <SubmitButton>Continue</SubmitButton>
      <div className="button-row">
        <Button kind="plain" onClick={onBack}>
          Change address
        </Button>
        <Button kind="plain" disabled={resend.isLoading} onClick={() => requestCode(email)}>
          Send a new code
        </Button>
      </div>
      {resend.isSuccess && (
        <p role="status" className="notice tone-ok">
          A new code is on its way
        </p>
      )}
      <ErrorNotice error={resend.error} />
    </Form>
  );
}
