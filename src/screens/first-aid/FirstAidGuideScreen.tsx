import type { StaticScreenProps } from '@react-navigation/native';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { EmergencyCallButton, PoisonCentreList } from '@/components/first-aid/phone-calls';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { NumberedStep } from '@/components/knowledge/NumberedStep';
import { SourceList } from '@/components/knowledge/SourceList';
import { Card, Text } from '@/components/ui';
import { FIRST_AID_GUIDES } from '@/constants/first-aid';

import { FirstAidScreen } from './FirstAidScreen';

/** The steps for one situation, all on one page so that nobody has to tap while helping. */
export function FirstAidGuideScreen({ route }: StaticScreenProps<{ guideId: string }>) {
  const guide = FIRST_AID_GUIDES.find(({ id }) => id === route.params.guideId);
  if (!guide) return <FirstAidScreen />;

  return (
    <ScrollScreen
      header={<ScreenHeader title={guide.title} />}
      footer={!guide.isForAnimal && <EmergencyCallButton />}
    >
      <Text color="foreground-muted">{guide.subtitle}</Text>
      {guide.steps.map(({ title, detail }, index) => (
        <Card key={title}>
          <NumberedStep number={index + 1}>
            <Text variant="heading">{title}</Text>
            <Text variant="article">{detail}</Text>
          </NumberedStep>
        </Card>
      ))}
      {guide.listsPoisonCentres && <PoisonCentreList />}
      <SourceList sources={guide.sources} />
      <MedicalNotice />
    </ScrollScreen>
  );
}
