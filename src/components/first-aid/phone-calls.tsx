import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { Button, ListRow, RowGroup } from '@/components/ui';
import { EMERGENCY_NUMBER, POISON_CENTRES } from '@/constants/first-aid';
import { showToast } from '@/stores/toast.store';

function dialNumber(phoneNumber: string): void {
  Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`).catch(() =>
    showToast(`The call didn’t start. Dial ${phoneNumber} on any phone.`, { tone: 'error' }),
  );
}

/** Dials the emergency number. */
export function EmergencyCallButton() {
  return (
    <Button
      variant="danger"
      icon={Phone}
      label={`Call ${EMERGENCY_NUMBER}`}
      onPress={() => dialNumber(EMERGENCY_NUMBER)}
    />
  );
}

/** One row per poison centre, which dials it. */
export function PoisonCentreList() {
  return (
    <RowGroup title="Poison centres">
      {POISON_CENTRES.map(({ city, states, phoneNumber }) => (
        <ListRow
          key={city}
          icon={Phone}
          title={`${city} · ${phoneNumber}`}
          subtitle={states}
          trailing={null}
          onPress={() => dialNumber(phoneNumber)}
        />
      ))}
    </RowGroup>
  );
}
