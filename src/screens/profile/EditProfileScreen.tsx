import { useQueryClient } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormScreen, ScreenHeader } from '@/components/containers';
import { AvatarPicker } from '@/components/profile/AvatarPicker';
import { CoverPicker } from '@/components/profile/CoverPicker';
import { HandleField } from '@/components/profile/HandleField';
import { InterestsField } from '@/components/profile/InterestsField';
import { FormTextField } from '@/components/ui';
import { PROFILE_LIMITS } from '@/constants/profile';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestForm } from '@/hooks/use-request-form';
import { updateProfile } from '@/services/profile.service';
import { useMe } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';
import { profileSchema } from '@/utils/people/profile-schemas';

/** Edits the own profile. Pictures are saved as soon as they are chosen, and the other fields together. */
export function EditProfileScreen() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { displayName, handle = '', bio, interests, role } = useMe();
  const isBrand = role === 'brand';
  const { form, ...request } = useRequestForm({
    schema: profileSchema,
    defaultValues: { displayName, handle, bio, interests },
    async onSubmit(values) {
      await updateProfile(values);
      // The name is on the member's content everywhere, and the interests shape the feed.
      void queryClient.invalidateQueries();
      showToast('Profile saved', { tone: 'success' });
      navigation.goBack();
    },
  });
  useDiscardGuard(request.hasUnsentInput);

  return (
    <FormScreen
      header={<ScreenHeader title="Edit profile" />}
      footer={<SubmitButton label="Save" request={request} />}
    >
      <View>
        <CoverPicker />
        <View className="-mt-14 items-center self-center">
          <View className="absolute size-28 rounded-full bg-background" />
          <AvatarPicker />
        </View>
      </View>
      <FormTextField
        control={form.control}
        name="displayName"
        label={isBrand ? 'Brand name' : 'Name'}
        autoCapitalize="words"
      />
      <FormProvider {...form}>
        <HandleField />
        <FormTextField
          control={form.control}
          name="bio"
          label={isBrand ? 'Description' : 'Bio'}
          placeholder={isBrand ? 'What you make, and where' : 'A line or two about you'}
          multiline
          characterLimit={PROFILE_LIMITS.maxBioLength}
        />
        <InterestsField />
      </FormProvider>
    </FormScreen>
  );
}
