import { openBrowserAsync } from 'expo-web-browser';
import { Pressable } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { Text } from '@/components/ui';
import { showErrorToast } from '@/services/error-toast';
import { confirm } from '@/stores/dialog.store';
import { mergeClasses } from '@/theme';
import { splitWebLinks } from '@/utils/web-links';

const MAX_DISPLAYED_URL_LENGTH = 300;

async function confirmAndOpenLink(url: string): Promise<void> {
  const address = url.length > MAX_DISPLAYED_URL_LENGTH ? `${url.slice(0, MAX_DISPLAYED_URL_LENGTH)}…` : url;
  const isConfirmed = await confirm({ title: 'Open this link?', message: address, confirmLabel: 'Open' });
  if (isConfirmed) await openBrowserAsync(url).catch(showErrorToast);
}

interface TextBubbleProps {
  text: string;
  isOwn: boolean;
  /** Read out after the text, as sighted members know the sender from the bubble's side. */
  accessibilityHint?: string;
  onLongPress: () => void;
}

/** A message's text, with tappable mentions, hashtags and web links. */
export function TextBubble({ text, isOwn, accessibilityHint, onLongPress }: TextBubbleProps) {
  const color = isOwn ? 'on-primary' : 'foreground';
  const linkColor = isOwn ? 'on-primary' : 'primary';
  const segments = splitWebLinks(text);
  // VoiceOver reads the bubble as one element, so it reaches a link only as an action.
  const linkActions = segments.flatMap(({ text: run, url }) =>
    url ? { name: url, label: `Open ${run}` } : [],
  );

  return (
    <Pressable
      accessibilityHint={accessibilityHint}
      accessibilityActions={[{ name: 'longpress', label: 'Options' }, ...linkActions]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'longpress' ? onLongPress() : void confirmAndOpenLink(actionName)
      }
      onLongPress={onLongPress}
      className={mergeClasses(
        'min-h-11 min-w-11 max-w-full justify-center rounded-bubble px-3.5 py-2.5 active:opacity-80',
        isOwn ? 'rounded-br bg-primary' : 'rounded-bl bg-surface',
      )}
    >
      <Text color={color}>
        {segments.map(({ text: run, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              color={linkColor}
              className="underline"
              onPress={() => void confirmAndOpenLink(url)}
              onLongPress={onLongPress}
            >
              {run}
            </Text>
          ) : (
            <RichText key={index} text={run} color={color} linkColor={linkColor} />
          ),
        )}
      </Text>
    </Pressable>
  );
}
