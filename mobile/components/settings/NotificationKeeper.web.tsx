import { openReader } from '@/components/content/openReader';
import { useNewsletterEvent } from '@/context/ContentContext';
import { useProfile } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';

/** A browser cannot schedule a reminder, and announces a new issue inside the page. */
export function NotificationKeeper(): null {
  const { newsletterPush } = useProfile();
  const { show } = useToaster();
  useNewsletterEvent(({ id, title }) => {
    if (!newsletterPush) return;
    show({
      tone: 'info',
      text: `New newsletter: ${title}`,
      action: { label: 'Read', onPress: () => openReader(id) },
    });
  });
  return null;
}
