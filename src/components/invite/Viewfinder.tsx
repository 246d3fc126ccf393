import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-sheet border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-sheet border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-sheet border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-sheet border-b-4 border-r-4',
];

/** Frames the camera's picture in `children`, and says what to do or that the last code was not ours. */
export function Viewfinder({ hasForeignCode, children }: { hasForeignCode: boolean; children: ReactNode }) {
  return (
    <View className="min-h-[340px] grow overflow-hidden rounded-sheet bg-picture">
      {children}
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <View className="aspect-square w-3/5">
          {CORNER_CLASSES.map((classes) => (
            <View key={classes} className={`absolute size-14 border-on-picture-primary ${classes}`} />
          ))}
        </View>
      </View>
      <View className="absolute inset-x-3 bottom-3">
        {hasForeignCode ? (
          <Notice
            tone="danger"
            icon={CircleAlert}
            title="That isn’t a Sepal code."
            message="Ask your friend to open My code."
          />
        ) : (
          <Notice tone="overlay" icon={ScanLine} message="Point the camera at your friend’s code." />
        )}
      </View>
    </View>
  );
}
