import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { spacing, type Tone } from '../../theme';

interface StepProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** The number that this step produces. */
  result?: ReactElement;
}

export function Step({ icon, tone, title, result, children }: StepProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.titleColumn}>
          <AppText variant="label" role="heading">
            {title}
          </AppText>
          {result}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleColumn: { flex: 1 },
});
