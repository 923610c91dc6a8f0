import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Write } from './write';

export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as Write[],
  reducers: {
    writeQueued(queue, { payload }: PayloadAction<Write>) {
      queue.push(payload);
    },
    writeChanged(queue, { payload }: PayloadAction<{ at: number; write: Write }>) {
      queue[payload.at] = payload.write;
    },
    queueReplaced: (_queue, { payload }: PayloadAction<Write[]>) => payload,
  },
});

export const { writeQueued, writeChanged, queueReplaced } = queueSlice.actions;
