import { type Role, roleSchema } from '@edgemark/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROLE_LABELS } from '../../constants/labels';
import { AppText, Icon, type IconName, TintedIcon, Touchable } from '../ui';

const ROLE_DETAILS: Record<Role, { icon: IconName; description: string }> = {
  skater: { icon: 'snow', description: 'I log my own training' },
  coach: { icon: 'people', description: 'I read logs and score them' },
};

export function RolePicker({
  value,
  onChange,
}: {
  value: Role | undefined;
  onChange: (role: Role) => void;
}): ReactNode {
  return (
    <View role="radiogroup" className="flex-row gap-3">
      {roleSchema.options.map((role) => {
        const isSelected = role === value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-label={ROLE_LABELS[role]}
            aria-checked={isSelected}
            onPress={() => onChange(role)}
            className={clsx(
              'flex-1 gap-0.5 rounded-3xl border-2 bg-card p-4',
              isSelected ? 'border-accent' : 'border-border',
            )}
          >
            <View className="flex-row justify-between pb-2">
              <TintedIcon name={ROLE_DETAILS[role].icon} />
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accent' : 'muted'}
                size={24}
              />
            </View>
            <AppText variant="heading">{ROLE_LABELS[role]}</AppText>
            <AppText variant="caption">{ROLE_DETAILS[role].description}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
