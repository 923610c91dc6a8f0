import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { shopWorkContent, type LinkedGearDetail, type ShopWorkContent } from '@bikeskilog/core/api';
import { deviceDay, deviceUtcOffsetMin, formatDay, partLabel } from '@bikeskilog/core/format';
import { useConfirm } from '../common/Confirm';
import { Form, SubmitButton, TextField } from '../common/Form';
import { ErrorNotice } from '../common/Status';
import { useUnsavedChangesGuard } from '../common/unsavedChanges';
import { usePublishWorkMutation } from './api';
import { usePublicationId } from './usePublicationId';

const LABELS = {
  service: { noun: 'work order', parts: 'Parts serviced or replaced', note: 'Work done' },
  inspection: { noun: 'inspection', parts: 'Parts inspected', note: 'Findings' },
};

const resolver = zodResolver(shopWorkContent);

const getCurrentDate = () => deviceDay(Date.now());
const getUtcOffsetMin = () => deviceUtcOffsetMin(Date.now());

interface WorkFormProps {
  gear: LinkedGearDetail;
  kind: ShopWorkContent['kind'];
  onPublished(): void;
}

export function WorkForm({ gear, kind, onPublished }: WorkFormProps) {
  const [defaultDate] = useState(getCurrentDate);
  const form = useForm({ resolver, defaultValues: { kind, partIds: [], note: '', date: defaultDate } });
  const confirm = useConfirm();
  const [publishWork] = usePublishWorkMutation();
  const publishWithId = usePublicationId();
  useUnsavedChangesGuard(form.formState.isDirty);
  const labels = LABELS[kind];

  async function submitWork(work: ShopWorkContent) {
    const resetParts = gear.parts.filter((part) => kind === 'service' && work.partIds.includes(part.id));
    const effect =
      resetParts.length > 0 ? `resets the wear of: ${resetParts.map(partLabel).join(', ')}` : 'resets no wear';
    const day = work.date === getCurrentDate() ? 'today' : formatDay(work.date, 'long', Date.parse(defaultDate));
    const message = `It is dated ${day} and ${effect}. It cannot be changed afterward.`;
    if (!(await confirm({ title: `Publish this ${labels.noun}?`, message, action: 'Publish' }))) return;

    await publishWithId((id) =>
      publishWork({ ...work, id, gearId: gear.id, utcOffsetMin: getUtcOffsetMin() }).unwrap(),
    );
    onPublished();
  }

  return (
    <Form form={form} onSubmit={submitWork}>
      <fieldset className="part-choices">
        <legend className="label">{labels.parts}</legend>
        {gear.parts.map((part) => (
          <label key={part.id}>
            <input type="checkbox" value={part.id} {...form.register('partIds', { deps: 'note' })} />
            {partLabel(part)}
          </label>
        ))}
      </fieldset>
      <ErrorNotice error={form.formState.errors.partIds?.message} />
      <TextField name="note" label={labels.note} multiline />
      <TextField name="date" label="Date" type="date" />
      <SubmitButton>Publish {labels.noun}</SubmitButton>
    </Form>
  );
}
