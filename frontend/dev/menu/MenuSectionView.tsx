import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Chip } from '../../src/components/Chip';
import { LinkButton } from '../../src/components/LinkButton';
import { spacing } from '../../src/theme';
import type { MenuItem, MenuSection } from './sections';

interface MenuSectionViewProps {
  section: MenuSection;
  onPressItem: (item: MenuItem) => void;
}

export function MenuSectionView({ section, onPressItem }: MenuSectionViewProps): ReactElement {
  const options = section.items.filter((item) => item.isSelected !== undefined);
  const commands = section.items.filter((item) => item.isSelected === undefined);
  return (
    <View role="group" aria-label={section.title} style={styles.section}>
      <AppText variant="label">{section.title}</AppText>
      {section.notes?.map((note) => (
        <AppText key={note} variant="bodySmall">
          {note}
        </AppText>
      ))}
      <View style={styles.options}>
        {options.map((item) => (
          <Chip
            key={item.label}
            label={item.label}
            isSelected={item.isSelected === true}
            onPress={() => onPressItem(item)}
          />
        ))}
      </View>
      <View style={styles.commands}>
        {commands.map((item) => (
          <LinkButton
            key={item.label}
            label={item.label}
            isSmall
            onPress={() => onPressItem(item)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  commands: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
