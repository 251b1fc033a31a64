import { groupBy, uniq } from 'es-toolkit';
import {
  CHECK_SYMPTOMS,
  OFFLINE_REASON_SYMPTOMS,
  SYMPTOMS,
} from '../../constants/troubleshooting/symptoms';
import type { TroubleshootingEntry } from '../../types/routes/support.types';
import type {
  AnsweredQuestion,
  Decision,
  Findings,
  Remedy,
  SymptomId,
  TreeNode,
} from '../../types/troubleshooting.types';
import { listKeys } from '../objectKeys';

interface Traversal {
  answeredQuestions: AnsweredQuestion[];
  /** The remedy, or the first decision that nothing answers. */
  node: TreeNode;
}

export function isDecision(node: TreeNode): node is Decision {
  return 'question' in node;
}

export function getSymptomId(entry: TroubleshootingEntry): SymptomId {
  if ('topic' in entry) {
    return entry.topic;
  }
  return 'checkId' in entry
    ? CHECK_SYMPTOMS[entry.checkId]
    : OFFLINE_REASON_SYMPTOMS[entry.offlineReason];
}

export function groupSymptomIds(): [group: string, symptomIds: SymptomId[]][] {
  return Object.entries(groupBy(listKeys(SYMPTOMS), (symptomId) => SYMPTOMS[symptomId].group));
}

/** `userAnswers` apply, in order, to the questions that `findings` leave open. */
export function traverseTree(
  root: TreeNode,
  findings: Findings,
  userAnswers: readonly boolean[],
): Traversal {
  const remainingAnswers = [...userAnswers];
  const answeredQuestions: AnsweredQuestion[] = [];
  let node = root;
  while (isDecision(node)) {
    const { question } = node;
    const finding = question.findingId && findings[question.findingId];
    const isYes = finding?.isYes ?? remainingAnswers.shift();
    if (isYes === undefined) {
      break;
    }
    answeredQuestions.push({ question, isYes, evidence: finding?.evidence ?? null });
    node = isYes ? node.yes : node.no;
  }
  return { answeredQuestions, node };
}

function listSubtree(node: TreeNode): TreeNode[] {
  return isDecision(node) ? [node, ...listSubtree(node.yes), ...listSubtree(node.no)] : [node];
}

/** Every node that a symptom leads to, once, in depth-first order. */
export function listTreeNodes(): TreeNode[] {
  return uniq(Object.values(SYMPTOMS).flatMap(({ root }) => listSubtree(root)));
}

export function listRemedies(): Remedy[] {
  return listTreeNodes().filter((node): node is Remedy => !isDecision(node));
}

export function getRemedy(title: string): Remedy {
  const remedy = listRemedies().find((candidate) => candidate.title === title);
  if (!remedy) {
    throw new Error(`getRemedy: no remedy has title "${title}"`);
  }
  return remedy;
}
