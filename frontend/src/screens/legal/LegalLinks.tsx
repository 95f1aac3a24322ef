import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '../../components/LinkButton';
import { spacing } from '../../theme';

/** A row of links to Terms and Privacy, after any links in `children`. */
export function LegalLinks({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {children}
      <LinkButton
        isSmall
        label="Terms"
        onPress={() => navigation.navigate('Legal', { page: 'terms' })}
      />
      <LinkButton
        isSmall
        label="Privacy"
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl },
});
