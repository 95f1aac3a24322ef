import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TopBar } from '../../components/TopBar';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

const DOCUMENTS = { terms: TERMS_OF_USE, privacy: PRIVACY_POLICY };

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>): ReactElement {
  const { title, summary, sections } = DOCUMENTS[route.params.page];
  return (
    <Screen topBar={<TopBar onBack={navigation.goBack} />}>
      <ScreenHeader label="Twelve Out" title={title} />
      <Card label="In short">
        <AppText>{summary}</AppText>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="heading" role="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.md } });
