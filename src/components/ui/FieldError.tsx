import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './Text';

/** A field's validation message; renders nothing without one. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="danger" className="font-medium">
      {message}
    </Text>
  );
}
