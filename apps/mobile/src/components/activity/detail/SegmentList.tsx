import { useState } from 'react';
import type { Activity } from '@bikeskilog/core/api';
import type { Track } from '@bikeskilog/core/track';
import type { SegmentSummary } from '../../../lib/activity/segments';
import { Group, Icon, Row, Section } from '../../common';
import { SegmentActions } from './SegmentActions';
import { SegmentRow } from './SegmentRow';

/** A long day has hundreds of segments, so they render in pages, with a short first one. */
const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 50;

interface SegmentListProps {
  activity: Activity;
  track: Track;
  segments: SegmentSummary[];
  selectedSegment: SegmentSummary | null;
  onSelect(segment: SegmentSummary | null): void;
}

export function SegmentList({ activity, track, segments, selectedSegment, onSelect }: SegmentListProps) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const nextPageSize = Math.min(PAGE_SIZE, segments.length - visibleCount);

  return (
    <Section title={activity.sport === 'ride' ? 'Climbs and descents' : 'Runs and lifts'}>
      <Group>
        {segments.slice(0, visibleCount).map((segment) => {
          const isSelected = segment === selectedSegment;
          return (
            <SegmentRow
              key={segment.startIdx}
              segment={segment}
              isSelected={isSelected}
              onPress={() => onSelect(isSelected ? null : segment)}
            >
              {isSelected && <SegmentActions activity={activity} track={track} segment={segment} />}
            </SegmentRow>
          );
        })}
        {nextPageSize > 0 && (
          <Row
            title={`Show ${nextPageSize} more`}
            tone="action"
            trailing={<Icon name="chevron-down" tone="action" />}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Group>
    </Section>
  );
}
