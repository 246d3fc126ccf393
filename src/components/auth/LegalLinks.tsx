import { Fragment } from 'react';
import { Pressable, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui';
import { LEGAL_PAGES } from '@/constants/legal.gen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { mergeClasses } from '@/theme';

interface LegalLinksProps extends Pick<TextProps, 'color' | 'variant' | 'className'> {
  showsContact?: boolean;
}

/** A row of links to the privacy text, the community rules and, optionally, the contact details. */
export function LegalLinks({ showsContact, className, ...textProps }: LegalLinksProps) {
  const navigation = useAppNavigation();
  const links: { title: string; onPress: () => void }[] = [
    { title: LEGAL_PAGES.privacy.title, onPress: () => navigation.navigate('Legal', { page: 'privacy' }) },
    { title: LEGAL_PAGES.rules.title, onPress: () => navigation.navigate('Legal', { page: 'rules' }) },
  ];
  if (showsContact) links.push({ title: 'Contact', onPress: () => navigation.navigate('Contact') });

  return (
    <View className={mergeClasses('flex-row flex-wrap items-center gap-x-1.5', className)}>
      {links.map(({ title, onPress }, index) => (
        <Fragment key={title}>
          {index > 0 && (
            <Text {...textProps} aria-hidden>
              ·
            </Text>
          )}
          <Pressable role="link" className="min-h-11 justify-center active:opacity-60" onPress={onPress}>
            <Text {...textProps}>{title}</Text>
          </Pressable>
        </Fragment>
      ))}
    </View>
  );
}
