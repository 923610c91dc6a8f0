import { StyleSheet } from 'react-native';
import type { Answer, Question } from '@bikeskilog/core/solver';
import { space } from '../../constants/theme';
import { Button, ButtonRow, Card, Group, Row, Section, Text } from '../common';

const ANSWER_LABELS: Record<Answer, string> = { yes: 'Yes', no: 'No' };

interface QuestionViewProps {
  node: Question;
  history: { question: string; answer: Answer }[];
  onAnswer(answer: Answer): void;
}

export function QuestionView({ node, history, onAnswer }: QuestionViewProps) {
  return (
    <>
      <Card style={styles.card}>
        <Text kind="headline" role="heading">
          {node.question}
        </Text>
        {node.hint ? <Text tone="secondary">{node.hint}</Text> : null}
        <ButtonRow>
          <Button label={ANSWER_LABELS.yes} onPress={() => onAnswer('yes')} />
          <Button label={ANSWER_LABELS.no} onPress={() => onAnswer('no')} />
        </ButtonRow>
      </Card>
      {history.length > 0 && (
        <Section title="Your answers">
          <Group>
            {history.map(({ question, answer }) => (
              <Row
                key={question}
                title={question}
                tone="secondary"
                trailing={<Text kind="button">{ANSWER_LABELS[answer]}</Text>}
              />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.lg },
});
