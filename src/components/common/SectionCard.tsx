import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

interface SectionCardProps extends Partial<SectionHeaderProps> {
  /** Runs the children edge to edge with a divider between them, for `ListRow variant="plain"`. */
  isDivided?: boolean;
  children: ReactNode;
}

export function SectionCard({
  title,
  isDivided = false,
  children,
  ...headerProps
}: SectionCardProps): ReactElement {
  const { spacing } = useTheme();
  const header = title ? <SectionHeader title={title} {...headerProps} /> : null;
  if (!isDivided)
    return (
      <Card gap="lg">
        {header}
        {children}
      </Card>
    );

  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none" gap="none">
      {header && <View style={{ padding: spacing.lg, paddingBottom: spacing.md }}>{header}</View>}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {(index > 0 || header) && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
