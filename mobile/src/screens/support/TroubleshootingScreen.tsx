import { useEffect, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/base/Button';
import { DoubleTapGuard } from '../../components/base/DoubleTapGuard';
import { Screen } from '../../components/base/Screen';
import { SkeletonCards } from '../../components/base/SkeletonCards';
import { AnswerButtons, AnswerHistory, QuestionCard } from '../../components/support/QuestionParts';
import { SYMPTOMS } from '../../constants/troubleshooting/symptoms';
import { deriveFindings } from '../../domain/support/findings';
import { getSymptomId, isDecision, traverseTree } from '../../domain/support/troubleshootingTree';
import { useScrollReset } from '../../hooks/useScrollReset';
import { readObservations } from '../../store/support/supportObservations';
import type { ScreenProps } from '../../types/navigation.types';
import type { Findings } from '../../types/troubleshooting.types';
import { LiveStatusRow } from './LiveStatusRow';
import { RemedyDetails, RemedyMainAction } from './RemedyDetails';

export function TroubleshootingScreen({ route }: ScreenProps<'Troubleshooting'>): ReactElement {
  const { jobId } = route.params;
  const { title, root } = SYMPTOMS[getSymptomId(route.params)];
  // A snapshot, so that a new reading never replaces the question or remedy on screen.
  const [findings, setFindings] = useState<Findings | null>(null);
  const [userAnswers, setUserAnswers] = useState<boolean[]>([]);
  const [scrollRef, scrollToTop] = useScrollReset();

  useEffect(() => {
    if (!findings) {
      void readObservations(jobId).then(deriveFindings).then(setFindings);
    }
  }, [findings, jobId]);

  function updateAnswers(answers: boolean[]): void {
    setUserAnswers(answers);
    scrollToTop();
  }

  function restartDiagnosis(): void {
    setFindings(null);
    updateAnswers([]);
  }

  if (!findings) {
    return (
      <Screen title={title} toolbar={<LiveStatusRow />}>
        <SkeletonCards />
      </Screen>
    );
  }

  const { node, answeredQuestions } = traverseTree(root, findings, userAnswers);
  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      headerActions={
        <IconButton label="Check again" icon="refresh-cw" onPress={restartDiagnosis} />
      }
      toolbar={<LiveStatusRow />}
      footer={
        <DoubleTapGuard key={userAnswers.length}>
          {isDecision(node) ? (
            <AnswerButtons onAnswer={(isYes) => updateAnswers([...userAnswers, isYes])} />
          ) : (
            <RemedyMainAction remedy={node} jobId={jobId} />
          )}
        </DoubleTapGuard>
      }
    >
      {isDecision(node) ? (
        <QuestionCard question={node.question} />
      ) : (
        <RemedyDetails remedy={node} jobId={jobId} />
      )}
      <AnswerHistory
        answeredQuestions={answeredQuestions}
        onChangeAnswer={(answerIndex) => updateAnswers(userAnswers.slice(0, answerIndex))}
      />
    </Screen>
  );
}
