import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import { Text } from '../components/text/Text';
import { colors, radius, space } from '../utils/look/theme';
import { strings } from '../utils/words/strings';
import { BackupButtons } from './common/backup/BackupButtons';
import { Page } from './common/page/Page';

const words = strings.about;

export function About({ navigation }) {
  return (
    <Page title={words.title} onBack={navigation.goBack}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View testID="disclaimer" style={styles.disclaimer}>
          <Text variant="strong" tone="notice">
            {strings.disclaimer}
          </Text>
          <Text variant="paragraph" tone="notice">
            {words.disclaimerInFull}
          </Text>
        </View>
        <BackupButtons />
        {words.sections.map(({ heading, paragraphs }) => (
          <Fragment key={heading}>
            <Text role="heading" aria-level={2} variant="strong" style={styles.heading}>
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="paragraph">
                {paragraph}
              </Text>
            ))}
          </Fragment>
        ))}
        <Text variant="small" style={styles.heading}>
          {words.version(version)}
        </Text>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.m, padding: space.m },
  disclaimer: {
    gap: space.s,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.noticeGround,
  },
  heading: { marginTop: space.s },
});
