import AtSign from 'lucide-react-native/icons/at-sign';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import { RowGroup, SwitchRow } from '@/components/ui';
import type { NotificationTopic } from '@/dtos';

const TOPICS = [
  { topic: 'messages', title: 'Messages', icon: Send },
  { topic: 'likes', title: 'Likes', icon: Heart },
  { topic: 'comments', title: 'Comments', icon: MessageCircle },
  { topic: 'tags', title: 'Tags and mentions', icon: AtSign },
  { topic: 'followers', title: 'New followers', icon: UserPlus },
  { topic: 'buddies', title: 'Buddy requests', icon: Users },
  { topic: 'team', title: 'Editors and moderators', icon: ShieldCheck },
] as const;

interface PushTopicSwitchesProps {
  mutedTopics: NotificationTopic[];
  onChange: (mutedTopics: NotificationTopic[]) => void;
}

/** One push switch for each topic. */
export function PushTopicSwitches({ mutedTopics, onChange }: PushTopicSwitchesProps) {
  function setTopicEnabled(topic: NotificationTopic, isEnabled: boolean) {
    const otherTopics = mutedTopics.filter((mutedTopic) => mutedTopic !== topic);
    onChange(isEnabled ? otherTopics : [...otherTopics, topic]);
  }

  return (
    <RowGroup title="Tell me about">
      {TOPICS.map(({ topic, title, icon }) => (
        <SwitchRow
          key={topic}
          icon={icon}
          title={title}
          value={!mutedTopics.includes(topic)}
          onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}
