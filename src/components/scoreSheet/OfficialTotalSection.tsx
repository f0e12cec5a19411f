import { SCORE_RANGES } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { formatPoints } from '../../lib/format/numbers';
import { DecimalField, Notice } from '../ui';
import type { SheetSectionProps } from './sheetSection';

export function OfficialTotalSection({
  draft,
  evaluation: { officialDifference },
  updateDraft,
}: SheetSectionProps): ReactNode {
  if (draft.entryMode !== 'protocol') return null;
  return (
    <>
      <DecimalField
        label="Official total"
        placeholder="Type it to check this sheet"
        range={SCORE_RANGES.total}
        value={draft.officialTotalText}
        onChangeText={(officialTotalText) => updateDraft((current) => ({ ...current, officialTotalText }))}
      />
      {officialDifference === 0 && (
        <Notice tone="success" icon="checkmark-circle" message="Matches the official total" />
      )}
      {officialDifference ? (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={`This sheet is ${formatPoints(Math.abs(officialDifference))} ${officialDifference > 0 ? 'above' : 'below'} the official total`}
        />
      ) : null}
    </>
  );
}
