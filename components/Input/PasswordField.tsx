import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button/IconButton';
import { TextField, type TextFieldProps } from '@/components/Input/TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="tinted"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
