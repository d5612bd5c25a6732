import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { Field, type BoundFieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    BoundFieldProps<Values, Output>,
    Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  /** Hides the text, with a button that reveals it. */
  isSecure?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  flex,
  isSecure = false,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);

  const secureProps: Partial<InputProps> = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        variant="plain"
        icon={isRevealed ? EyeOff : Eye}
        label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      flex={flex}
      error={fieldState.error?.message}
    >
      <Input
        {...(isSecure && secureProps)}
        {...inputProps}
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
