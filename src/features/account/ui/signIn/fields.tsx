import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {FormField} from '@/shared/ui/FormField';
import {IconButton} from '@/shared/ui/IconButton';
import type {TextFieldProps} from '@/shared/ui/TextField';

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const PHONE_FIELD_PROPS = {
  label: 'Phone number',
  placeholder: '+41 79 123 45 67',
  inputMode: 'tel',
  autoComplete: 'tel',
} satisfies TextFieldProps;

interface PasswordFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function PasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      {...props}
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <View className="-mr-2">
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            label={isVisible ? 'Hide characters' : 'Show characters'}
            color="foregroundMuted"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
}
