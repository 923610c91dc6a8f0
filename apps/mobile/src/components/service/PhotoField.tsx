import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { PhotoSource, PickedPhoto } from '../../lib/services/wear';
import { Button, ButtonRow, Field } from '../common';
import { Photo, StoredPhoto } from './Photo';

/** A newly picked photo, a saved record's `photoUrl`, or none. */
export type PhotoValue = PickedPhoto | string | null;

export function PhotoField({ value, onChange }: { value: PhotoValue; onChange(value: PhotoValue): void }) {
  const { pickPhoto } = useServices();
  const pick = useAction(async (source: PhotoSource) => onChange(await pickPhoto(source)));

  if (value === null) {
    return (
      <Field label="Photo">
        <ButtonRow>
          <Button
            label="Take photo"
            icon="camera-outline"
            kind="secondary"
            disabled={pick.busy}
            onPress={() => pick.run('camera')}
          />
          <Button
            label="Pick photo"
            icon="image-outline"
            kind="secondary"
            disabled={pick.busy}
            onPress={() => pick.run('library')}
          />
        </ButtonRow>
      </Field>
    );
  }
  return (
    <Field label="Photo">
      {typeof value === 'string' ? <StoredPhoto photoUrl={value} size="full" /> : <Photo uri={value.uri} size="full" />}
      <Button label="Remove photo" icon="close" kind="secondary" size="thumb" onPress={() => onChange(null)} />
    </Field>
  );
}
