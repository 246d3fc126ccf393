import { format } from 'date-fns/format';
import { isFuture } from 'date-fns/isFuture';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { SourceLink } from '@/components/knowledge/SourceList';
import { Button, Icon, Sheet, Tag, Text } from '@/components/ui';
import type { SafetyAlert } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const DATE_FORMAT = 'd\u00A0MMM';

function AlertCard({ alert }: { alert: SafetyAlert }) {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const expiryDate = format(alert.expiresAt, DATE_FORMAT);

  function openFirstAid() {
    setIsOpen(false);
    navigation.navigate('FirstAid');
  }

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Opens the safety alert"
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-3 rounded-card bg-danger-soft px-3.5 py-3 active:opacity-70"
      >
        <Icon icon={TriangleAlert} color="danger" />
        <View className="flex-1">
          <Text variant="bodyStrong" color="danger">
            {alert.title}
          </Text>
          <Text variant="small">{`${alert.region} · until\u00A0${expiryDate}`}</Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="danger" />
      </Pressable>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={alert.title}>
        <View className="flex-row flex-wrap gap-2">
          <Tag tone="danger" icon={MapPin} label={alert.region} className="max-w-full" />
          <Tag
            tone="muted"
            icon={Calendar}
            label={`${format(alert.publishedAt, DATE_FORMAT)} – ${expiryDate}`}
          />
        </View>
        <Text>{alert.body}</Text>
        <SourceLink source={{ ...alert.source, title: `Source: ${alert.source.title}` }} />
        <Button variant="accent" icon={LifeBuoy} label="Someone feels unwell" onPress={openFirstAid} />
      </Sheet>
    </>
  );
}

/** The alerts that have not expired; a stored hub can hold expired ones. */
export function SafetyAlerts({ alerts }: { alerts: SafetyAlert[] }) {
  return alerts
    .filter((alert) => isFuture(alert.expiresAt))
    .map((alert) => <AlertCard key={alert.id} alert={alert} />);
}
