import { router } from 'expo-router';
import type { Activity } from '@bikeskilog/core/api';
import { SPORT_LABELS } from '@bikeskilog/core/format';
import { useActivityExport } from '../../../hooks/useActivityExport';
import { Menu, type MenuItem } from '../../common';
import { useDeleteActivity } from './useActivityActions';

const NO_TRACK_DETAIL = 'There is no track to export';

export function ActivityMenu({ activity, canTrim }: { activity: Activity; canTrim: boolean }) {
  const exportAction = useActivityExport(activity);
  const deleteAction = useDeleteActivity(activity);
  const hasTrack = activity.trackRef !== null;

  const items: MenuItem[] = [
    {
      title: 'Trim',
      detail: 'Cut either end, such as the drive home',
      icon: 'content-cut',
      disabled: !canTrim,
      onPress: () => router.push(`/activity/${activity.id}/trim`),
    },
    {
      title: 'Export GPX',
      detail: hasTrack ? 'For maps and most other apps' : NO_TRACK_DETAIL,
      icon: 'export-variant',
      disabled: !hasTrack || exportAction.busy,
      onPress: () => exportAction.run('gpx'),
    },
    {
      title: 'Export FIT',
      detail: hasTrack ? 'For GPS units and training apps' : NO_TRACK_DETAIL,
      icon: 'export-variant',
      disabled: !hasTrack || exportAction.busy,
      onPress: () => exportAction.run('fit'),
    },
    { title: 'Delete', icon: 'trash-can-outline', tone: 'due', onPress: deleteAction.run },
  ];
  return <Menu title={SPORT_LABELS[activity.sport]} items={items} />;
}
