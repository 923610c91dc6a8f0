import { useState } from 'react';
import { createId } from '../common/createId';
import { toApiError } from '../shell/api';

/**
 * Returns a function that calls `publish` with the same id on every attempt, so that a retry publishes once. The id
 * changes only after the server has reported that it holds different content, which the form then shows.
 */
export function usePublicationId() {
  const [id, setId] = useState(createId);
  return async function publishWithId(publish: (id: string) => Promise<unknown>): Promise<void> {
    try {
      await publish(id);
    } catch (error) {
      if (toApiError(error).code === 'alreadyPublished') setId(createId());
      throw error;
    }
  };
}
