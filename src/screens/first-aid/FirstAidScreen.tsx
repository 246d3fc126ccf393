import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { EmergencyCallButton } from '@/components/first-aid/phone-calls';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { Icon, ListRow, Notice, RowGroup, Text } from '@/components/ui';
import { EMERGENCY_NUMBER, EMERGENCY_SIGNS, FIRST_AID_GUIDES } from '@/constants/first-aid';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** When to call an ambulance, and the way to each first-aid guide. It needs no account and no connection. */
export function FirstAidScreen() {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen header={<ScreenHeader title="Someone feels unwell" />} footer={<EmergencyCallButton />}>
      <View className="gap-2 rounded-card bg-danger-soft p-4">
        <Text role="heading" variant="heading" color="danger">{`Call ${EMERGENCY_NUMBER} now if`}</Text>
        {EMERGENCY_SIGNS.map((sign) => (
          <View key={sign} className="flex-row items-center gap-2.5">
            <Icon icon={CircleAlert} size={18} color="danger" />
            <Text variant="bodyStrong" className="flex-1">
              {sign}
            </Text>
          </View>
        ))}
        <Text variant="small">Not sure, or worried? Call anyway.</Text>
      </View>
      <Notice
        tone="plain"
        icon={Lock}
        message="Say what was taken. Medical staff must keep it confidential."
      />
      <RowGroup title="What is happening?">
        {FIRST_AID_GUIDES.map(({ id, title, subtitle, icon, isEmergency }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={subtitle}
            icon={icon}
            destructive={isEmergency}
            onPress={() => navigation.navigate('FirstAidGuide', { guideId: id })}
          />
        ))}
      </RowGroup>
      <MedicalNotice />
    </ScrollScreen>
  );
}
