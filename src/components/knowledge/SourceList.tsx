import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Pressable, View } from 'react-native';

import { Icon, RowGroup, Text } from '@/components/ui';
import type { Citation } from '@/dtos';
import { showErrorToast } from '@/services/error-toast';

const HTTPS_HOST_PATTERN = /^https:\/\/(?:www\.)?([^/?#]+)/i;

/** Names a source and its host, and opens it in the in-app browser if its URL is https. */
export function SourceLink({ source }: { source: Citation }) {
  const host = HTTPS_HOST_PATTERN.exec(source.url)?.[1];
  return (
    <Pressable
      role="link"
      disabled={!host}
      onPress={() => void openBrowserAsync(source.url).catch(showErrorToast)}
      className="min-h-11 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="smallStrong">{source.title}</Text>
        <Text variant="small" color="foreground-muted" numberOfLines={1}>
          {host}
        </Text>
      </View>
      <Icon icon={ExternalLink} size={18} color="primary" />
    </Pressable>
  );
}

/** The sources of a page; renders nothing without any. */
export function SourceList({ sources }: { sources: Citation[] }) {
  if (sources.length === 0) return null;
  return (
    <RowGroup title="Sources">
      {sources.map((source, index) => (
        <SourceLink key={index} source={source} />
      ))}
    </RowGroup>
  );
}
