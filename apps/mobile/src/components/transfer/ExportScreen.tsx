import { router } from 'expo-router';
import { useState } from 'react';
import type { ExportFormat } from '@bikeskilog/core/export';
import { formatNumber } from '@bikeskilog/core/format';
import { useAccount, useRecords } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { ShownError } from '../../lib/errorText';
import { selectUnsent } from '../../store/selectors';
import { Button, EmptyState, Field, Group, Hint, IconTile, Row, Screen, Segmented, useDialog } from '../common';
import { formatActivityCount } from '../gear/wearText';
import { WhenLoaded } from '../sync/WhenLoaded';
import { TransferButton } from './TransferButton';
import { useTransfer } from './useTransfer';

const TITLE = 'Download all rides';
const FORMAT_LABELS: Record<ExportFormat, string> = { fit: 'FIT', gpx: 'GPX' };
const FORMAT_HINTS: Record<ExportFormat, string> = {
  fit: 'Small, and what Garmin Connect and training apps expect.',
  gpx: 'Larger, and opens in almost any map app.',
};

export function ExportScreen() {
  const { api, store, sync } = useAccount();
  const { downloadFile } = useServices();
  const { confirm } = useDialog();
  const [format, setFormat] = useState<ExportFormat>('fit');
  const activities = useRecords('activities');
  const exportableCount = activities.filter((activity) => activity.trackRef).length;
  const tracklessCount = activities.length - exportableCount;

  /** The server builds the zip, so a track that is still in the queue would be missing from it. */
  async function confirmUnsentTracks(): Promise<boolean> {
    await sync.now();
    const unsentCount = selectUnsent(store.getState()).filter((write) => write.trackRef).length;
    if (unsentCount === 0) return true;
    return confirm({
      title: `${formatActivityCount(unsentCount)} will be missing`,
      message: 'What has not been uploaded yet is not in the zip. You can export it from its own screen.',
      action: 'Download anyway',
    });
  }

  const transfer = useTransfer(async (signal, setProgressText) => {
    setProgressText('Preparing the zip…');
    if (!(await confirmUnsentTracks())) return;
    const onProgress = (bytes: number) => setProgressText(`Downloaded ${formatNumber(bytes / 1e6, 1)} MB`);
    const request = { ...api.address(`/export/all?format=${format}`), signal, onProgress };
    const file = await downloadFile(request, { name: `bike-ski-log-${format}.zip`, mimeType: 'application/zip' }).catch(
      () => {
        throw new ShownError('The download did not finish. Check your connection and free space, then try again');
      },
    );
    await file.share();
  });

  if (exportableCount === 0) {
    return (
      <Screen title={TITLE}>
        <WhenLoaded>
          <EmptyState
            icon="tray-arrow-down"
            title="Nothing to download yet"
            message="Rides and snow days that have a track can be downloaded here."
          >
            <Button label="Record a ride" onPress={() => router.dismissTo('/record')} />
          </EmptyState>
        </WhenLoaded>
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} footer={<TransferButton label="Download zip" icon="tray-arrow-down" transfer={transfer} />}>
      <Group>
        <Row
          title={formatActivityCount(exportableCount)}
          detail="One file for each ride and snow day, with every point"
          leading={<IconTile name="folder-zip-outline" />}
        />
      </Group>
      <Field label="File format" hint={FORMAT_HINTS[format]}>
        <Segmented<ExportFormat> label="File format" options={FORMAT_LABELS} value={format} onChange={setFormat} />
      </Field>
      {tracklessCount > 0 && <Hint>Left out: {formatActivityCount(tracklessCount)} without a track.</Hint>}
    </Screen>
  );
}
