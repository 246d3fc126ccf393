import { openBrowserAsync } from 'expo-web-browser';
import { Pressable } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { Text } from '@/components/ui';
import { openTextLink } from '@/hooks/navigation/open-text-link';
import { useAppNavigation, type AppNavigation } from '@/hooks/use-app-navigation';
import { showErrorToast } from '@/services/error-toast';
import { confirm } from '@/stores/dialog.store';
import { mergeClasses } from '@/theme';
import { segmentText } from '@/utils/text-segments';
import { splitWebLinks } from '@/utils/web-links';

const MAX_DISPLAYED_URL_LENGTH = 300;

async function confirmAndOpenLink(url: string): Promise<void> {
  const address = url.length > MAX_DISPLAYED_URL_LENGTH ? `${url.slice(0, MAX_DISPLAYED_URL_LENGTH)}…` : url;
  const isConfirmed = await confirm({ title: 'Open this link?', message: address, confirmLabel: 'Open' });
  if (isConfirmed) await openBrowserAsync(url).catch(showErrorToast);
}

/** Lists one screen reader action for each distinct web link, mention and hashtag of `text`. */
function listLinkActions(text: string, navigation: AppNavigation) {
  const actions = splitWebLinks(text).flatMap(({ text: run, url }) => {
    if (url) return { name: url, label: `Open ${run}`, onAction: () => void confirmAndOpenLink(url) };
    return segmentText(run)
      .filter(({ kind }) => kind !== 'plain')
      .map((link) => ({
        name: link.text,
        label: `Open ${link.text}`,
        onAction: () => openTextLink(navigation, link),
      }));
  });
  return [...new Map(actions.map((action) => [action.name, action])).values()];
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
  const navigation = useAppNavigation();
  const color = isOwn ? 'on-primary' : 'foreground';
  const linkColor = isOwn ? 'on-primary' : 'primary';
  // VoiceOver reads the bubble as one element, so it reaches a link only as an action.
  const actions = [
    { name: 'longpress', label: 'Options', onAction: onLongPress },
    ...listLinkActions(text, navigation),
  ];

  return (
    <Pressable
      accessibilityHint={accessibilityHint}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onAction()
      }
      onLongPress={onLongPress}
      className={mergeClasses(
        'min-h-11 min-w-11 max-w-full justify-center rounded-bubble px-3.5 py-2.5 active:opacity-80',
        isOwn ? 'rounded-br bg-primary' : 'rounded-bl bg-surface',
      )}
    >
      <Text color={color}>
        {splitWebLinks(text).map(({ text: run, url }, index) =>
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
