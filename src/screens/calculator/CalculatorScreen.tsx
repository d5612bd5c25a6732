import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { Stack } from '@/components/common/Stack';
import { PickerButton } from '@/components/forms/PickerButton';
import { Screen } from '@/components/layout/Screen';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { ProductPickerSheet } from '@/screens/inventory/ProductPickerSheet';
import {
  applyProduct,
  calculateResult,
  createInitialInputs,
  getProductContainer,
  type CalculatorInputs,
} from './calculator.view';
import { CostSection } from './CostSection';
import { DefaultDilutionButton } from './DefaultDilutionButton';
import { MixCard } from './MixCard';
import { MixControls } from './MixControls';
import { ProfitSection } from './ProfitSection';

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation('calculator');
  const navigation = useAppNavigation();
  const { unitSystem } = useMembership().shop;
  const canManage = usePermission('product:manage');
  const canReadMoney = usePermission('money:read');
  const [productId, setProductId] = useState(useRouteParams<'Calculator'>().productId);
  const product = useRecord('products', productId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [inputs, setInputs] = useState(() => {
    const initialInputs = createInitialInputs(unitSystem);
    return product ? applyProduct(initialInputs, product, unitSystem) : initialInputs;
  });

  const productContainer = canReadMoney ? getProductContainer(product) : null;
  const result = calculateResult(inputs, productContainer, unitSystem);
  const sectionProps = {
    inputs,
    result,
    onChange: (changes: Partial<CalculatorInputs>) =>
      setInputs((current) => ({ ...current, ...changes })),
  };

  function selectProduct(selectedProduct: Product): void {
    setProductId(selectedProduct.id);
    setInputs((current) => applyProduct(current, selectedProduct, unitSystem));
  }

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <Stack>
        <PickerButton
          label={t('product.label')}
          valueText={product?.name}
          placeholder={t('product.placeholder')}
          onPress={() => setIsPickerOpen(true)}
        />
        <MixCard mode={inputs.mode} result={result} />
        <MixControls {...sectionProps} />
        <CostSection {...sectionProps} isManual={productContainer === null} />
        {canManage && product && result.dilutionN !== null && (
          <DefaultDilutionButton product={product} dilutionN={result.dilutionN} />
        )}
        {canReadMoney && result.container && <ProfitSection {...sectionProps} />}
      </Stack>
      <ProductPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        isLiquidOnly
        value={productId}
        onSelect={selectProduct}
        clearAction={{ label: t('product.none'), onPress: () => setProductId(undefined) }}
      />
    </Screen>
  );
}
