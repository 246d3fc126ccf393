import type { StaticScreenProps } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';

import { AromaWheel } from '@/components/compounds/AromaWheel';
import { CompoundScreen, type DiagramProps } from '@/components/compounds/CompoundScreen';
import { TerpeneCard } from '@/components/compounds/TerpeneCard';
import { ChipRow } from '@/components/ui';
import type { AromaSegment, Terpene } from '@/dtos';
import { useTerpenes } from '@/queries/knowledge/use-compounds';
import { aromaColors } from '@/theme';
import { capitalise } from '@/utils/capitalise';

function WheelDiagram({ compounds, selected, onSelect }: DiagramProps<Terpene>) {
  const families = [...new Set(compounds.map((terpene) => terpene.aromaSegment))];
  const options = families.map((value) => ({
    value,
    label: capitalise(value),
    dotColor: aromaColors[value],
  }));

  function selectFamily(family: AromaSegment) {
    const firstTerpene = compounds.find((terpene) => terpene.aromaSegment === family);
    if (firstTerpene) onSelect(firstTerpene.id);
  }

  return (
    <>
      <ChipRow
        options={options}
        value={selected.aromaSegment}
        onChange={selectFamily}
        className="-mx-4 -mt-1"
      />
      <AromaWheel terpenes={compounds} selected={selected} onSelect={onSelect} />
    </>
  );
}

/** The terpenes as a wheel of aroma families, or as a list. */
export function AromaWheelScreen({ route }: StaticScreenProps<{ terpeneId?: string } | undefined>) {
  const query = useTerpenes();
  return (
    <CompoundScreen
      title="Aroma wheel"
      icon={ChartPie}
      query={query}
      initialId={route.params?.terpeneId}
      skeletonClassName="aspect-square w-full max-w-[340px] self-center rounded-full"
      renderDiagram={(props) => <WheelDiagram {...props} />}
      renderCard={(terpene) => <TerpeneCard terpene={terpene} />}
    />
  );
}
