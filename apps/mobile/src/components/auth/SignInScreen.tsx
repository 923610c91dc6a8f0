import { useState } from 'react';
import { Button, Screen, Text } from '../common';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Ridge } from './Ridge';

export function SignInScreen() {
  const [step, setStep] = useState<'welcome' | 'email' | 'code'>('welcome');
  const [email, setEmail] = useState('');

  function onSent(address: string) {
    setEmail(address);
    setStep('code');
  }

  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;
  if (step === 'email') return <EmailStep email={email} onSent={onSent} onBack={() => setStep('welcome')} />;
  return (
    <Screen title="Bike Ski Log" header={null} footer={<Button label="Sign in" onPress={() => setStep('email')} />}>
      <Ridge />
      <Text kind="title" role="heading">
        Bike Ski Log
      </Text>
      <Text>Record rides and snow days, see the wear on every part, and know what is due before you head out.</Text>
      <Text kind="detail">Free, with no card and no password.</Text>
    </Screen>
  );
}
