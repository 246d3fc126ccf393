import { useState } from 'react';
import { useController } from 'react-hook-form';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen, ScreenHeader } from '@/components/containers';
import { PicturePicker } from '@/components/profile/PicturePicker';
import { Chip, ChipField, FieldError, FormTextField } from '@/components/ui';
import { PRODUCT_CATEGORIES, PRODUCT_CATEGORY_LABELS } from '@/constants/product';
import { PROFILE_LIMITS } from '@/constants/profile';
import type { Product } from '@/dtos';
import { useImageUpload } from '@/hooks/media/use-image-upload';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { useSaveProduct } from '@/queries/product/use-products';
import { showToast } from '@/stores/toast.store';
import { newProductSchema, productSchema } from '@/utils/people/profile-schemas';

/** Edits `product`, or adds a new one without it. */
export function ProductForm({ title, product }: { title: string; product?: Product }) {
  const navigation = useAppNavigation();
  const { mutateAsync: saveProduct } = useSaveProduct(product?.id);
  const { form, ...request } = useRequestForm({
    schema: product ? productSchema : newProductSchema,
    defaultValues: {
      imageKey: '',
      name: product?.name ?? '',
      category: product?.category,
      description: product?.description ?? '',
    },
    async onSubmit(values) {
      await saveProduct(values);
      showToast('Product saved', { tone: 'success' });
      navigation.goBack();
    },
  });
  const { control } = form;
  const image = useController({ control, name: 'imageKey' });
  const category = useController({ control, name: 'category' });
  const [imageUrl, setImageUrl] = useState(product?.imageUrl);
  const { chooseImage, isUploading } = useImageUpload({
    onUploaded({ key, url }) {
      image.field.onChange(key);
      setImageUrl(url);
    },
  });
  useDiscardGuard(request.hasUnsentInput);

  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      footer={
        <SubmitButton
          label="Save product"
          request={{ ...request, isSubmitting: request.isSubmitting || isUploading }}
        />
      }
    >
      <PicturePicker
        url={imageUrl}
        noun="picture"
        isBusy={isUploading}
        className="h-48"
        onPress={() => chooseImage({ title: 'Product picture' })}
      />
      <FieldError message={image.fieldState.error?.message} />
      <FormTextField control={control} name="name" label="Name" />
      <ChipField role="radiogroup" label="Category" error={category.fieldState.error?.message}>
        {PRODUCT_CATEGORIES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={PRODUCT_CATEGORY_LABELS[value]}
            selected={value === category.field.value}
            onPress={() => category.field.onChange(value)}
          />
        ))}
      </ChipField>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        hint="No prices or links: nothing is sold here."
        multiline
        characterLimit={PROFILE_LIMITS.maxProductDescriptionLength}
      />
    </FormScreen>
  );
}
