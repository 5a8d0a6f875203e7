import { useCallback, useReducer, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '../../components/fields/FormScroll';
import { Disclaimer } from '../../components/MixCard/Disclaimer';
import { MixCard } from '../../components/MixCard/MixCard';
import { useCalculator } from '../../stores/calculator';
import { space } from '../../utils/look/theme';
import { FormContext } from '../common/form/FormContext';
import { PageToast } from '../common/page/Toasts';
import { Actions } from './Actions';
import { BINDING } from './binding';
import { CalculatorHeader, MaterialsLink } from './CalculatorHeader';
import { CalculatorForm } from './form/CalculatorForm';
import { ResultCard } from './ResultCard';
import { SaveRecordSheet } from './SaveRecordSheet';
import { SpokenResult } from './SpokenResult';
import { useCalculatorLayout } from './useCalculatorLayout';
import { useStayAwake } from './useStayAwake';

export function Calculator() {
  const { paneWidth, density, cardPlace, slimHeader, pinsActions, shortDisclaimer, on } =
    useCalculatorLayout();
  const [saving, setSaving] = useState(false);
  const openSheet = useCallback(() => setSaving(true), []);
  const [resets, countReset] = useReducer((count) => count + 1, 0);
  const subject = useCalculator(({ material, form }) => `${material.id} ${form.mode} ${resets}`);
  const { top, left, right } = useSafeAreaInsets();
  useStayAwake();

  // Slim, and not moved into the form: a picker that opens sends the keyboard away, and would close
  // again if that moved it.
  const header = <CalculatorHeader slim={slimHeader} onLayout={slimHeader ? on.slim : on.header} />;
  const amounts = <ResultCard pageWidth={paneWidth} density={density} onLayout={on.amounts} />;
  const disclaimer = <Disclaimer short={shortDisclaimer} />;
  const actions = <Actions onSave={openSheet} onReset={countReset} />;
  const beside = cardPlace === 'beside';
  const inForm = cardPlace === 'inForm';

  return (
    <FormContext value={BINDING}>
      <View
        style={[styles.page, { marginTop: top, marginLeft: left, marginRight: right }]}
        onLayout={on.page}
      >
        {beside && (
          <View style={{ width: paneWidth }}>
            {header}
            <MixCard style={styles.shrinks}>
              <ScrollView tabIndex={0}>{amounts}</ScrollView>
              {disclaimer}
            </MixCard>
          </View>
        )}
        <View style={{ width: paneWidth }}>
          {cardPlace === 'above' && header}
          {!beside && (
            <MixCard>
              {!inForm && amounts}
              {disclaimer}
            </MixCard>
          )}
          <FormScroll
            subject={subject}
            before={
              <>
                {inForm && header}
                {inForm && <MixCard>{amounts}</MixCard>}
              </>
            }
            after={!pinsActions && actions}
          >
            <CalculatorForm density={density} width={paneWidth - 2 * space.m} />
            {slimHeader && <MaterialsLink />}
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
});
