import { StyleSheet, View } from 'react-native';
import { countOf } from '@bikeskilog/core/format';
import type { ActivityCategory, DayRange } from '@bikeskilog/core/wear';
import { space } from '../../constants/theme';
import { Button, Hint, IconButton, Section, Text } from '../common';
import { SplitLine } from '../gear/SplitLine';
import { formatActivityCount } from '../gear/wearText';
import { AssignmentFields, CATEGORY_LABELS, CATEGORY_NOUNS, NO_GEAR_CHOICE } from './AssignmentFields';
import type { ReviewState } from './useReview';

interface CategorySectionProps {
  review: ReviewState;
  category: ActivityCategory;
  range: DayRange;
}

function CategorySection({ review: { assignments, groups, setAssignments }, category, range }: CategorySectionProps) {
  const indexes = assignments.flatMap((assignment, index) => (assignment.category === category ? index : []));
  return (
    <Section title={CATEGORY_LABELS[category]}>
      {indexes.map((index) => (
        <View key={index} testID="date-range" style={styles.range}>
          <SplitLine>
            <Text kind="heading">{countOf(groups[index].activities.length, CATEGORY_NOUNS[category])}</Text>
            {indexes.length > 1 && (
              <IconButton
                label="Remove date range"
                icon="close"
                onPress={() => setAssignments(assignments.filter((assignment) => assignment !== assignments[index]))}
              />
            )}
          </SplitLine>
          <AssignmentFields
            value={assignments[index]}
            defaultRange={range}
            onChange={(edited) =>
              setAssignments(assignments.map((assignment) => (assignment === assignments[index] ? edited : assignment)))
            }
          />
        </View>
      ))}
      {indexes.length > 1 && <Hint>Where ranges overlap, the lower one wins.</Hint>}
      <Button
        label="Add a date range"
        spokenLabel={`Add a date range for ${CATEGORY_NOUNS[category]}s`}
        icon="plus"
        kind="secondary"
        size="thumb"
        onPress={() => setAssignments([...assignments, { category, from: range.to, choice: NO_GEAR_CHOICE }])}
      />
    </Section>
  );
}

export function ReviewGearStep({ review }: { review: ReviewState }) {
  return (
    <>
      <Text kind="headline">Which gear did you use?</Text>
      <Text tone="secondary">
        {review.categories.length > 0
          ? 'Imported history arrives without gear. If you changed gear along the way, add a date range for each.'
          : 'All of your imported history already has its gear.'}
      </Text>
      {review.categories.map(({ category, range }) => (
        <CategorySection key={category} review={review} category={category} range={range} />
      ))}
      {review.unassignedCount > 0 && (
        <Hint>{`${formatActivityCount(review.unassignedCount)} will stay without gear, and add no wear.`}</Hint>
      )}
    </>
  );
}

const styles = StyleSheet.create({ range: { gap: space.sm } });
