import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { FormScroll } from '../../components/fields/FormScroll';
import { Header } from '../../components/screen/Header';
import { strings } from '../../utils/words/strings';
import { PageToast } from '../common/page/Toasts';
import { Actions } from './Actions';
import { CalculatorForm } from './CalculatorForm';
import { ResultCard } from './ResultCard';
import { SaveRecordSheet } from './SaveRecordSheet';
import { SpokenResult } from './SpokenResult';
import { useCalculatorLayout } from './useCalculatorLayout';
import { useStayAwake } from './useStayAwake';

export function Calculator({ navigation }) {
  const layout = useCalculatorLayout();
  const [saving, setSaving] = useState(false);
  const openSheet = useCallback(() => setSaving(true), []);
  const openAbout = useCallback(() => navigation.navigate('About'), [navigation]);
  useStayAwake();

  const card = (
    <View onLayout={layout.onCardLayout}>
      <ResultCard pageWidth={layout.paneWidth} density={layout.density} />
    </View>
  );
  const actions = <Actions onSave={openSheet} />;

  return (
    <View style={styles.page} onLayout={layout.onPageLayout}>
      {layout.cardPlace === 'beside' && (
        <ScrollView tabIndex={0} style={[styles.cardPane, { width: layout.paneWidth }]}>
          {card}
        </ScrollView>
      )}
      <View style={{ width: layout.paneWidth }}>
        {layout.showsHeader && (
          <Header
            title={strings.calculator.title}
            action={
              <IconButton
                testID="about"
                icon="about"
                label={strings.about.title}
                onPress={openAbout}
              />
            }
          />
        )}
        {layout.cardPlace === 'above' && card}
        <FormScroll
          before={layout.cardPlace === 'inForm' && card}
          after={!layout.pinsActions && actions}
        >
          <CalculatorForm />
          {!layout.showsHeader && (
            <Button
              testID="about"
              variant="plain"
              icon="about"
              label={strings.about.title}
              onPress={openAbout}
            />
          )}
        </FormScroll>
        <PageToast />
        {layout.pinsActions && actions}
        <SpokenResult />
      </View>
      {saving && <SaveRecordSheet onClose={() => setSaving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  cardPane: { flexGrow: 0 },
});
