import { Fragment, type ComponentProps } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { LEGAL_PAGES } from '@/constants/legal.gen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { mergeClasses } from '@/theme';

const LINKED_PAGES = ['privacy', 'rules'] as const;

type LegalLinksProps = Pick<ComponentProps<typeof Text>, 'color' | 'variant' | 'className'>;

/** A row of links to the privacy text and the community rules. */
export function LegalLinks({ className, ...textProps }: LegalLinksProps) {
  const navigation = useAppNavigation();

  return (
    <View className={mergeClasses('flex-row flex-wrap items-center gap-x-1.5', className)}>
      {LINKED_PAGES.map((page, index) => (
        <Fragment key={page}>
          {index > 0 && (
            <Text {...textProps} aria-hidden>
              ·
            </Text>
          )}
          <Pressable
            role="link"
            className="min-h-11 justify-center active:opacity-60"
            onPress={() => navigation.navigate('Legal', { page })}
          >
            <Text {...textProps}>{LEGAL_PAGES[page].title}</Text>
          </Pressable>
        </Fragment>
      ))}
    </View>
  );
}
