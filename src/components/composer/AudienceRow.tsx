import { useState } from 'react';

import { ListRow } from '@/components/ui';
import type { Audience } from '@/dtos';

import { AUDIENCE_OPTIONS, AudienceSheet } from './AudienceSheet';

interface AudienceRowProps {
  value: Audience;
  onChange: (audience: Audience) => void;
}

/** A row that shows the audience and opens the audience sheet. */
export function AudienceRow({ value, onChange }: AudienceRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, title } = AUDIENCE_OPTIONS[value];
  return (
    <>
      <ListRow icon={icon} title="Who can see this" value={title} onPress={() => setIsSheetVisible(true)} />
      <AudienceSheet
        visible={isSheetVisible}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
