import { hasFork, hasShock, type Gear } from '../api';
import { BRAKE_SYMPTOMS } from './symptoms/brakes';
import { DRIVETRAIN_SYMPTOMS } from './symptoms/drivetrain';
import { FORK_SYMPTOMS } from './symptoms/fork';
import { NOISE_SYMPTOMS } from './symptoms/noises';
import { SHOCK_SYMPTOMS } from './symptoms/shock';
import { TIRE_SYMPTOMS } from './symptoms/tires';
import type { Answer, Question, SuspensionUnit, SymptomGroup, TreeNode } from './types';

type Bike = Pick<Gear, 'suspension'>;

const SYMPTOM_GROUPS = [
  FORK_SYMPTOMS,
  SHOCK_SYMPTOMS,
  DRIVETRAIN_SYMPTOMS,
  BRAKE_SYMPTOMS,
  TIRE_SYMPTOMS,
  NOISE_SYMPTOMS,
];
const HAS_UNIT: Record<SuspensionUnit, (bike: Bike) => boolean> = { fork: hasFork, shock: hasShock };

const appliesTo = (bike: Bike, { requires }: { requires?: SuspensionUnit }) => !requires || HAS_UNIT[requires](bike);

export const isQuestion = (node: TreeNode): node is Question => 'question' in node;

export const listSymptomGroups = (bike: Bike): SymptomGroup[] =>
  SYMPTOM_GROUPS.filter((group) => appliesTo(bike, group));

/** Returns the node that `answers` lead to from `node`, skipping the questions that do not apply to `bike`. */
export function followAnswers(node: TreeNode, answers: readonly Answer[], bike: Bike): TreeNode {
  if (!isQuestion(node)) return node;
  if (!appliesTo(bike, node)) return followAnswers(node.no, answers, bike);
  return answers.length === 0 ? node : followAnswers(node[answers[0]], answers.slice(1), bike);
}
