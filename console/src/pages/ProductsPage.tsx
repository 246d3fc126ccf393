import { ShoppingBag } from 'lucide-react';

import { PRODUCT_CATEGORY_LABELS } from '@/constants/product';
import type { Product } from '@/dtos';
import { openReasonDialog } from '@console/components/form/FormDialog';
import { PageFrame } from '@console/components/layout/PageFrame';
import { MemberLink } from '@console/components/member/MemberLink';
import { TitleCell } from '@console/components/table/Cells';
import { DataTable } from '@console/components/table/DataTable';
import { FilterChips } from '@console/components/table/Filters';
import type { Column } from '@console/components/table/Table';
import { Button } from '@console/components/ui/Button';
import { Thumbnail } from '@console/components/ui/Pictures';
import { ModerationTag, Tag, TagRow } from '@console/components/ui/Tag';
import { useList, useListFilter } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { createOptions } from '@console/utils/options';

const PROMOTION_OPTIONS = createOptions(['promoted', 'not_promoted']);

function PromotionButton({ id, name, promoted }: Product) {
  const label = promoted ? 'End promotion' : 'Promote';
  const openPromotionDialog = () =>
    openReasonDialog({
      title: promoted ? `Stop promoting “${name}”?` : `Promote “${name}”?`,
      description: promoted ? 'It stays on the brand’s page.' : 'Members will see it labelled as an ad.',
      submitLabel: label,
      reasonReader: 'The brand',
      successMessage: promoted ? 'Promotion ended' : 'Product promoted',
      onSubmit: ({ reason }) =>
        api.put('/staff/products/{id}/promotion', { path: { id }, body: { promoted: !promoted, reason } }),
    });
  return (
    <Button
      compact
      variant="secondary"
      label={label}
      aria-label={`${label}: ${name}`}
      onClick={openPromotionDialog}
    />
  );
}

const columns: Column<Product>[] = [
  {
    header: 'Product',
    renderCell: (row) => (
      <TitleCell
        title={row.name}
        subtitle={[PRODUCT_CATEGORY_LABELS[row.category], row.description].filter(Boolean).join(' · ')}
        leading={<Thumbnail url={row.thumbnailUrl} icon={ShoppingBag} />}
      />
    ),
  },
  { header: 'Brand', className: 'w-40 xl:w-56', renderCell: (row) => <MemberLink user={row.brand} /> },
  {
    header: 'Status',
    className: 'w-32 max-lg:hidden',
    renderCell: ({ promoted, status }) => (
      <TagRow>
        <Tag label={promoted ? 'Promoted' : 'Not promoted'} tone={promoted ? 'accent' : 'muted'} />
        <ModerationTag status={status} />
      </TagRow>
    ),
  },
  {
    header: 'Actions',
    className: 'w-44',
    isActions: true,
    renderCell: (row) => <PromotionButton {...row} />,
  },
];

/** The products of all brands, with their promotion. */
export function ProductsPage() {
  const promotion = useListFilter('promotion', PROMOTION_OPTIONS);
  const promoted = promotion.value && promotion.value === 'promoted';
  const list = useList(['products', promoted], (params) =>
    api.get('/staff/products', { query: { ...params, promoted } }),
  );
  return (
    <PageFrame
      title="Products"
      subtitle="Promote accessories only. German law bans advertising for cannabis."
    >
      <DataTable
        label="Products"
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        filters={<FilterChips label="Promotion" emptyLabel="All" filter={promotion} />}
        empty={{
          icon: ShoppingBag,
          title: 'No products here',
          message: 'Brands add their products in the app.',
        }}
      />
    </PageFrame>
  );
}
