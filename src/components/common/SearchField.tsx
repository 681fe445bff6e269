import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField(props: SearchFieldProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={props.placeholder}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      inputClassName="ml-2.5"
      leading={<Icon name="search" size={18} color="secondary" />}
      trailing={
        props.value !== '' && (
          <View className="-mr-3.5">
            <IconButton
              icon="x"
              variant="plain"
              label={t('common.clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
