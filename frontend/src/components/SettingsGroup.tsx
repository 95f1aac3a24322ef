import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface SettingsGroupProps {
  label?: string;
  footnote?: string;
  /** Rows. A divider separates direct children, so omit a hidden row here and not inside it. */
  children: ReactNode;
}

export function SettingsGroup({ label, footnote, children }: SettingsGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <AppText variant="label" role="heading" style={styles.label}>
          {label}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && <AppText variant="caption">{footnote}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  label: { marginTop: spacing.xs },
  card: { gap: 0, paddingVertical: 0 },
});
