import Trash from 'lucide-react-native/icons/trash';

import type { Product } from '@/dtos';
import { createBlockAction, createReportAction, listEditActions } from '@/hooks/common-sheet-actions';
import { useBlockMember } from '@/hooks/people/use-block-member';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeleteProduct } from '@/queries/product/use-products';
import type { SheetAction } from '@/stores/action-sheet.store';
import { useMe } from '@/stores/session.store';

/** Returns the entries of a product's options menu. */
export function useProductOptions({ id, name, brand, status }: Product): SheetAction[] {
  const me = useMe();
  const navigation = useAppNavigation();
  const blockMember = useBlockMember(() => navigation.goBack());
  const { mutateAsync: deleteProduct } = useDeleteProduct();

  const confirmDeletion = () =>
    runConfirmedAction({
      title: `Delete ${name}?`,
      message: 'It disappears from your profile and from chats. This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'Product deleted',
      async action() {
        await deleteProduct(id);
        navigation.goBack();
      },
    });

  if (brand.id !== me.id)
    return [
      createReportAction({ kind: 'product', id, author: brand }),
      createBlockAction(brand, blockMember),
    ];
  return [
    ...listEditActions(status, 'Edit product', () => navigation.navigate('EditProduct', { productId: id })),
    { label: 'Delete product', icon: Trash, destructive: true, onPress: confirmDeletion },
  ];
}
