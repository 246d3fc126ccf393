import type { StaticScreenProps } from '@react-navigation/native';
import Network from 'lucide-react-native/icons/network';

import { CannabinoidCard } from '@/components/compounds/CannabinoidCard';
import { CannabinoidTree } from '@/components/compounds/CannabinoidTree';
import { CompoundScreen, type DiagramProps } from '@/components/compounds/CompoundScreen';
import { ChipRow } from '@/components/ui';
import type { Cannabinoid } from '@/dtos';
import { useCannabinoids } from '@/queries/knowledge/use-compounds';
import { findRoots, getPathFromRoot } from '@/utils/knowledge/tree-layout';

function TreeDiagram({ compounds, selected, onSelect }: DiagramProps<Cannabinoid>) {
  const path = getPathFromRoot(compounds, selected);
  const options = findRoots(compounds).map(({ id, name }) => ({ value: id, label: `${name} line` }));
  return (
    <>
      <ChipRow options={options} value={path[0].id} onChange={onSelect} className="-mx-4 -mt-1" />
      <CannabinoidTree cannabinoids={compounds} path={path} onSelect={onSelect} />
    </>
  );
}

/** The cannabinoids as a family tree, or as a list. */
export function CannabinoidsScreen({ route }: StaticScreenProps<{ cannabinoidId?: string } | undefined>) {
  const query = useCannabinoids();
  return (
    <CompoundScreen
      title="Cannabinoid family"
      icon={Network}
      query={query}
      initialId={route.params?.cannabinoidId}
      skeletonClassName="h-80 rounded-card"
      renderDiagram={(props) => <TreeDiagram {...props} />}
      renderCard={(cannabinoid, cannabinoids) => (
        <CannabinoidCard cannabinoid={cannabinoid} path={getPathFromRoot(cannabinoids, cannabinoid)} />
      )}
    />
  );
}
