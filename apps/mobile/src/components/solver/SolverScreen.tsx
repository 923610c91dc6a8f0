import { useState } from 'react';
import { followAnswers, isQuestion, listSymptomGroups, type Answer, type Symptom } from '@bikeskilog/core/solver';
import { Button, ButtonRow, Group, MissingScreen, Row, Screen, Section, Text } from '../common';
import { useGearWear } from '../gear/useWear';
import { DiagnosisView } from './DiagnosisView';
import { QuestionView } from './QuestionView';

const TITLE = 'Problem Solver';

export function SolverScreen({ gearId }: { gearId: string }) {
  const gearWear = useGearWear(gearId);
  const [symptom, setSymptom] = useState<Symptom | null>(null);
  const [answers, setAnswers] = useState<Answer[]>([]);
  if (gearWear?.gear.type !== 'bike') return <MissingScreen what="bike" />;
  const { gear } = gearWear;

  if (!symptom) {
    return (
      <Screen title={TITLE}>
        <Text kind="headline">What feels wrong on {gear.name}?</Text>
        {listSymptomGroups(gear).map(({ title, symptoms }) => (
          <Section key={title} title={title}>
            <Group>
              {symptoms.map((option) => (
                <Row key={option.title} title={option.title} onPress={() => setSymptom(option)} />
              ))}
            </Group>
          </Section>
        ))}
      </Screen>
    );
  }

  function startOver() {
    setSymptom(null);
    setAnswers([]);
  }
  const undoStep = () => (answers.length > 0 ? setAnswers(answers.slice(0, -1)) : startOver());

  const node = followAnswers(symptom.tree, answers, gear);
  const history = answers.flatMap((answer, index) => {
    const askedNode = followAnswers(symptom.tree, answers.slice(0, index), gear);
    return isQuestion(askedNode) ? { question: askedNode.question, answer } : [];
  });
  const footer = (
    <ButtonRow>
      <Button label="Back" spokenLabel="Back one step" icon="arrow-left" kind="secondary" onPress={undoStep} />
      <Button label="Start over" icon="restart" kind="secondary" onPress={startOver} />
    </ButtonRow>
  );

  // The key remounts the screen at each step, which resets its scroll position.
  return (
    <Screen key={answers.length} title={TITLE} footer={footer}>
      <Text kind="label">{symptom.title}</Text>
      {isQuestion(node) ? (
        <QuestionView node={node} history={history} onAnswer={(answer) => setAnswers([...answers, answer])} />
      ) : (
        <DiagnosisView diagnosis={node} gearWear={gearWear} />
      )}
    </Screen>
  );
}
