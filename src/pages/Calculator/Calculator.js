import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FormScroll } from '../../components/fields/FormScroll';
import { Disclaimer } from '../../components/MixCard/Disclaimer';
import { MixCard } from '../../components/MixCard/MixCard';
import { Text } from '../../components/text/Text';
import { useCalculator } from '../../stores/calculator';
import { fonts } from '../../utils/look/fonts';
import { space } from '../../utils/look/theme';
import { isolate } from '../../utils/words/isolate';
import { FormContext } from '../common/form/FormContext';
import { PageToast } from '../common/page/Toasts';
import { Actions } from './Actions';
import { BINDING } from './binding';
import { CalculatorHeader } from './CalculatorHeader';
import { CalculatorForm } from './form/CalculatorForm';
import { ResultCard } from './ResultCard';
import { SaveRecordSheet } from './SaveRecordSheet';
import { SpokenResult } from './SpokenResult';
import { useCalculatorLayout } from './useCalculatorLayout';
import { useStayAwake } from './useStayAwake';

/** Stands in for the header, so that the amounts are never without their product's name. */
function MaterialName({ onLayout }) {
  const name = useCalculator(({ material }) => material.name);
  return (
    <Text
      testID="result-material"
      variant="label"
      tone="ink"
      onLayout={onLayout}
      style={styles.name}
    >
      {isolate(name)}
    </Text>
  );
}

export function Calculator() {
  const { paneWidth, density, cardPlace, pinsHeader, pinsActions, shortDisclaimer, on } =
    useCalculatorLayout();
  const [saving, setSaving] = useState(false);
  const openSheet = useCallback(() => setSaving(true), []);
  useStayAwake();

  const header = <CalculatorHeader onLayout={on.header} />;
  const name = <MaterialName onLayout={on.name} />;
  const amounts = <ResultCard pageWidth={paneWidth} density={density} onLayout={on.amounts} />;
  const disclaimer = <Disclaimer short={shortDisclaimer} />;
  const actions = <Actions onSave={openSheet} />;
  const beside = cardPlace === 'beside';
  const inForm = cardPlace === 'inForm';

  return (
    <FormContext value={BINDING}>
      <View style={styles.page} onLayout={on.page}>
        {beside && (
          <View style={{ width: paneWidth }}>
            {name}
            <MixCard style={styles.shrinks}>
              <ScrollView tabIndex={0}>{amounts}</ScrollView>
              {disclaimer}
            </MixCard>
          </View>
        )}
        <View style={{ width: paneWidth }}>
          {pinsHeader ? header : cardPlace === 'above' && name}
          {!beside && (
            <MixCard>
              {!inForm && amounts}
              {disclaimer}
            </MixCard>
          )}
          <FormScroll
            before={
              <>
                {!pinsHeader && header}
                {inForm && <MixCard>{amounts}</MixCard>}
              </>
            }
            after={!pinsActions && actions}
          >
            <CalculatorForm density={density} />
          </FormScroll>
          <PageToast />
          {pinsActions && actions}
          <SpokenResult />
        </View>
        {saving && <SaveRecordSheet onClose={() => setSaving(false)} />}
      </View>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  shrinks: { flexShrink: 1 },
  name: { ...fonts.bold, paddingHorizontal: space.l, paddingVertical: 1 },
});
