import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';

import { QueryView, Screen, ScreenHeader } from '@/components/containers';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { EmptyState } from '@/components/ui';
import type { Product } from '@/dtos';
import { useProduct } from '@/queries/product/use-products';
import { isNotFoundError } from '@/services/api-error';

const NOT_FOUND = {
  icon: PackageX,
  title: 'This product isn’t available',
  message: 'The brand may have removed it.',
};

const skeleton = (
  <SkeletonGroup className="gap-3 px-4 pt-1">
    <Skeleton className="aspect-[5/4] rounded-card" />
    <Skeleton className="h-7 w-3/5" />
    <Skeleton className="h-4" />
    <Skeleton className="h-4 w-4/5" />
  </SkeletonGroup>
);

interface ProductLoaderProps {
  productId: string;
  title: string;
  children: (product: Product) => ReactNode;
}

/** Renders a product's screen, or a screen under `title` for its loading, error and not-found states. */
export function ProductLoader({ productId, title, children }: ProductLoaderProps) {
  const query = useProduct(productId);

  if (query.data && !isNotFoundError(query.error)) return children(query.data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} skeleton={skeleton} notFound={NOT_FOUND}>
        {() => <EmptyState {...NOT_FOUND} />}
      </QueryView>
    </Screen>
  );
}
