import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { linkCodeInput } from '@bikeskilog/core/api';
import { Form, SubmitButton, TextField } from '../common/Form';
import { useLinkGearMutation } from './api';

const resolver = zodResolver(linkCodeInput);

export function LinkGearForm({ onLinked }: { onLinked(gearId: string): void }) {
  const form = useForm({ resolver, defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const [linkGear] = useLinkGearMutation();

  async function submitCode(input: { code: string }) {
    const { gearId } = await linkGear(input).unwrap();
    form.resetField('code');
    onLinked(gearId);
  }

  return (
    <Form form={form} onSubmit={submitCode} className="link-form">
      <TextField
        name="code"
        label="Link code"
        className="code"
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        spellCheck={false}
      />
      <SubmitButton>Link</SubmitButton>
    </Form>
  );
}
