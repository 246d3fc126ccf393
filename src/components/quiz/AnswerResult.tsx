import BookOpen from 'lucide-react-native/icons/book-open';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Card, Icon, IconBadge, Tag, Text } from '@/components/ui';
import type { QuizResult } from '@/dtos';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';

function LevelUpCard({ level }: { level: number }) {
  return (
    <Card className="flex-row items-center gap-3 bg-accent">
      <IconBadge icon={PartyPopper} tone="accent" />
      <View className="flex-1">
        <Text variant="heading" color="on-accent">{`You reached level ${level}`}</Text>
        <Text variant="small" color="on-accent">
          It now shows on your profile.
        </Text>
      </View>
    </Card>
  );
}

/** The verdict on an answer, with its XP, explanation, related article and any new level. */
export function AnswerResult({ result }: { result: QuizResult }) {
  const navigation = useAppNavigation();
  const { correct, article } = result;
  const color = correct ? 'primary' : 'accent';
  const verdict = correct ? 'That’s right.' : 'Not quite.';
  useAnnouncement(`${verdict} ${result.explanation}`);

  return (
    <Animated.View entering={FadeInDown}>
      <View role="alert" className="gap-2.5">
        <Card className={correct ? 'gap-1 bg-primary-soft' : 'gap-1 bg-accent-soft'}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="bodyStrong" color={color}>
              {verdict}
            </Text>
            {result.xp > 0 && <Tag tone="surface" label={`You earned ${result.xp} XP`} />}
          </View>
          <Text variant="small">{result.explanation}</Text>
          {article?.preview && (
            <Pressable
              role="link"
              onPress={() => navigation.push('Article', { articleId: article.id })}
              className="-mb-2 min-h-11 flex-row items-center gap-2 py-2 active:opacity-60"
            >
              <Icon icon={BookOpen} size={17} color={color} />
              <Text variant="smallStrong" color={color} className="flex-1">
                {article.preview.title}
              </Text>
            </Pressable>
          )}
        </Card>
        {result.newLevel !== undefined && <LevelUpCard level={result.newLevel} />}
      </View>
    </Animated.View>
  );
}
