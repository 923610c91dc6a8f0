import type { StandardPartKind, SuspensionSetting } from '../api';

export type SuspensionUnit = 'fork' | 'shock';

/** Why a bike must not be ridden until it is repaired. */
export type Hazard = 'brakes' | 'steering' | 'crack' | 'failure';

/** A leaf of a decision tree. */
export interface Diagnosis {
  title: string;
  steps: string[];
  hazard?: Hazard;
  /** Parts to check whose wear the app tracks. */
  trackedParts?: StandardPartKind[];
  otherParts?: string[];
  /** Settings to check that a suspension setup records. */
  setupSettings?: SuspensionSetting[];
  otherSettings?: string[];
}

export interface Question {
  question: string;
  /** How the rider can find the answer. */
  hint?: string;
  /** On a bike without this unit, the question is skipped as if the answer were no. */
  requires?: SuspensionUnit;
  yes: TreeNode;
  no: TreeNode;
}

export type TreeNode = Question | Diagnosis;
export type Answer = 'yes' | 'no';

export interface Symptom {
  title: string;
  tree: Question;
}

export interface SymptomGroup {
  title: string;
  requires?: SuspensionUnit;
  symptoms: Symptom[];
}
