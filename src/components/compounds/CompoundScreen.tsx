import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import List from 'lucide-react-native/icons/list';
import { Fragment, useState, type ReactNode } from 'react';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { EmptyState, IconButton, OfflineBanner } from '@/components/ui';

/** What a diagram of at least one compound receives. */
export interface DiagramProps<Compound> {
  compounds: Compound[];
  selected: Compound;
  onSelect: (compoundId: string) => void;
}

interface CompoundScreenProps<Compound> {
  title: string;
  icon: LucideIcon;
  query: UseQueryResult<Compound[]>;
  initialId?: string;
  /** The shape of the diagram's placeholder. */
  skeletonClassName: string;
  renderDiagram: (props: DiagramProps<Compound>) => ReactNode;
  renderCard: (compound: Compound, compounds: Compound[]) => ReactNode;
}

/** A diagram of terpenes or cannabinoids above the selected one's card, or else a list of all cards. */
export function CompoundScreen<Compound extends { id: string }>(props: CompoundScreenProps<Compound>) {
  const { title, icon, query, initialId, skeletonClassName, renderDiagram, renderCard } = props;
  const [selectedId, setSelectedId] = useState(initialId);
  const [isList, setIsList] = useState(false);

  function renderCompounds(compounds: Compound[]) {
    if (compounds.length === 0) {
      return (
        <EmptyState
          icon={icon}
          title="Nothing here yet"
          message="The editors are filling this in. Check back soon."
        />
      );
    }
    const selected = compounds.find(({ id }) => id === selectedId) ?? compounds[0];
    return (
      <>
        <OfflineBanner />
        {!isList && renderDiagram({ compounds, selected, onSelect: setSelectedId })}
        {(isList ? compounds : [selected]).map((compound) => (
          <Fragment key={compound.id}>{renderCard(compound, compounds)}</Fragment>
        ))}
      </>
    );
  }

  const viewToggle = (
    <IconButton
      icon={isList ? icon : List}
      label={isList ? 'Show as a diagram' : 'Show as a list'}
      onPress={() => setIsList(!isList)}
    />
  );
  const skeleton = (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-9 w-3/5 rounded-full" />
      <Skeleton className={skeletonClassName} />
      <Skeleton className="h-36 rounded-card" />
    </SkeletonGroup>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={title} actions={viewToggle} />}>
      <QueryView query={query} skeleton={skeleton}>
        {renderCompounds}
      </QueryView>
      <MedicalNotice />
    </ScrollScreen>
  );
}
