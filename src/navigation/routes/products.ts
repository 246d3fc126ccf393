import { EditProductScreen } from '@/screens/product/EditProductScreen';
import { NewProductScreen } from '@/screens/product/NewProductScreen';
import { ProductScreen } from '@/screens/product/ProductScreen';

import { modalOptions } from '../screen-options';

/** The routes of brands' products. */
export const productRoutes = {
  Product: { screen: ProductScreen, linking: 'products/:productId' },
  NewProduct: { screen: NewProductScreen, options: modalOptions },
  EditProduct: { screen: EditProductScreen, options: modalOptions },
};
