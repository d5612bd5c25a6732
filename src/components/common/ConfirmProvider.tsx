import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { ConfirmContext, type ConfirmOptions } from './useConfirm';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback((nextOptions: ConfirmOptions) => {
    // A new request cancels the open one, so that no caller waits forever.
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise<boolean>((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* Android ignores the dialog's `aria-modal`, so this hides the rest from TalkBack. */}
      <View
        collapsable={false}
        importantForAccessibility={options ? 'no-hide-descendants' : 'auto'}
        style={{ flex: 1 }}
      >
        {children}
      </View>
      {options && <ConfirmDialog {...options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
