import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { Button, Group, Hint, Row, type IconName } from '../common';
import type { useTransfer } from './useTransfer';

interface TransferButtonProps {
  label: string;
  icon: IconName;
  transfer: ReturnType<typeof useTransfer>;
}

/** Starts a transfer, and shows its progress with a Cancel button while it runs. */
export function TransferButton({ label, icon, transfer }: TransferButtonProps) {
  const isOnline = useAppSelector((state) => state.sync.online);
  if (transfer.progressText !== null) {
    return (
      <Group>
        <Row
          title={transfer.progressText}
          leading={<ActivityIndicator color={colors.action} aria-hidden />}
          trailing={<Button label="Cancel" kind="secondary" size="thumb" onPress={transfer.cancelTransfer} />}
        />
      </Group>
    );
  }
  return (
    <>
      {!isOnline && <Hint icon="cloud-off-outline">You are offline. This needs a connection.</Hint>}
      <Button label={label} icon={icon} disabled={!isOnline} onPress={transfer.startTransfer} />
    </>
  );
}
