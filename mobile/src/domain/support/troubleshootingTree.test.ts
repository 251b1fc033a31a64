import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { RECOVERY_ACTIONS, SCREEN_ACTIONS } from '../../constants/troubleshooting/actions';
import * as branches from '../../constants/troubleshooting/branches';
import { LINK_REMEDIES } from '../../constants/troubleshooting/linkRemedies';
import { QUESTIONS } from '../../constants/troubleshooting/questions';
import { SETUP_REMEDIES } from '../../constants/troubleshooting/setupRemedies';
import { SIGNAL_REMEDIES } from '../../constants/troubleshooting/signalRemedies';
import { SYMPTOMS } from '../../constants/troubleshooting/symptoms';
import { checkIdSchema } from '../../types/commissioning.types';
import { offlineReasonSchema } from '../../types/reading.types';
import {
  getRemedy,
  getSymptomId,
  isDecision,
  listTreeNodes,
  traverseTree,
} from './troubleshootingTree';

const REMEDIES = [LINK_REMEDIES, SIGNAL_REMEDIES, SETUP_REMEDIES].flatMap(Object.values);
const ROOTS = Object.values(SYMPTOMS).map(({ root }) => root);

/** Every traversal that ends in a remedy when the user answers all questions. */
function listTraversals(root, answers = []) {
  const traversal = traverseTree(root, {}, answers);
  return isDecision(traversal.node)
    ? [true, false].flatMap((isYes) => listTraversals(root, [...answers, isYes]))
    : [traversal];
}

const TRAVERSALS = ROOTS.flatMap((root) => listTraversals(root));

describe('the tree', () => {
  test('every remedy is reachable', () => {
    expect(new Set(TRAVERSALS.map(({ node }) => node.title))).toEqual(
      new Set(REMEDIES.map(({ title }) => title)),
    );
  });

  test('every question is reachable', () => {
    const askedQuestions = TRAVERSALS.flatMap(({ answeredQuestions }) =>
      answeredQuestions.map(({ question }) => question),
    );
    expect(new Set(askedQuestions)).toEqual(new Set(Object.values(QUESTIONS)));
  });

  test.each(Object.entries(branches))('%s is reachable', (_name, branch) => {
    expect(listTreeNodes()).toContain(branch);
  });

  test('no path repeats a question', () => {
    for (const { answeredQuestions } of TRAVERSALS) {
      const texts = answeredQuestions.map(({ question }) => question.text);
      expect(texts).toEqual(uniq(texts));
    }
  });

  test('every remedy has a main action that an installer may run', () => {
    const invalidRemedies = REMEDIES.filter(
      ({ actions: [action] }) => !action || action === 'reboot',
    );
    expect(invalidRemedies).toEqual([]);
  });

  test('every action belongs to a remedy', () => {
    expect(new Set(REMEDIES.flatMap(({ actions }) => actions))).toEqual(
      new Set([...Object.keys(RECOVERY_ACTIONS), ...Object.values(SCREEN_ACTIONS)]),
    );
  });

  test('a title identifies one remedy', () => {
    for (const remedy of REMEDIES) {
      expect(getRemedy(remedy.title)).toBe(remedy);
    }
  });

  test.each([
    ['offline reason', offlineReasonSchema.options.map((offlineReason) => ({ offlineReason }))],
    ['commissioning check', checkIdSchema.options.map((checkId) => ({ checkId }))],
  ])('each %s opens its own symptom', (_kind, entries) => {
    const titles = entries.map((entry) => SYMPTOMS[getSymptomId(entry)].title);
    expect(uniq(titles)).toHaveLength(entries.length);
  });
});

describe('traverseTree', () => {
  const findingIds = Object.values(QUESTIONS).flatMap(({ findingId }) => findingId ?? []);
  const findingsArbitrary = fc.dictionary(
    fc.constantFrom(...findingIds),
    fc.record({ isYes: fc.boolean(), evidence: fc.constant('evidence') }),
  );

  test('never asks a question that a finding answers', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...ROOTS),
        findingsArbitrary,
        fc.array(fc.boolean(), { maxLength: 3 }),
        (root, findings, answers) => {
          const { node } = traverseTree(root, findings, answers);
          fc.pre(isDecision(node));
          expect(findings[node.question.findingId]).toBeUndefined();
        },
      ),
    );
  });

  test('applies user answers to the open questions only', () => {
    const findings = { temperatureCritical: { isYes: false, evidence: '55 °C' } };
    const { node, answeredQuestions } = traverseTree(SYMPTOMS.heat.root, findings, [false, true]);
    expect(answeredQuestions.map(({ evidence }) => evidence)).toEqual([null, '55 °C', null]);
    expect(node).toBe(SETUP_REMEDIES.ventilateAntenna);
  });
});
