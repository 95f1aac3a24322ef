import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { SettingsRow } from '../../components/SettingsRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors } from '../../theme';

interface TaskRowProps extends ComponentProps<typeof SettingsRow> {
  isPending: boolean;
  pendingDescription: string;
  error: string | null;
}

/** A settings row that shows the progress and the failure of the task that it starts. */
export function TaskRow({
  isPending,
  pendingDescription,
  error,
  description,
  onPress,
  ...rowProps
}: TaskRowProps): ReactElement {
  useAnnouncement(error);

  if (isPending) {
    return (
      <SettingsRow {...rowProps} description={pendingDescription}>
        <ActivityIndicator color={colors.link} aria-hidden />
      </SettingsRow>
    );
  }
  return (
    <SettingsRow
      {...rowProps}
      description={error ?? description}
      descriptionColor={error ? 'error' : undefined}
      onPress={onPress}
    />
  );
}
