import { describe, expect, test } from 'vitest';
import type { Suspension } from '../api';
import { standardKinds } from '../wear';
import { followAnswers, isQuestion, listSymptomGroups } from './tree';
import type { Answer, Diagnosis, Question } from './types';

const MAX_QUESTION_COUNT = 5;

interface Path {
  questions: string[];
  answers: Answer[];
  diagnosis: Diagnosis;
}

function walkTree(tree: Question, suspension: Suspension, answers: Answer[] = [], questions: string[] = []): Path[] {
  const node = followAnswers(tree, answers, { suspension });
  if (!isQuestion(node)) return [{ questions, answers, diagnosis: node }];
  if (answers.length === MAX_QUESTION_COUNT) throw new Error(`No diagnosis after: ${questions.join(' ')}`);
  return (['yes', 'no'] as const).flatMap((answer) =>
    walkTree(tree, suspension, [...answers, answer], [...questions, node.question]),
  );
}

const listSymptoms = (suspension: Suspension) => listSymptomGroups({ suspension }).flatMap((group) => group.symptoms);

const listPaths = (suspension: Suspension, titlePattern = /./) =>
  listSymptoms(suspension)
    .filter(({ title }) => titlePattern.test(title))
    .flatMap(({ tree }) => walkTree(tree, suspension));

test('offers at least ten symptoms on a full-suspension bike', () => {
  expect(listSymptoms('full').length).toBeGreaterThanOrEqual(10);
});

test.each([
  ['full', ['Fork', 'Shock', 'Drivetrain', 'Brakes', 'Tires', 'Noises']],
  ['hardtail', ['Fork', 'Drivetrain', 'Brakes', 'Tires', 'Noises']],
  ['rigid', ['Drivetrain', 'Brakes', 'Tires', 'Noises']],
] as const)('filters the symptom groups for suspension type %s', (suspension, expected) => {
  expect(listSymptomGroups({ suspension }).map((group) => group.title)).toEqual(expected);
});

describe.each(['rigid', 'hardtail', 'full'] as const)('with suspension type %s', (suspension) => {
  test.each(listSymptoms(suspension))('every path of $title ends in advice and something to check', ({ tree }) => {
    for (const { diagnosis } of walkTree(tree, suspension)) {
      const { title, steps, trackedParts = [], otherParts = [], setupSettings = [], otherSettings = [] } = diagnosis;
      expect(steps, title).not.toEqual([]);
      expect([...trackedParts, ...otherParts, ...setupSettings, ...otherSettings], title).not.toEqual([]);
    }
  });

  test('the diagnoses name exactly the tracked parts that the bike has', () => {
    const namedKinds = listPaths(suspension).flatMap(({ diagnosis }) => diagnosis.trackedParts ?? []);
    expect(new Set(namedKinds)).toEqual(new Set(standardKinds({ type: 'bike', suspension })));
  });
});

test('never mentions rear suspension on a hardtail', () => {
  expect(JSON.stringify(listPaths('hardtail'))).not.toMatch(/shock|rear suspension/i);
});

test('never mentions suspension on a rigid bike', () => {
  expect(JSON.stringify(listPaths('rigid'))).not.toMatch(/suspension|stanchion|rebound|\bsag/i);
});

test.each([
  [/^Brakes/, ['brakes']],
  [/steering/, ['crack', 'steering']],
])('every diagnosis of the symptoms matching %s advises against riding', (titlePattern, expectedHazards) => {
  const hazards = listPaths('full', titlePattern).map(({ diagnosis }) => diagnosis.hazard);
  expect(new Set(hazards)).toEqual(new Set(expectedHazards));
});

test('a visible crack always advises against riding', () => {
  const crackPaths = listPaths('full').filter(({ questions, answers }) =>
    questions.some((question, index) => question.includes('crack') && answers[index] === 'yes'),
  );
  expect(new Set(crackPaths.map(({ diagnosis }) => diagnosis.hazard))).toEqual(new Set(['crack']));
});
