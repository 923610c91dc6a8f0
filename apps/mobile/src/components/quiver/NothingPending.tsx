import type { ComponentProps } from 'react';
import { goBack } from '../../lib/navigation';
import { Button, EmptyState } from '../common';
import { WhenLoaded } from '../sync/WhenLoaded';

/** The empty state of a screen that lists outstanding work. */
export function NothingPending(props: Omit<ComponentProps<typeof EmptyState>, 'children'>) {
  return (
    <WhenLoaded>
      <EmptyState {...props}>
        <Button label="Done" kind="secondary" onPress={goBack} />
      </EmptyState>
    </WhenLoaded>
  );
}
