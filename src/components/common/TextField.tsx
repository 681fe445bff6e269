import { clsx } from 'clsx';
import { useState, type JSX, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/theme/useColors';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Classes of the input itself; `className` lays out the whole field. */
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = error ? 'border-danger' : isFocused ? 'border-primary' : 'border-muted';
  useAnnouncement(error);

  return (
    <View className={className}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="secondary" weight="medium" className="px-1 pb-1.5">
          {label}
        </AppText>
      )}
      <View
        className={clsx(
          'min-h-12 flex-row items-center rounded-3xl border px-[18px]',
          borderClassName,
          error || isFocused ? 'bg-surface' : 'bg-muted',
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'max-h-40 min-w-0 flex-1 px-0 py-3 text-[16px] text-foreground outline-none',
            inputClassName,
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {Boolean(error || trailing) && (
          <View className="pl-2">
            {error ? <Icon name="alert-circle" size={18} color="danger" /> : trailing}
          </View>
        )}
      </View>
      {(error ?? hint) !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}

          variant="caption"
          color={error ? 'danger' : 'secondary'}
          className="px-[18px] pt-1.5"
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}
