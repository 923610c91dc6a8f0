import { zodResolver } from '@hookform/resolvers/zod';
import { mdiClose, mdiPlus } from '@mdi/js';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { estimateItemInput, MAX_ESTIMATE_ITEMS, type EstimateInput, type LinkedGearDetail } from '@bikeskilog/core/api';
import { formatMoney, getCurrencyDecimals, parseMoney } from '@bikeskilog/core/shop';
import { Button, IconButton } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Form, SubmitButton, TextField } from '../common/Form';
import { useUnsavedChangesGuard } from '../common/unsavedChanges';
import { usePublishEstimateMutation } from './api';
import { EstimateTotal } from './GearSections';
import { usePublicationId } from './usePublicationId';

const EMPTY_ITEM = { desc: '', price: '' };

/** The API's item schema, with prices as typed text in major units. */
function createFormSchema(currency: string) {
  const examplePrice = (1250).toFixed(getCurrencyDecimals(currency));
  const price = z
    .string()
    .transform((text) => parseMoney(text, currency))
    .pipe(z.number(`Enter a price like ${examplePrice}`))
    .pipe(estimateItemInput.shape.price);
  return z.object({ items: z.array(estimateItemInput.extend({ price })) });
}

interface EstimateFormProps {
  gear: LinkedGearDetail;
  currency: string;
  onPublished(): void;
}

export function EstimateForm({ gear, currency, onPublished }: EstimateFormProps) {
  const form = useForm({ resolver: zodResolver(createFormSchema(currency)), defaultValues: { items: [EMPTY_ITEM] } });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const typedItems = useWatch({ control: form.control, name: 'items' });
  const total = typedItems.reduce((sum, item) => sum + (parseMoney(item.price, currency) ?? 0), 0);
  const confirm = useConfirm();
  const [publishEstimate] = usePublishEstimateMutation();
  const publishWithId = usePublicationId();
  useUnsavedChangesGuard(form.formState.isDirty);

  async function submitEstimate({ items }: Pick<EstimateInput, 'items'>) {
    const isConfirmed = await confirm({
      title: `Publish an estimate for ${formatMoney(total, currency)}?`,
      message: `${gear.ownerName} can approve or decline it in the app. It cannot be changed afterward.`,
      action: 'Publish',
    });
    if (!isConfirmed) return;
    await publishWithId((id) => publishEstimate({ id, gearId: gear.id, items }).unwrap());
    onPublished();
  }

  return (
    <Form form={form} onSubmit={submitEstimate}>
      {fields.map((field, index) => (
        <fieldset key={field.id} className="line-item" aria-label={`Line ${index + 1}`}>
          <TextField name={`items.${index}.desc`} label={`Item ${index + 1}`} />
          <TextField name={`items.${index}.price`} label={`Price (${currency})`} inputMode="decimal" />
          <IconButton
            kind="plain"
            icon={mdiClose}
            label="Remove this line"
            disabled={fields.length === 1}
            onClick={() => remove(index)}
          />
        </fieldset>
      ))}
      <Button
        kind="secondary"
        icon={mdiPlus}
        disabled={fields.length >= MAX_ESTIMATE_ITEMS}
        onClick={() => append(EMPTY_ITEM)}
      >
        Add item
      </Button>
      <EstimateTotal total={total} currency={currency} />
      <SubmitButton>Publish estimate</SubmitButton>
    </Form>
  );
}
