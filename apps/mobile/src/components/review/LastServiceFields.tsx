import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPastDayField } from '@bikeskilog/core/api';
import { deviceDay, partLabel } from '@bikeskilog/core/format';
import { listEnabledParts, type LastServiceAnswer, type LastServicePlan } from '@bikeskilog/core/wear';
import { space } from '../../constants/theme';
import { useAccount, useFormat } from '../../hooks/useAccount';
import { DateField, Group, Row, Segmented } from '../common';
import { StatusChip } from '../gear/StatusChip';
import { formatUsage } from '../gear/wearText';

type AnswerOptions = Partial<Record<LastServiceAnswer['kind'], string>>;

const UNDATED_PART_OPTIONS: AnswerOptions = { unknown: 'Not sure', unchanged: 'Never', date: 'On a date' };
const DEFAULT_OPTIONS: AnswerOptions = { unchanged: 'No change', date: 'On a date' };

const findDateError = (date: string, today: string) =>
  createPastDayField(today).safeParse(date).error?.issues[0].message;

export const hasDateError = (plan: LastServicePlan, nowMs: number): boolean =>
  plan.services.some(({ date }) => findDateError(date, deviceDay(nowMs)));

interface LastServiceFieldsProps {
  plan: LastServicePlan;
  onAnswer(partId: string, answer: LastServiceAnswer): void;
}

/** Asks when each part of one item was last serviced, and previews the resulting wear. */
export function LastServiceFields({ plan, onAnswer }: LastServiceFieldsProps) {
  const format = useFormat();
  const today = deviceDay(useAccount().clock.now());
  // Parts are often serviced together, so the next part starts from the date picked last.
  const [lastPickedDate, setLastPickedDate] = useState(today);

  function pickDate(partId: string, date: string) {
    setLastPickedDate(date);
    onAnswer(partId, { kind: 'date', date });
  }

  // Sorted by name, because an order by wear would move the rows with every answer.
  const parts = listEnabledParts(plan.wear).sort((a, b) => partLabel(a.part).localeCompare(partLabel(b.part)));
  return (
    <Group>
      {parts.map((wear) => {
        const { part, lastServiceAt } = wear;
        const answer = plan.answers[part.id];
        const serviced = lastServiceAt ? ` · since ${format.day(deviceDay(lastServiceAt), 'short')}` : '';
        return (
          <View key={part.id} testID="last-service-row">
            <Row title={partLabel(part)} detail={formatUsage(wear) + serviced} trailing={<StatusChip wear={wear} />} />
            <View style={styles.controls}>
              <Segmented
                label={`Last service of ${partLabel(part)}`}
                options={plan.undatedPartIds.includes(part.id) ? UNDATED_PART_OPTIONS : DEFAULT_OPTIONS}
                value={answer.kind}
                onChange={(kind) => onAnswer(part.id, kind === 'date' ? { kind, date: lastPickedDate } : { kind })}
              />
              {answer.kind === 'date' && (
                <DateField
                  label="Last serviced"
                  value={answer.date}
                  onChange={(date) => pickDate(part.id, date)}
                  error={findDateError(answer.date, today)}
                />
              )}
            </View>
          </View>
        );
      })}
    </Group>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.md } });
