import { clsx } from 'clsx';
import type { JSX } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { gradients, shadows } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

/** On a shorter screen, the full illustration would push the action under a floating button. */
const MIN_HEIGHT_FOR_FULL_SIZE = 640;

interface StatusViewProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for content that is empty, failed to load or is no longer available. */
export function StatusView({ icon, title, message, action }: StatusViewProps): JSX.Element {
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_SIZE;
  return (
    <View className={clsx('items-center px-4', isCompact ? 'py-2' : 'py-8')}>
      <View
        className={clsx(
          'items-center justify-center rounded-full bg-primary-tint',
          isCompact ? 'mb-3 h-[104px] w-[104px]' : 'mb-5 h-[132px] w-[132px]',
        )}
      >
        <View
          className="h-[68px] w-[68px] items-center justify-center overflow-hidden rounded-[22px]"
          style={[shadows.brand, { transform: [{ rotate: '-6deg' }] }]}
        >
          <GradientFill colors={gradients.decorative} />
          <Icon name={icon} size={28} color="white" />
        </View>
      </View>
      <AppText role="heading" variant="cardTitle" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="secondary" className="mt-1.5 max-w-[270px] text-center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} className="mt-5 min-w-[190px]" />}
    </View>
  );
}
