import Trash from 'lucide-react-native/icons/trash';

import type { Product } from '@/dtos';
import { useDeleteProduct } from '@/queries/product/use-products';
import type { SheetAction } from '@/stores/action-sheet.store';
import { useMe } from '@/stores/session.store';

import { createBlockAction, createReportAction, listEditActions } from './common-sheet-actions';
import { runConfirmedAction } from './run-confirmed-action';
import { useAppNavigation } from './use-app-navigation';
import { useBlockMember } from './use-block-member';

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
