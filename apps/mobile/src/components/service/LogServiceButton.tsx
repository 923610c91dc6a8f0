import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { Button } from '../common';

interface LogServiceButtonProps extends Pick<ComponentProps<typeof Button>, 'kind' | 'size' | 'spokenLabel'> {
  gearId: string;
  /** Preselects this part instead of the parts that are due. */
  partId?: string;
}

export function LogServiceButton({ gearId, partId, ...buttonProps }: LogServiceButtonProps) {
  const openForm = () => router.push({ pathname: `/gear/${gearId}/service`, params: partId ? { partId } : {} });
  return <Button {...buttonProps} label="Log Service" icon="wrench" onPress={openForm} />;
}
