import { type DraftComponent, parseDecimal, SCORE_RANGES, updateDraftComponent } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPoints } from '../../lib/format/numbers';
import { AppText, Card, DecimalField, Section, TextColumn, Touchable } from '../ui';
import { ComponentKeys } from './ComponentKeys';
import type { SheetSectionProps, StepSectionProps } from './sheetSection';
import { StepList } from './StepList';

function describeComponent({ markText, factorText }: DraftComponent): string {
  if (!factorText) return 'No factor yet';
  return markText ? `${markText} × ${factorText}` : `Factor ${factorText}`;
}

function ComponentSummary({
  component,
  value,
}: {
  component: DraftComponent;
  value: number | undefined;
}): ReactNode {
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2">
      <TextColumn>
        <AppText variant="label">{component.name}</AppText>
        <AppText variant="caption">{describeComponent(component)}</AppText>
      </TextColumn>
      {value === undefined ? (
        <AppText variant="caption">{component.markText ? 'Needs a factor' : 'Needs a mark'}</AppText>
      ) : (
        <AppText weight="bold" isNumeric>
          {formatPoints(value)}
        </AppText>
      )}
    </View>
  );
}

function PickedComponents({
  draft,
  evaluation,
  updateDraft,
  openIndex,
  onOpen,
  onOpenLayout,
}: StepSectionProps): ReactNode {
  const openComponent = draft.components[openIndex];

  function selectMark(mark: number, isFinal: boolean): void {
    updateDraft((current) => updateDraftComponent(current, openIndex, { markText: formatPoints(mark) }));
    if (isFinal) onOpen(openIndex + 1);
  }

  const rows = draft.components.map((component, index) => (
    <Touchable
      key={component.name}
      aria-label={`${component.name}: ${describeComponent(component)}`}
      onPress={() => onOpen(index)}
      className="py-1.5"
    >
      <ComponentSummary component={component} value={evaluation.componentValues[index]} />
    </Touchable>
  ));

  return (
    <StepList rows={rows} openIndex={openIndex} onOpenLayout={onOpenLayout}>
      {openComponent && (
        <>
          <ComponentSummary component={openComponent} value={evaluation.componentValues[openIndex]} />
          <ComponentKeys
            name={openComponent.name}
            mark={parseDecimal(openComponent.markText, SCORE_RANGES.mark).value}
            onSelect={selectMark}
          />
        </>
      )}
    </StepList>
  );
}

function TypedComponents({ draft, evaluation, updateDraft }: SheetSectionProps): ReactNode {
  return (
    <Card>
      {draft.components.map((component, index) => {
        const value = evaluation.componentValues[index];
        return (
          <DecimalField
            key={component.name}
            label={component.name}
            hint={describeComponent(component) + (value === undefined ? '' : ` gives ${formatPoints(value)}`)}
            range={SCORE_RANGES.mark}
            value={component.markText}
            onChangeText={(markText) =>
              updateDraft((current) => updateDraftComponent(current, index, { markText }))
            }
          />
        );
      })}
    </Card>
  );
}

export function ComponentsSection(sectionProps: StepSectionProps): ReactNode {
  return (
    <>
      <Section title="Components" />
      {sectionProps.draft.entryMode === 'protocol' ? (
        <TypedComponents {...sectionProps} />
      ) : (
        <PickedComponents {...sectionProps} />
      )}
    </>
  );
}
