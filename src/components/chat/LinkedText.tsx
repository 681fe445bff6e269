import type { JSX } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { splitAtLinks } from '@/utils/links';

import { openLink } from './textActions';

interface LinkedTextProps {
  text: string;
  color?: ColorName;
  linkColor?: ColorName;
  /** A link takes the touch from the surrounding bubble, so it handles the long press too. */
  onLongPress: () => void;
}

export function LinkedText({
  text,
  color,
  linkColor = 'primary',
  onLongPress,
}: LinkedTextProps): JSX.Element {
  const colors = useColors();
  return (
    <AppText color={color}>
      {splitAtLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
            style={{ color: colors[linkColor], textDecorationLine: 'underline' }}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}
