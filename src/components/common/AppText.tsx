import { clsx } from 'clsx';
import type { JSX } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const variantClassNames = {
  title: 'text-[30px] leading-[38px] tracking-[-0.5px]',
  heading: 'text-[24px] leading-[30px] tracking-[-0.4px]',
  cardTitle: 'text-[18px] leading-[24px] tracking-[-0.2px]',
  body: 'text-[16px] leading-[22px]',
  secondary: 'text-[14px] leading-[20px]',
  caption: 'text-[12px] leading-[16px]',
};

const weightClassNames = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

/** Titles are already large, so they grow less with the system font scale. */
const MAX_TITLE_FONT_SCALE = 1.5;
export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variantClassNames;
  weight?: keyof typeof weightClassNames;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  weight,
  color,
  className,
  style,
  ...textProps
}: AppTextProps): JSX.Element {
  const colors = useColors();
  const isTitle = variant === 'title' || variant === 'heading' || variant === 'cardTitle';
  const defaultColor = isTitle || variant === 'body' ? 'foreground' : 'secondary';
  const defaultWeight = isTitle ? 'bold' : 'regular';

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      className={clsx(
        variantClassNames[variant],
        weightClassNames[weight ?? defaultWeight],
        className,
      )}
      style={[{ color: colors[color ?? defaultColor] }, style]}
      {...textProps}
    />
  );
}
