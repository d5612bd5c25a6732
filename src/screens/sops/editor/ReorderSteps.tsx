import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useBackButton } from '@/components/common/useBackButton';
import { Screen } from '@/components/layout/Screen';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { useDevice } from '@/device/DeviceContext';
import { useTheme } from '@/theme/useTheme';
import type { SopControl, StepValues } from '../sop.model';
import { StepNumber } from '../StepNumber';

interface ReorderStepsProps {
  control: SopControl;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDone: () => void;
}

/** Replaces the editor's form with short rows, which are easier to drag than its tall cards. */
export function ReorderSteps({ control, onMove, onDone }: ReorderStepsProps): ReactElement {
  const { t } = useTranslation(['sops', 'common']);
  const { sizes, spacing } = useTheme();
  const { feedback } = useDevice();
  const paddingBottom = useBottomPadding(false);
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const steps = useWatch({ control, name: 'steps' });
  useBackButton(onDone);

  function moveStep(fromIndex: number, toIndex: number): void {
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(t('reorder.moved', { number: toIndex + 1 }));
  }

  function renderStep({ item, index }: { item: StepValues; index: number }): ReactElement {
    const number = index + 1;
    return (
      <Card padding="none">
        <Row gap="none">
          <Sortable.Handle>
            <Row gap="xs" padding="sm" style={{ minHeight: sizes.header }}>
              <Icon icon={GripVertical} />
              <StepNumber number={number} />
            </Row>
          </Sortable.Handle>
          <Text color="heading" numberOfLines={2} style={{ flex: 1 }}>
            {item.text}
          </Text>
          <IconButton
            variant="plain"
            icon={ArrowUp}
            label={t('reorder.moveUp', { number })}
            isDisabled={index === 0}
            onPress={() => moveStep(index, index - 1)}
          />
          <IconButton
            variant="plain"
            icon={ArrowDown}
            label={t('reorder.moveDown', { number })}
            isDisabled={number === steps.length}
            onPress={() => moveStep(index, index + 1)}
          />
        </Row>
      </Card>
    );
  }

  return (
    <Screen
      title={t('reorder.title')}
      subtitle={t('reorder.hint')}
      headerActions={<Button size="small" label={t('common:actions.done')} onPress={onDone} />}
      isScrollable={false}
    >
      <Animated.ScrollView
        ref={scrollableRef}
        contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      >
        <Sortable.Grid
          data={steps}
          renderItem={renderStep}
          rowGap={spacing.sm}
          scrollableRef={scrollableRef}
          customHandle
          dragActivationDelay={0}
          dragActivationFailOffset={sizes.touchTarget}
          activeItemScale={1.03}
          overDrag="vertical"
          onOrderChange={() => feedback.playHaptic('selection')}
          onDragEnd={({ fromIndex, toIndex }) => moveStep(fromIndex, toIndex)}
        />
      </Animated.ScrollView>
    </Screen>
  );
}
