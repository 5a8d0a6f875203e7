import { ScrollView, StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import { Button } from '../components/buttons/Button';
import { ButtonRow } from '../components/buttons/ButtonRow';
import { Text } from '../components/text/Text';
import { backUp, useBackup } from '../stores/backup';
import { colors, radius, space } from '../utils/look/theme';
import { strings } from '../utils/words/strings';
import { RestoreButton } from './common/backup/RestoreButton';
import { Page } from './common/page/Page';
import { useProgressLabel } from './common/page/useProgressLabel';

const words = strings.about;

function Section({ heading, paragraphs }) {
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong" style={styles.heading}>
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="paragraph">
          {paragraph}
        </Text>
      ))}
    </>
  );
}

function BackUpButton() {
  const busy = useBackup((state) => state.busy);
  const label = useProgressLabel('backUp') ?? strings.backup.backUp;
  return <Button testID="backup" icon="backup" label={label} disabled={busy} onPress={backUp} />;
}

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
        <Section heading={strings.backup.title} paragraphs={[strings.backup.advice]} />
        <ButtonRow>
          <BackUpButton />
          <RestoreButton />
        </ButtonRow>
        {words.sections.map((section) => (
          <Section key={section.heading} {...section} />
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
