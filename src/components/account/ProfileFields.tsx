import type { JSX } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { FormTextField } from '@/components/common/FormTextField';
import { Icon } from '@/components/common/Icon';
import { TextField } from '@/components/common/TextField';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { describeFieldError } from '@/i18n/describeErrors';
import { useHandleAvailability } from '@/store';

interface ProfileFieldsProps {
  form: ProfileForm;
  onSubmit: () => void;
}

function HandleField({ form, onSubmit }: ProfileFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control: form.control, name: 'handle' });
  const availability = useHandleAvailability(isDirty ? value : '');
  const isAvailable = availability?.isAvailable === true;
  const errorCode = availability?.isAvailable === false ? 'taken' : error?.message;

  return (
    <View>
      <TextField
        ref={ref}
        label={t('account.profile.handle')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
        error={errorCode && describeFieldError(errorCode, 'handle')}
        hint={t(isAvailable ? 'account.profile.handleAvailable' : 'account.profile.handleHint')}
        leading={
          !value.trimStart().startsWith('@') && (
            <AppText aria-hidden color="secondary">
              @
            </AppText>
          )
        }
        trailing={isAvailable && <Icon name="check-circle" size={18} color="success" />}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {errorCode === 'taken' && (
        <View className="flex-row flex-wrap gap-2 px-3 pt-2.5">
          {availability?.suggestions.map((handle) => (
            <Chip
              key={handle}
              label={`@${handle}`}
              tone="primary"
              onPress={() => onChange(handle)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function ProfileFields({ form, onSubmit }: ProfileFieldsProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.profile.displayName')}
        describeError={(code) => describeFieldError(code, 'displayName')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <HandleField form={form} onSubmit={onSubmit} />
    </View>
  );
}
