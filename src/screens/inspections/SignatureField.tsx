import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Field } from '@/components/forms/Field';
import type { SignatureFormValues } from './inspection.model';
import { SignaturePad } from './SignaturePad';

type SignatureFieldProps = Pick<UseFormReturn<SignatureFormValues>, 'control' | 'getValues'>;

export function SignatureField({ control, getValues }: SignatureFieldProps): ReactElement {
  const { t } = useTranslation('inspections');
  const { field, fieldState } = useController({ control, name: 'signature' });
  return (
    <Field
      label={t('sign.signature')}
      hint={t('sign.lockNotice')}
      error={fieldState.error?.message}
    >
      <View>
        <SignaturePad
          signature={field.value}
          onChange={(update) => field.onChange(update(getValues('signature')))}
          isInvalid={fieldState.invalid}
        />
        {field.value.length > 0 && (
          <View style={styles.clearButton}>
            <IconButton
              variant="plain"
              icon={Eraser}
              label={t('sign.clear')}
              onPress={() => field.onChange([])}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ clearButton: { position: 'absolute', top: 0, right: 0 } });
