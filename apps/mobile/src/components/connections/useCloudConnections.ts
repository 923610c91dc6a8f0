import { useMemo } from 'react';
import type { CloudProviderName, Connection } from '@bikeskilog/core/api';
import { useRecords } from '../../hooks/useAccount';

export type CloudConnection = Connection & { provider: CloudProviderName };

const isCloudConnection = (connection: Connection): connection is CloudConnection => connection.provider !== 'health';

/** The connections that the server syncs, which are all but Apple Health. */
export function useCloudConnections(): CloudConnection[] {
  const connections = useRecords('connections');
  return useMemo(() => connections.filter(isCloudConnection), [connections]);
}
