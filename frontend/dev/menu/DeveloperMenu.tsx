import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../src/theme';
import type { DevActions } from '../actions';
import { devOptions } from '../options';
import { MenuSheet } from './MenuSheet';

/** A handle in the screens' right margin, where it covers no control. */
export function DeveloperMenu({ actions }: { actions: DevActions }): ReactElement | null {
  const [state, setState] = useState<'hidden' | 'closed' | 'open'>(
    devOptions.isMenuHidden ? 'hidden' : 'closed',
  );

  if (state === 'hidden') return null;
  if (state === 'open') {
    return (
      <MenuSheet
        actions={actions}
        onClose={() => setState('closed')}
        onHide={() => setState('hidden')}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="Developer menu"
      onPress={() => setState('open')}
      style={styles.target}
    >
      <View style={styles.handle} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: spacing.lg,
    paddingVertical: spacing.xl,
    alignItems: 'center',
  },
  handle: {
    width: spacing.xs,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});
