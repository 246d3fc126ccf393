import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { Notice } from '@/components/ui';

/** Why the editors returned or unpublished a work; renders nothing without a note. */
export function EditorNote({ note }: { note?: string }) {
  if (!note) return null;
  return (
    <Notice
      tone="accent"
      icon={MessageSquareText}
      title="From the editors:"
      message={note}
      className="items-start"
    />
  );
}
