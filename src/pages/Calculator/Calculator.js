import { useCallback, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FormScroll } from '../../components/fields/FormScroll';
import { Header } from '../../components/screen/Header';
import { useCalculator } from '../../stores/calculator';
import { space } from '../../utils/look/theme';
import { FormContext } from '../common/form/FormContext';
import { PageToast } from '../common/page/Toasts';
import { Actions } from './Actions';
import { BINDING } from './binding';
import { CalculatorForm } from './form/CalculatorForm';
import { ResultPane } from './ResultPane';
import { SaveRecordSheet } from './SaveRecordSheet';
import { SpokenResult } from './SpokenResult';
import { useCalculatorLayout } from './useCalculatorLayout';
import { useStayAwake } from './useStayAwake';

/**
 * One tree for every screen, keyboard and text size. A phone takes the focus from an input, and
 * closes a picker, when a view around it moves or starts or stops being a native view. So a layout
 * may change only sizes and directions, never a zIndex, an overflow or whether there is a ground.
 */
export function Calculator() {
  const layout = useCalculatorLayout();
  const { sideBySide, sides, width, compact, showsActions, leastForm, onLayout } = layout;
  const form = useRef(null);
  const revealNeed = useCallback(() => form.current.reveal(useCalculator.getState().needs), []);
  const [saving, setSaving] = useState(false);
  const openSheet = useCallback(() => setSaving(true), []);
  const subject = useCalculator(
    ({ fresh, material, form }) => `${fresh} ${material.id} ${form.mode}`,
  );
  useStayAwake();

  return (
    <FormContext value={BINDING}>
      <Header />
      <View style={[styles.page, sideBySide && styles.sideBySide]} onLayout={onLayout}>
        <ResultPane layout={layout} onStatusPress={revealNeed} />
        <View
          style={[
            styles.formPane,
            sides,
            sideBySide && [styles.beside, { width: width + sides.paddingRight }],
          ]}
        >
          <View style={[styles.form, { flexBasis: leastForm }]}>
            <FormScroll ref={form} subject={subject}>
              <CalculatorForm compact={compact} width={width - 2 * space.m} />
            </FormScroll>
          </View>
          <PageToast offersUndo />
          <View collapsable={false} style={!showsActions && styles.actionsAway}>
            <Actions onSave={openSheet} />
          </View>
          <SpokenResult />
        </View>
      </View>
      {saving && <SaveRecordSheet onClose={() => setSaving(false)} />}
    </FormContext>
  );
}

// A low browser window may have no keyboard to close, so there the buttons wait below the fold.
const IN_BROWSER = Platform.OS === 'web';

const styles = StyleSheet.create({
  page: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  formPane: { flexGrow: 1, flexShrink: 1, ...(IN_BROWSER && { overflowY: 'auto' }) },
  beside: { paddingLeft: 0, paddingTop: space.xs },
  form: { flexGrow: 1, flexShrink: 1 },
  actionsAway: IN_BROWSER
    ? { position: 'absolute', top: '100%', width: '100%' }
    : { display: 'none' },
});
