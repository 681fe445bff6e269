import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TextButton } from '@/components/common/TextButton';

const COLLAPSED_LINE_COUNT = 3;
/** Longer text overflows the collapsed lines on every phone, so "Show more" always has more. */
const MAX_UNCOLLAPSED_LENGTH = 180;

/** Collapses a long description, which would otherwise push the tasks off the screen. */
export function ListDescription({ text }: { text: string }): JSX.Element {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View className="mt-0.5 items-start gap-0.5">
      <AppText
        variant="secondary"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        className="self-stretch"
      >
        {text}
      </AppText>
      {isCollapsible && (
        <TextButton
          label={t(isExpanded ? 'tasks.header.showLess' : 'tasks.header.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
