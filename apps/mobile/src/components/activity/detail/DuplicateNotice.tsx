import { router } from 'expo-router';
import type { Activity } from '@bikeskilog/core/api';
import { localTime, SPORT_LABELS } from '@bikeskilog/core/format';
import { useAppSelector } from '../../../hooks/useAccount';
import { selectActivity } from '../../../store/selectors';
import { Button, ButtonRow, Notice } from '../../common';
import { useDeleteActivity, useEditActivity } from './useActivityActions';

export function DuplicateNotice({ activity, originalId }: { activity: Activity; originalId: string }) {
  const original = useAppSelector((state) => selectActivity(state, originalId));
  const editAction = useEditActivity(activity);
  const deleteAction = useDeleteActivity(activity);
  const originalName = original
    ? `your ${localTime(original)} ${SPORT_LABELS[original.sport].toLowerCase()}`
    : 'another activity';

  return (
    <Notice
      icon="content-duplicate"
      title="Possible duplicate"
      detail={`It overlaps ${originalName}, so it counts toward wear and stats only if you keep it.`}
      onPress={original && (() => router.push(`/activity/${original.id}`))}
    >
      <ButtonRow>
        <Button
          label="Keep"
          kind="secondary"
          size="thumb"
          onPress={() => editAction.run({ duplicateOf: null }, `${SPORT_LABELS[activity.sport]} kept`)}
        />
        <Button label="Delete" kind="destructive" size="thumb" onPress={deleteAction.run} />
      </ButtonRow>
    </Notice>
  );
}
