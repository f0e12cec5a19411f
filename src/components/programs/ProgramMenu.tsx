import type { Program } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { useAppDispatch } from '../../hooks/storeHooks';
import { deleteRecord } from '../../store/sync/writes';
import { ActionMenu, ConfirmSheet } from '../ui';

interface ProgramMenuProps {
  program: Program;
  onDuplicate: () => void;
  onDeleted: () => void;
}

export function ProgramMenu({ program, onDuplicate, onDeleted }: ProgramMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionMenu
        title={program.name}
        actions={[
          { label: 'Duplicate program', icon: 'copy', onPress: onDuplicate },
          {
            label: 'Delete program',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${program.name}?`}
          message="You will lose its list of elements. Its run-throughs and scores stay in your log."
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteRecord('programs', program)).then(onDeleted)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
