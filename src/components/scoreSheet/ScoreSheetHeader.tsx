import { applyCategory, type CoachLink, CUSTOM_CATEGORY_ID, listCategories } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { SEGMENT_LABELS } from '../../constants/labels';
import { formatPoints } from '../../lib/format/numbers';
import { getCategoryName } from '../../lib/format/scoreText';
import { ActionMenu, ConfirmSheet, type MenuAction, OptionSheet, StackHeader } from '../ui';
import type { SheetSectionProps } from './sheetSection';

const CUSTOM_OPTION = {
  value: CUSTOM_CATEGORY_ID,
  label: 'Custom',
  description: 'Type the factors for any other level',
};

interface ScoreSheetHeaderProps extends SheetSectionProps {
  link: CoachLink;
  onDiscard: () => Promise<void>;
}

export function ScoreSheetHeader({ draft, updateDraft, link, onDiscard }: ScoreSheetHeaderProps): ReactNode {
  const { category, segment, kind, entryMode } = draft;
  const [isChoosingCategory, setIsChoosingCategory] = useState(category === null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const categoryLabel =
    category === null
      ? 'Choose a category'
      : `${getCategoryName(category)} ${SEGMENT_LABELS[segment].toLowerCase()}`;
  const presetOptions = listCategories(draft).map(({ id, name, factors }) => ({
    value: id,
    label: name,
    description: `Component factor ${formatPoints(factors[segment] ?? 0)}`,
  }));

  const discardAction: MenuAction = {
    label: 'Discard draft',
    icon: 'trash',
    isDestructive: true,
    onPress: () => setIsConfirmingDiscard(true),
  };
  const switchModeAction: MenuAction = {
    label: entryMode === 'protocol' ? 'Pick grades instead' : 'Copy from protocol',
    icon: 'swap-horizontal',
    onPress: () =>
      updateDraft((current) => ({ ...current, entryMode: entryMode === 'protocol' ? 'grades' : 'protocol' })),
  };

  return (
    <StackHeader
      title={`Score ${link.skaterName}`}
      subtitle={`@${link.skaterUsername} · ${categoryLabel}`}
      subtitleAction={{ label: 'Category', onPress: () => setIsChoosingCategory(true) }}
    >
      <ActionMenu
        title="Score sheet"
        actions={kind === 'competition' ? [switchModeAction, discardAction] : [discardAction]}
      />
      {isChoosingCategory && (
        <OptionSheet
          title="Category"
          options={[...presetOptions, CUSTOM_OPTION]}
          value={category}
          onChange={(categoryId) => updateDraft((current) => applyCategory(current, categoryId))}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this draft?"
          message="You will lose the grades, marks and note that you have not saved."
          confirmLabel="Discard"
          onConfirm={onDiscard}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </StackHeader>
  );
}
