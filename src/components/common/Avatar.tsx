import { Image } from 'expo-image';
import type { JSX } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarGradients, type GradientColors } from '@/theme/tokens';

import { GradientFill } from './GradientFill';

export interface AvatarUser {
  id: string;
  displayName: string;
  avatarUrl: string | null;
}

interface AvatarProps {
  user: AvatarUser;
  size?: number;
}

const MIN_SIZE_FOR_TWO_INITIALS = 30;

function getInitials(displayName: string, maxLength: number): string {
  const words = displayName.split(/\s+/).filter(Boolean).slice(0, maxLength);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function getGradient(userId: string): GradientColors | undefined {
  const hash = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarGradients[hash % avatarGradients.length];
}

/** Decorative: the surrounding control or text names the user. Initials show until the photo loads. */
export function Avatar({ user, size = 42 }: AvatarProps): JSX.Element {
  const initialCount = size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <GradientFill colors={getGradient(user.id)} />
      <Text
        allowFontScaling={false}
        className="font-semibold text-white"
        style={{ fontSize: Math.round(size * (initialCount === 1 ? 0.44 : 0.38)) }}
      >
        {getInitials(user.displayName, initialCount)}
      </Text>
      {user.avatarUrl && (
        <Image source={user.avatarUrl} recyclingKey={user.id} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
