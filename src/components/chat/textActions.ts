import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import type { MenuItem } from '@/components/common/MenuSheet';
import { showToast } from '@/components/common/toast';
import { t } from '@/i18n';
import { splitAtLinks } from '@/utils/links';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: t('common.copied'), tone: 'success' });
}

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: t('chat.link.failed'), tone: 'error' }));
}

/** Copy, and an item for each link, which a screen reader cannot reach inside a bubble. */
export function createTextMenuItems(body: string): MenuItem[] {
  const linkTextsByUrl = new Map<string, string>();
  for (const { text, url } of splitAtLinks(body)) {
    if (url) linkTextsByUrl.set(url, text);
  }
  const linkItems = Array.from(linkTextsByUrl, ([url, text]): MenuItem => ({
    icon: 'external-link',
    label: t('chat.link.open', { link: text }),
    onPress: () => openLink(url),
  }));
  return [{ icon: 'copy', label: t('common.copy'), onPress: () => copyText(body) }, ...linkItems];
}
