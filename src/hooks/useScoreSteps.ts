import type { DraftEvaluation, ScoreDraft } from '@edgemark/domain';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

const SCROLL_MARGIN = 4;

interface Step {
  section: 'elements' | 'components' | 'end';
  index: number;
}

export interface SectionSteps {
  /** -1 if the open step is in another section. */
  openIndex: number;
  /** An index past the section's last step moves on to the next section. */
  onOpen: (index: number) => void;
  onOpenLayout: (offsetY: number) => void;
}

interface ScoreSteps {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  elementSteps: SectionSteps;
  componentSteps: SectionSteps;
}

function findFirstIncompleteStep({ elements, componentValues }: DraftEvaluation): Step {
  const elementIndex = elements.findIndex(({ isComplete }) => !isComplete);
  if (elementIndex >= 0 || elements.length === 0) return { section: 'elements', index: elementIndex };
  return { section: 'components', index: componentValues.indexOf(undefined) };
}

/** Tracks which element or component is open, and scrolls each newly opened one to the top. */
export function useScoreSteps(draft: ScoreDraft, evaluation: DraftEvaluation): ScoreSteps {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const revealedStepRef = useRef<Step>(null);
  const animated = !useReducedMotion();
  const [step, setStep] = useState(() => findFirstIncompleteStep(evaluation));

  // The end of the sheet holds the fall suggestion and the note, which the coach should see before saving.
  useEffect(() => {
    if (step.section === 'end') scrollRef.current?.scrollToEnd({ animated });
  }, [step, animated]);

  function revealStep(offsetY: number): void {
    if (revealedStepRef.current === step) return;
    revealedStepRef.current = step;
    // Not animated: the keys stay under the coach's thumb, and a tap during a scroll would only stop it.
    scrollRef.current?.scrollTo({ y: offsetY - SCROLL_MARGIN, animated: false });
  }

  function getSectionSteps(
    section: 'elements' | 'components',
    nextSection: Step['section'],
  ): Omit<SectionSteps, 'onOpenLayout'> {
    return {
      openIndex: step.section === section ? step.index : -1,
      onOpen: (index) =>
        setStep(index < draft[section].length ? { section, index } : { section: nextSection, index: 0 }),
    };
  }

  return {
    scrollRef,
    elementSteps: { ...getSectionSteps('elements', 'components'), onOpenLayout: revealStep },
    componentSteps: { ...getSectionSteps('components', 'end'), onOpenLayout: revealStep },
  };
}
