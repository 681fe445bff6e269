import { useState, type JSX } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { UserRow } from '@/components/common/UserRow';

/** The users of `npm run seed`. Any other name signs in as a new user. */
const TEST_LOGINS = {
  maya: 'Maya Okafor',
  jonas: 'Jonas Lind',
  priya: 'Priya Shah',
  tomas: 'Tomás Braga',
  aiko: 'Aiko Kimura',
};

interface AccountChooserProps {
  /** Receives null on cancel. */
  onChoose: (loginName: string | null) => void;
}

export function AccountChooser({ onChoose }: AccountChooserProps): JSX.Element {
  const [otherName, setOtherName] = useState('');

  return (
    <View className="absolute inset-0">
      <Screen avoidsKeyboard>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4 pb-12">
          <AppText role="heading" variant="heading">
            Choose a test account
          </AppText>
          <Card>
            {Object.entries(TEST_LOGINS).map(([name, displayName]) => (
              <UserRow
                key={name}
                user={{ id: name, displayName, avatarUrl: null }}
                subtitle={name}
                onPress={() => onChoose(name)}
              />
            ))}
          </Card>
          <TextField
            label="Another test login"
            autoCapitalize="none"
            value={otherName}
            onChangeText={setOtherName}
          />
          <Button
            label="Use this login"
            isDisabled={otherName.trim() === ''}
            onPress={() => onChoose(otherName.trim())}
          />
          <Button label="Cancel" variant="plain" onPress={() => onChoose(null)} />
        </ScrollView>
      </Screen>
    </View>
  );
}
