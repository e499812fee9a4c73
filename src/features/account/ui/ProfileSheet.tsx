import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {profileFieldsSchema, type Profile} from '@/domain/accounts/profile';
import {describeApiError, getApiErrorCode} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';
import {saveProfile} from '../api/accountRequests';
import {ErrorBanner} from '@/entities/account/ui/ErrorBanner';

interface ProfileSheetProps {
  profile: Profile;
  isOpen: boolean;
  onClose: () => void;
}

export function ProfileSheet({profile, isOpen, onClose}: ProfileSheetProps): ReactElement {
  const container = useAppContainer();
  const {displayName, handle} = profile;
  const {control, handleSubmit, reset, setError, formState} = useForm({
    resolver: yupResolver(profileFieldsSchema),
    defaultValues: {displayName, handle},
  });
  useEffect(() => {
    if (isOpen) {
      reset({displayName, handle});
    }
  }, [isOpen, reset, displayName, handle]);

  const submit = handleSubmit(async fields => {
    try {
      await saveProfile(container, fields);
      onClose();
    } catch (error) {
      if (getApiErrorCode(error) === 'handle-taken') {
        setError('handle', {message: 'Someone else has this handle. Try another.'});
      } else {
        setError('root', {message: describeApiError(error)});
      }
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Edit profile"
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submit} />}>
      <View className="gap-4">
        <FormField
          control={control}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="handle"
          label="Handle"
          hint="Friends find you by your name or handle."
          autoCapitalize="none"
          autoCorrect={false}
          leading={<Text color="foregroundMuted">@</Text>}
        />
        <ErrorBanner message={formState.errors.root?.message ?? null} />
      </View>
    </Sheet>
  );
}
