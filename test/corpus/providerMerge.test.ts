import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { listActivities, test } from '../api/connections/fixtures';
import { createShortActivity } from '../support/connections';
import { referencePath } from './reference';

const SAME_RIDE_FILES = ['ride-garmin-edge500-01.fit', 'ride-tomtom-runner3-01.fit'];

const createFileActivity = (fileName) =>
  createShortActivity(1, { getFile: () => readFileSync(referencePath(`corpus/files/${fileName}`)) });

test.for([SAME_RIDE_FILES, SAME_RIDE_FILES.toReversed()])(
  '%s from Karoo and %s from Wahoo become one activity',
  async ([karooFile, wahooFile], { rider, connectProvider }) => {
    await connectProvider('karoo', [createFileActivity(karooFile)]);
    await connectProvider('wahoo', [createFileActivity(wahooFile)]);
    const activities = await listActivities(rider);
    expect(activities).toMatchObject([{ source: 'karoo', mergedIds: [expect.any(String)], duplicateOf: null }]);
    expect(Math.abs(activities[0].distanceM - 87_250)).toBeLessThan(2000);
  },
);
