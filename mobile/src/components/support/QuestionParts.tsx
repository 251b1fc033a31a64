import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { AnsweredQuestion, Question } from '../../types/troubleshooting.types';
import { AppText } from '../base/AppText';
import { Button, ButtonRow } from '../base/Button';
import { ListGroup } from '../base/ListGroup';
import { ListRow } from '../base/ListRow';
import { IconList } from './IconList';
import { SceneCard } from './SceneCard';

export function QuestionCard({ question }: { question: Question }): ReactElement {
  return (
    <SceneCard scene={question.scene}>
      <AppText role="heading" aria-live="polite" variant="title">
        {question.text}
      </AppText>
      {question.hint !== undefined && <AppText color="textSecondary">{question.hint}</AppText>}
    </SceneCard>
  );
}

export function AnswerButtons({ onAnswer }: { onAnswer: (isYes: boolean) => void }): ReactElement {
  return (
    <ButtonRow>
      <Button label="Yes" isFlexible onPress={() => onAnswer(true)} />
      <Button label="No" isFlexible onPress={() => onAnswer(false)} />
    </ButtonRow>
  );
}

interface AnswerHistoryProps {
  answeredQuestions: readonly AnsweredQuestion[];
  /** `answerIndex` counts the user's answers only. */
  onChangeAnswer: (answerIndex: number) => void;
}

export function AnswerHistory({
  answeredQuestions,
  onChangeAnswer,
}: AnswerHistoryProps): ReactElement {
  const evidenceItems = uniq(answeredQuestions.flatMap(({ evidence }) => evidence ?? []));
  const userAnswers = answeredQuestions.filter(({ evidence }) => evidence === null);
  return (
    <>
      {evidenceItems.length > 0 && (
        <IconList title="Boresight found" icon="activity" items={evidenceItems} />
      )}
      {userAnswers.length > 0 && (
        <ListGroup title="Your answers">
          {userAnswers.map(({ question, isYes }, answerIndex) => (
            <ListRow
              key={question.text}
              label={isYes ? 'Yes' : 'No'}
              hint={question.text}
              accessory={
                <AppText variant="strong" color="action">
                  Change
                </AppText>
              }
              onPress={() => onChangeAnswer(answerIndex)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
