import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '../../constants/colors';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'competition', 'danger', 'warning'];

function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.split(' ');
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** The colour follows the username, which helps to tell apart two people with one name. */
function getAvatarTone(username: string): Tone {
  const checksum = Array.from(username).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

export function Avatar({ displayName, username }: { displayName: string; username: string }): ReactNode {
  const tone = getAvatarTone(username);
  return (
    <View
      aria-hidden
      className={clsx('size-11 items-center justify-center rounded-full', TINT_CLASSES[tone])}
    >
      <AppText weight="bold" color={tone} maxFontSizeMultiplier={1.2}>
        {getInitials(displayName)}
      </AppText>
    </View>
  );
}
