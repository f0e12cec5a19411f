import { CUSTOM_CATEGORY_ID, SCORE_RANGES, updateDraftComponent } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { Card, DecimalField, Section } from '../ui';
import type { SheetSectionProps } from './sheetSection';

export function FactorsSection({ draft, updateDraft }: SheetSectionProps): ReactNode {
  if (draft.category !== CUSTOM_CATEGORY_ID) return null;
  return (
    <Section title="Custom factors">
      <Card>
        {draft.components.map(({ name, factorText }, index) => (
          <DecimalField
            key={name}
            label={`${name} factor`}
            range={SCORE_RANGES.factor}
            value={factorText}
            onChangeText={(text) =>
              updateDraft((current) => updateDraftComponent(current, index, { factorText: text }))
            }
          />
        ))}
        <DecimalField
          label="General factor"
          hint="Multiplies every component. Usually 1.00."
          range={SCORE_RANGES.factor}
          value={draft.generalFactorText}
          onChangeText={(generalFactorText) => updateDraft((current) => ({ ...current, generalFactorText }))}
        />
      </Card>
    </Section>
  );
}
