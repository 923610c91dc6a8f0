import { RuleError } from '@bikeskilog/core/activity';
import { measureTrack } from '../activities/measure';
import { createZipEntry } from '../exports/zipEntry';
import { prepareFileImport, prepareImport } from '../imports/prepare';

/** CPU-bound functions. Their arguments and results must be structured-cloneable. */
const TASKS = { measureTrack, prepareImport, prepareFileImport, createZipEntry };
export type Tasks = typeof TASKS;

export interface TaskRequest {
  name: keyof Tasks;
  args: unknown[];
}

/** Structured cloning drops an error's class and fields, so a RuleError is returned as data. */
export type TaskResponse = { result: unknown } | { ruleError: Pick<RuleError, 'field' | 'message'> };

export function runTask({ name, args }: TaskRequest): TaskResponse {
  try {
    return { result: Reflect.apply(TASKS[name], undefined, args) };
  } catch (error) {
    if (error instanceof RuleError) return { ruleError: { field: error.field, message: error.message } };
    throw error;
  }
}
