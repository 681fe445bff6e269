import type { JSX, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { Tone } from '@/components/common/tones';

interface ProfileNoteProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces a profile's lists. It is smaller than `StatusView`, to fit below the profile's header. */
export function ProfileNote({
  icon,
  tone,
  title,
  message,
  children,
}: ProfileNoteProps): JSX.Element {
  return (
    <Card className="items-center px-5 py-6">
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="cardTitle" className="mt-3 max-w-full text-center">
        {title}
      </AppText>
      <AppText variant="secondary" className="mt-1 max-w-full text-center">
        {message}
      </AppText>
      {children}
    </Card>
  );
}
