import { deburr, intersection, maxBy, once } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { GUIDES } from '../../constants/guides/guides';
import { SYMPTOMS } from '../../constants/troubleshooting/symptoms';
import type { GuideId } from '../../types/guide.types';
import type { SymptomId } from '../../types/troubleshooting.types';
import { listKeys } from '../objectKeys';
import { isDecision, listRemedies, listTreeNodes } from './troubleshootingTree';

const MAX_RESULT_COUNT = 15;
const MIN_FUZZY_TERM_LENGTH = 5;
const STOP_WORDS = new Set([
  'a',
  'an',
  'and',
  'do',
  'how',
  'i',
  'is',
  'it',
  'my',
  'of',
  'the',
  'to',
  'too',
]);

/** Trade and American terms, and the words that the guides use for them. */
const SYNONYMS = new Map([
  ['grounding', 'earthing'],
  ['grounded', 'earthed'],
  ['coax', 'cable'],
  ['connector', 'plug'],
  ['lightning', 'thunder'],
  ['radome', 'dome'],
  ['rf', 'radio'],
  ['boat', 'vessel'],
]);

type SearchTarget =
  | { kind: 'guide'; guideId: GuideId }
  | { kind: 'symptom'; symptomId: SymptomId }
  | { kind: 'remedy' };

interface SearchDocument {
  target: SearchTarget;
  title: string;
  keywords?: string;
  /** The questions that lead directly to a remedy. */
  questions?: string;
  passages: string[];
}

export interface SearchResult {
  target: SearchTarget;
  title: string;
  excerpt: string | undefined;
}

function tokenizeText(text: string): string[] {
  const normalizedText = deburr(text)
    .toLowerCase()
    .replace(/wi[- ]fi/g, 'wifi')
    .replace(/['’]/g, '');
  return normalizedText.match(/[a-z0-9]+/g) ?? [];
}

function listDocuments(): SearchDocument[] {
  const symptoms = listKeys(SYMPTOMS).map((symptomId): SearchDocument => {
    const { title, keywords } = SYMPTOMS[symptomId];
    return { target: { kind: 'symptom', symptomId }, title, keywords, passages: [] };
  });
  const guides = listKeys(GUIDES).map((guideId): SearchDocument => {
    const { title, summary, suitability = [], tools = [], steps, makerFigures } = GUIDES[guideId];
    const stepPassages = steps.flatMap((step) => [
      ...step.text.split(/(?<=\.) /),
      step.warning ?? '',
      step.title,
    ]);
    return {
      target: { kind: 'guide', guideId },
      title,
      passages: [summary, ...stepPassages, ...suitability, ...tools, ...makerFigures],
    };
  });
  const decisions = listTreeNodes().filter(isDecision);
  const remedies = listRemedies().map((remedy): SearchDocument => {
    const { title, cause, steps } = remedy;
    const parents = decisions.filter(({ yes, no }) => yes === remedy || no === remedy);
    const questions = parents.map(({ question }) => question.text).join(' ');
    return { target: { kind: 'remedy' }, title, questions, passages: [cause, ...steps] };
  });
  return [...symptoms, ...guides, ...remedies];
}

const getSearchIndex = once(() => {
  const index = new MiniSearch<SearchDocument>({
    idField: 'title',
    fields: ['title', 'keywords', 'questions', 'passages'],
    storeFields: ['target', 'title', 'passages'],
    tokenize: tokenizeText,
    processTerm: (term) => (STOP_WORDS.has(term) ? null : (SYNONYMS.get(term) ?? term)),
    searchOptions: {
      boost: { title: 3, keywords: 3 },
      prefix: (_term, termIndex, terms) => termIndex === terms.length - 1,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 1,
    },
  });
  index.addAll(listDocuments());
  return index;
});

function selectExcerpt(passages: string[], matchedTerms: string[]): string | undefined {
  return maxBy(passages, (passage) => intersection(matchedTerms, tokenizeText(passage)).length);
}

/** Pages that contain every word of `query`, or failing that any of them. The best comes first. */
export function searchSupport(query: string): SearchResult[] {
  const index = getSearchIndex();
  const fullMatches = index.search(query, { combineWith: 'AND' });
  const matches = fullMatches.length > 0 ? fullMatches : index.search(query);
  return matches.slice(0, MAX_RESULT_COUNT).map(({ target, title, passages, terms }) => ({
    target,
    title,
    excerpt: selectExcerpt(passages, terms),
  }));
}
