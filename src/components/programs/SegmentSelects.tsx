import { changeDiscipline, DISCIPLINES, type Program, SEGMENTS_BY_DISCIPLINE } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { DISCIPLINE_LABELS, SEGMENT_LABELS } from '../../constants/labels';
import { Select } from '../ui';

interface SegmentSelectsProps<Draft> {
  draft: Draft;
  onChange: (draft: Draft) => void;
}

export function SegmentSelects<Draft extends Pick<Program, 'discipline' | 'segment'>>({
  draft,
  onChange,
}: SegmentSelectsProps<Draft>): ReactNode {
  return (
    <>
      <Select
        title="Discipline"
        options={DISCIPLINES.map((value) => ({ value, label: DISCIPLINE_LABELS[value] }))}
        value={draft.discipline}
        onChange={(discipline) => onChange(changeDiscipline(draft, discipline))}
      />
      <Select
        title="Segment"
        options={SEGMENTS_BY_DISCIPLINE[draft.discipline].map((value) => ({
          value,
          label: SEGMENT_LABELS[value],
        }))}
        value={draft.segment}
        onChange={(segment) => onChange({ ...draft, segment })}
      />
    </>
  );
}
