import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IMPORT_ROW_STATUSES } from '@domain/imports';
import type { Schemas } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { STATUS_TONES } from '@/theme/statusTones';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import type { RowFilter } from './importRows.view';

interface StatusFilterProps {
  preview: Schemas['ImportPreview'];
  value: RowFilter;
  onChange: (filter: RowFilter) => void;
}

/** The preview's counts, each of which filters the list. */
export function StatusFilter({ preview, value, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const styles = useStyles(createStyles);
  const options = [
    {
      filter: 'all' as const,
      label: t('preview.all'),
      count: preview.rows.length,
      tone: undefined,
    },
    ...IMPORT_ROW_STATUSES.map((status) => ({
      filter: status,
      label: t(`common:status.${status}`),
      count: preview[`${status}Count`],
      tone: STATUS_TONES[status],
    })),
  ];
  return (
    <Row role="radiogroup" aria-label={t('preview.filter')} gap="sm">
      {options.map(({ filter, label, count, tone }) => (
        <Touchable
          key={filter}
          role="radio"
          aria-label={`${label}, ${count}`}
          aria-checked={filter === value}
          onPress={() => onChange(filter)}
          style={[styles.tile, filter === value && styles.selectedTile]}
        >
          <Text
            variant="figure"
            tone={count > 0 ? tone : 'neutral'}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {format.decimal(count)}
          </Text>
          <Text variant="secondaryStrong" color={filter === value ? 'heading' : 'muted'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedTile: { borderColor: colors.accent },
  });
